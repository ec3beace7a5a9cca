import { create } from 'zustand';
import { createWords } from './createWords';
import en from './en.json';
import type { Language } from './languages';
import type { Words } from './translate';

/** English is in the main bundle, as the fallback for a language whose download fails. */
export const FALLBACK_WORDS = createWords('en', en);

const CATALOGUE_IMPORTS = {
  de: () => import('./de.json'),
  en: async () => ({ default: en }),
  es: () => import('./es.json'),
  fr: () => import('./fr.json'),
  it: () => import('./it.json'),
  pl: () => import('./pl.json'),
  pt: () => import('./pt.json'),
  ru: () => import('./ru.json'),
  tr: () => import('./tr.json'),
};

export const importCatalogue = (language: Language) => CATALOGUE_IMPORTS[language]();

export const useLoadedLanguages = create<Partial<Record<Language, Words>>>(() => ({
  en: FALLBACK_WORDS,
}));

/** Adds `language` to `useLoadedLanguages`. In a browser it rejects if the download fails. */
export async function loadLanguage(language: Language) {
  if (useLoadedLanguages.getState()[language]) return;
  const catalogue = await importCatalogue(language);
  useLoadedLanguages.setState({ [language]: createWords(language, catalogue.default) });
}
