import { createContext, use } from 'react';
import { translatorFor, type Language } from './translate';

export const wordsFor = (language: Language) => ({ language, t: translatorFor(language) });

export const WordsContext = createContext(wordsFor('en'));

/** The app's language and its translator. Both change together, so every screen follows at once. */
export const useWords = () => use(WordsContext);
