/** The keys of an English dictionary, for a language that has no singular form. */
export type Translation<Dictionary> = {
  [Key in keyof Dictionary as Key extends `${string}_one`
    ? never
    : Key]: Dictionary[Key] extends string ? string : Translation<Dictionary[Key]>;
};
