export const household = {} as const;

export const householdErrors = {} as const;
