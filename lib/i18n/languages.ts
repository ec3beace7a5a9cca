/** Each language by its own name, so that it can be found from any other. */
export const LANGUAGE_NAMES = {
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  pl: 'Polski',
  pt: 'Português',
  tr: 'Türkçe',
  ru: 'Русский',
};

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** The first of someone's preferred tags (`pt-BR`, `de`) that the app speaks, or else English. */
export const pickLanguage = (tags: readonly string[]): Language =>
  tags
    .map((tag) => LANGUAGES.find((language) => language === tag.toLowerCase().split('-')[0]))
    .find(Boolean) ?? 'en';
