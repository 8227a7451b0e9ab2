export const LANGUAGES = ['es', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Maps a BCP 47 tag, or the first tag of an Accept-Language value, to a supported language. */
export function resolveLanguage(languageTag: string): Language {
  return /^\s*es(?![a-z])/i.test(languageTag) ? 'es' : 'en';
}
