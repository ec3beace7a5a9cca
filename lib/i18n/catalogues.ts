/** All nine languages at once, for the server. The app loads one at a time with `loadLanguage`. */
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import pl from './pl.json';
import pt from './pt.json';
import ru from './ru.json';
import tr from './tr.json';
import { createWords } from './createWords';
import type { Language } from './languages';
import type { Catalogue, Words } from './translate';

export const CATALOGUES: Record<Language, Catalogue> = { de, en, es, fr, it, pl, pt, ru, tr };

const wordsByLanguage: Partial<Record<Language, Words>> = {};

export const wordsFor = (language: Language) =>
  (wordsByLanguage[language] ??= createWords(language, CATALOGUES[language]));

export const translatorFor = (language: Language) => wordsFor(language).t;
