import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { shortenName, shortenNamesInText } from '@/core/team/shortNames/shortenName';
import { estimateWidth, fitsBox, type TextBox } from '@/core/text/textLayout';
import { range } from '@/core/tournament/lists';
import { LANGUAGES } from '@/lib/i18n/languages';
import { translatorFor } from '@/lib/i18n/catalogues';

const JUNIORS_1 = 'Volleyball Club Friedrichshafen Juniors 1';
const JUNIORS_2 = 'Volleyball Club Friedrichshafen Juniors 2';
const SENIORS = 'Volleyball Club Friedrichshafen Seniors';
const CLUB = [JUNIORS_1, JUNIORS_2, SENIORS];

const createLine = (width: number): TextBox => ({ typeface: 'body', width, lineCount: 1 });

const shortenAll = (names: string[], width: number) =>
  names.map((name) => shortenName(name, names, createLine(width)));

/** The distinct results for `name`, from a width of 40 ems down to 1. */
const listResults = (name: string, names = [name]) => [
  ...new Set(range(40).map((step) => shortenName(name, names, createLine(40 - step)))),
];

describe('shortenName', () => {
  it.each([
    [
      16,
      [
        'VC Friedrichshafen Juniors 1',
        'VC Friedrichshafen Juniors 2',
        'VC Friedrichshafen Seniors',
      ],
    ],
    [11, ['VC Friedr. Juniors 1', 'VC Friedr. Juniors 2', 'VC Friedr. Seniors']],
    [8, ['VCF Juniors 1', 'VCF Juniors 2', 'VCF Seniors']],
    [5, ['Juniors 1', 'Juniors 2', 'Seniors']],
  ])('abbreviates the words that one club’s teams share, in %i ems', (width, expected) => {
    expect(shortenAll(CLUB, width)).toEqual(expected);
  });

  it('wraps before it abbreviates further', () => {
    const box = { ...createLine(10), lineCount: 2 };
    expect(shortenName(JUNIORS_1, CLUB, box)).toBe('VC Friedrichshafen Juniors 1');
  });

  it('abbreviates a word that is wider than a line, however many lines there are', () => {
    const name = 'Volleyballgemeinschaft Ulm';
    expect(shortenName(name, [name], { ...createLine(8), lineCount: Infinity })).toBe('V. Ulm');
  });

  it('shows where two words differ if their abbreviations would be equal', () => {
    const names = ['Volleyball Club Friedrichshafen', 'Volleyball Club Friedrichshagen'];
    expect(shortenAll(names, 7)).toEqual(['VC Fri…fen', 'VC Fri…gen']);
  });

  it('does not abbreviate a name to the full name of another team', () => {
    expect(shortenAll(['Volleyball Club Dresden', 'VC Dresden'], 7)).toEqual(['VCD', 'VC Dresden']);
  });

  it('gives the same result for a name that two divisions share', () => {
    expect(shortenAll([JUNIORS_1, JUNIORS_1, JUNIORS_2], 8)).toEqual([
      'VCF Juniors 1',
      'VCF Juniors 1',
      'VCF Juniors 2',
    ]);
  });

  it.each([
    ['Müller-Lüdenscheidt / Schwarzenberger', 'Müller-L. / Schwarz.'],
    ['Müller-Lüdenscheidt/Schwarzenberger', 'Müller-L./Schwarz.'],
    ['Müller-Lüdenscheidt & Schwarzenberger', 'Müller-L. & Schwarz.'],
    ['Müller-Lüdenscheidt + Schwarzenberger', 'Müller-L. + Schwarz.'],
    ['Müller-Lüdenscheidt, Schwarzenberger', 'Müller-L., Schwarz.'],
    ['Müller-Lüdenscheidt – Schwarzenberger', 'Müller-L. – Schwarz.'],
    ['Anna Müller und Maria Schwarzenberger', 'Müller und Schwarz.'],
  ])('keeps both players of %s', (name, expected) => {
    expect(shortenAll([name], 11)).toEqual([expected]);
  });

  it('removes the spaces between two players before it abbreviates one', () => {
    expect(shortenAll(['Alder / Brandt'], 6.5)).toEqual(['Alder/Brandt']);
  });

  it('forms no acronym from the end of a compound word', () => {
    expect(shortenAll(['Geschwister-Scholl-Schule'], 10)).toEqual(['Geschwister-S.-S.']);
  });

  it.each(['III', 'U18', 'U-18', '2nd', '2024/25', 'B'])('keeps "%s" at every width', (number) => {
    const results = listResults(`Turnverein ${number} Unterpfaffenhofen`);
    expect(results.length).toBeGreaterThan(2);
    for (const result of results) expect(result.split(' ')).toContain(number);
  });

  it.each(LANGUAGES)('keeps the winner and the loser of match 15 apart in %s', (language) => {
    const t = translatorFor(language);
    for (const width of [7, 8, 9, 10]) {
      const [winner, loser] = (['winner', 'loser'] as const).map((kind) =>
        shortenName(t(`tournament.side.${kind}`, { number: 15 }), CLUB, createLine(width)),
      );
      expect(winner).toContain('15');
      expect(loser).toContain('15');
      expect(winner).not.toBe(loser);
    }
  });

  it('fits 256 similar names into 11 ems and keeps them distinct', () => {
    const towns = ['Friedrichshafen', 'Friedrichshagen', 'Friedberg', 'Freiburg'];
    const squads = ['Junioren', 'Juniorinnen', 'Senioren', 'Damen'];
    const names = range(256).map(
      (index) => `Volleyball Club ${towns[index % 4]} ${squads[(index >> 2) % 4]} ${index >> 4}`,
    );
    const results = shortenAll(names, 11);
    expect(new Set(results).size).toBe(256);
    expect(results.filter((result) => !fitsBox(result, createLine(11)))).toEqual([]);
  });
});

