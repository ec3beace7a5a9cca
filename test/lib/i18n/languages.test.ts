import { describe, expect, test } from 'vitest';
import { CATALOGUES, translatorFor } from '@/lib/i18n/catalogues';
import { LANGUAGES, pickLanguage } from '@/lib/i18n/languages';
import { loadLanguage, useLoadedLanguages } from '@/lib/i18n/loadLanguage';
import { createTranslator } from '@/lib/i18n/translate';

/** Each text by its key: a string, or an object of plural forms. */
const textsOf = (node, prefix = '') =>
  Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' || 'other' in value
      ? [[prefix + name, value]]
      : textsOf(value, `${prefix}${name}.`),
  );

const formsOf = (text) => (typeof text === 'string' ? { other: text } : text);
const placeholdersIn = (text) => [...new Set(text.match(/%\{\w+\}/g))].sort();
const english = new Map(textsOf(CATALOGUES.en));

test('there are nine languages, and the first that a device prefers is taken', () => {
  expect([...LANGUAGES].sort().join(' ')).toBe('de en es fr it pl pt ru tr');
  expect([['nl-BE', 'pt-BR', 'de'], ['TR'], ['ja']].map(pickLanguage)).toEqual(['pt', 'tr', 'en']);
});

describe.each(LANGUAGES)('%s', (language) => {
  const texts = textsOf(CATALOGUES[language]);

  test('has the same keys as English', () => {
    expect(texts.map(([key]) => key)).toEqual([...english.keys()]);
  });

  test('has the same placeholders in every form, and no empty text', () => {
    for (const [key, text] of texts) {
      const source = formsOf(english.get(key));
      for (const form of Object.values(formsOf(text))) {
        expect(placeholdersIn(form), key).toEqual(placeholdersIn(source.other));
        expect(form.trim(), key).not.toBe('');
      }
    }
  });

  test('has the plural forms that the language needs', () => {
    const needed = new Intl.PluralRules(language).resolvedOptions().pluralCategories.sort();
    for (const [key, text] of texts) {
      const isPlural = typeof english.get(key) !== 'string';
      expect(Object.keys(formsOf(text)).sort(), key).toEqual(isPlural ? needed : ['other']);
    }
  });
});

test.each([
  ['ru', '1 замена, 2 замены, 5 замен, 21 замена, 22 замены'],
  ['pl', '1 zmiana, 2 zmiany, 5 zmian, 21 zmian, 22 zmiany'],
])('%s counts in its own way', (language, counted) => {
  const t = translatorFor(language);
  expect([1, 2, 5, 21, 22].map((count) => t('format.substitutions', { count })).join(', ')).toBe(
    counted,
  );
});

test('a value that looks like a placeholder is not filled again', () => {
  const t = createTranslator('en', () => '%{team} leads %{score}');
  expect(t('common.live', { team: '%{score}', score: '2–1' })).toBe('%{score} leads 2–1');
});

test.each(LANGUAGES)('loadLanguage loads the catalogue of %s', async (language) => {
  await loadLanguage(language);
  const { t } = useLoadedLanguages.getState()[language];
  expect(t('crash.message')).toBe(CATALOGUES[language].crash.message);
});
