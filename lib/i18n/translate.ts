import { de, en, es, fr, it, pl, pt, ru, tr } from 'make-plural/cardinals';
import type englishCatalogue from './en.json';
import type { Language } from './languages';

export type { Language };

export type Catalogue = typeof englishCatalogue;

/** The dotted path of every string. An object of plural forms counts as one string. */
type Paths<T> = {
  [K in keyof T & string]: T[K] extends string | { other: string } ? K : `${K}.${Paths<T[K]>}`;
}[keyof T & string];

export type TextKey = Paths<Catalogue>;

/** A string, or its plural forms by CLDR category. */
export type Message = string | Partial<Record<Intl.LDMLPluralRule, string>>;

/** Fills each `%{name}` from `values`. A `count` picks the plural form. */
export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

export type Words = { t: Translate; language: Language };

// Hermes has no Intl.PluralRules.
const PLURAL_RULES = { de, en, es, fr, it, pl, pt, ru, tr };

/** The translator of the app, the server, the PDFs and the pages. An unknown key translates to itself. */
export const createTranslator =
  (language: Language, getMessage: (key: TextKey) => Message | undefined): Translate =>
  (key, values = {}) => {
    const message = getMessage(key);
    const template =
      typeof message === 'object' ? message[PLURAL_RULES[language](Number(values.count))] : message;
    // One pass, so that a team named "%{score}" stays as typed.
    return (template ?? key).replace(/%\{(\w+)\}/g, (_, name: string) => String(values[name]));
  };
