import { I18n } from 'i18n-js';
import * as pluralRules from 'make-plural/cardinals';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import pl from './pl.json';
import pt from './pt.json';
import ru from './ru.json';
import tr from './tr.json';
import { fillPlaceholders } from './fill';
import { LANGUAGES } from './languages';

export const CATALOGUES = { de, en, es, fr, it, pl, pt, ru, tr } satisfies Record<
  string,
  typeof en
>;

export type Language = keyof typeof CATALOGUES;

/** The dotted path of every string. An object of plural forms counts as one string. */
type Paths<T> = {
  [K in keyof T & string]: T[K] extends string | { other: string } ? K : `${K}.${Paths<T[K]>}`;
}[keyof T & string];

export type TextKey = Paths<typeof en>;

/** Fills each `%{name}` from `values`. A `count` picks the plural form. */
export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

const i18n = new I18n(CATALOGUES);

i18n.interpolate = (_, message, values) => fillPlaceholders(message, values);

for (const language of LANGUAGES) {
  i18n.pluralization.register(language, (_, count) => [pluralRules[language](count)]);
}

export const translatorFor =
  (locale: Language): Translate =>
  (key, values) =>
    i18n.t(key, { ...values, locale });
