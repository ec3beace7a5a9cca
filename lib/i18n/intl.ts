import type { Language } from './translate';

/** Making an Intl object costs far more than using it, so each is kept. */
function kept<Options, Made>(make: (locale: string, options: Options) => Made) {
  const made = new Map<string, Made>();
  return (language: Language, options: Options) => {
    const key = language + JSON.stringify(options);
    const found = made.get(key) ?? make(language === 'en' ? 'en-GB' : language, options);
    made.set(key, found);
    return found;
  };
}

export const dateFormat = kept(
  (locale, options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options),
);

export const numberFormat = kept(
  (locale, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
);

export const collator = kept(
  (locale, options: Intl.CollatorOptions) => new Intl.Collator(locale, options),
);
