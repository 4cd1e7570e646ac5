export const LANGUAGES = ["en", "ja"] as const;

export type Language = (typeof LANGUAGES)[number];

/** The first of the phone's languages that the app speaks, or English. */
export function chooseLanguage(languageTags: string[]): Language {
  const matches = languageTags.map((tag) => LANGUAGES.find((code) => tag.split("-")[0] === code));
  return matches.find((language) => language !== undefined) ?? "en";
}
