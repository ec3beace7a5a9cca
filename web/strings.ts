import { fillPlaceholders } from '@/lib/i18n/fill';
import type { Language, Translate } from '@/lib/i18n/translate';

/** One language's texts by dotted key. A plural form is one more part of the key. */
export type Strings = Record<string, string>;

/** Does for a page what i18n-js does for the app, which would not fit its script. */
export function translatorFrom(language: Language, strings: Strings): Translate {
  const plurals = new Intl.PluralRules(language);
  return (key, values) => {
    const text =
      strings[key] ??
      strings[`${key}.${plurals.select(Number(values?.count))}`] ??
      strings[`${key}.other`];
    return fillPlaceholders(text ?? key, values);
  };
}
