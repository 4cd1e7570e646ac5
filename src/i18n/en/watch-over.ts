export const watchOver = {} as const;

export const watchOverErrors = {
  recipientsRequired: "Choose at least one person to get the report.",
  recipientNotInHousehold: "Someone you chose has left the household. Choose again.",
} as const;
