import { createContext, use } from 'react';
import { FALLBACK_WORDS } from './loadLanguage';

export const WordsContext = createContext(FALLBACK_WORDS);

/** The app's language and its translator. Both change together, so every screen follows at once. */
export const useWords = () => use(WordsContext);
