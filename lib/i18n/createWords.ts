import { I18n } from 'i18n-js';
import type { Language } from './languages';
import { createTranslator, type Catalogue, type Words } from './translate';

/** Stores `catalogue` in i18n-js, and returns a translator that reads its messages from there. */
export function createWords(language: Language, catalogue: Catalogue): Words {
  const i18n = new I18n({}, { locale: language });
  // The constructor would deep-copy every message.
  i18n.translations = { [language]: catalogue };
  return { language, t: createTranslator(language, (key) => i18n.get(key)) };
}