describe('shortenName, for any list of names', () => {
  const PARAMETERS = { seed: 7, numRuns: 50 };
  const word = fc.oneof(
    {
      weight: 4,
      arbitrary: fc.constantFrom(
        ...`Volleyball Club VC Friedrichshafen Friedrichshagen Friedr. Juniors Junior Juniorinnen de
        Müller-Lüdenscheidt Ленинградской İstanbul Straße / & II 1 11 U18 (Nord)`.split(/\s+/),
      ),
    },
    fc.constantFrom('Cre\u0301teil', 'क्षत्रियक्षत्रिय', '𠮷野家𠮷野家', '👨‍👩‍👧', '🇧🇷'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 8 }),
  );
  const name = fc.array(word, { minLength: 1, maxLength: 5 }).map((words) => words.join(' '));
  const nameLists = fc.uniqueArray(name, { minLength: 1, selector: (text) => text.toUpperCase() });

  function assertForEachResult(check: (result: string, name: string) => void) {
    const property = fc.property(nameLists, (names) => {
      for (const each of names) listResults(each, names).forEach((result) => check(result, each));
    });
    fc.assert(property, PARAMETERS);
  }

  it('leaves a name that fits unchanged', () => {
    const property = fc.property(nameLists, (names) => {
      const width = Math.max(...names.map((each) => estimateWidth(each, 'body')));
      expect(shortenAll(names, width)).toEqual(names);
    });
    fc.assert(property, PARAMETERS);
  });

  it('never gives two names the same result, even at different widths', () => {
    const property = fc.property(nameLists, (names) => {
      const results = names.flatMap((each) => [
        ...new Set(listResults(each, names).map((result) => result.toUpperCase())),
      ]);
      expect(results).toEqual([...new Set(results)]);
    });
    fc.assert(property, PARAMETERS);
  });

  it('keeps every number', () => {
    assertForEachResult((result, each) => expect(result.match(/\d+/g)).toEqual(each.match(/\d+/g)));
  });

  it('keeps a letter of every player', () => {
    const countPlayers = (text: string) =>
      text.split('/').filter((part) => /\p{L}/u.test(part)).length;
    assertForEachResult((result, each) => expect(countPlayers(result)).toBe(countPlayers(each)));
  });

  it('splits no grapheme', () => {
    const segmenter = new Intl.Segmenter();
    const listGraphemes = (text: string) =>
      Array.from(segmenter.segment(text.toUpperCase()), ({ segment }) => segment);
    assertForEachResult((result, each) => {
      const allowed = new Set([...listGraphemes(each), ' ', '.', '…']);
      expect(listGraphemes(result).filter((grapheme) => !allowed.has(grapheme))).toEqual([]);
    });
  });
});

describe('shortenNamesInText', () => {
  it('shortens each name until the whole text fits', () => {
    expect(shortenNamesInText(`Match 14 · ${JUNIORS_1} – ${SENIORS}`, CLUB, createLine(20))).toBe(
      'Match 14 · VCF Juniors 1 – VCF Seniors',
    );
  });

  it('leaves a text without a name unchanged', () => {
    expect(shortenNamesInText('Technical timeout', CLUB, createLine(3))).toBe('Technical timeout');
  });

  it('keeps a name readable in a text that cannot fit', () => {
    expect(shortenNamesInText(`Technical timeout, ${JUNIORS_2}`, CLUB, createLine(8))).toBe(
      'Technical timeout, Juniors 2',
    );
  });

  it('takes the longer of two names that begin alike', () => {
    const names = [JUNIORS_1, `${JUNIORS_1}1`];
    expect(shortenNamesInText(`Point: ${JUNIORS_1}1`, names, createLine(11))).toBe(
      'Point: VCF Juniors 11',
    );
  });

  it('finds a name that holds the symbols of a regular expression', () => {
    const name = 'Volleyball Club Dresden (U18) *';
    expect(shortenNamesInText(`Point: ${name}`, [name], createLine(14))).toBe(
      'Point: VC Dresden (U18) *',
    );
  });
});
