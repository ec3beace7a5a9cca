import { beforeAll, describe, expect, it } from 'vitest';
import { bySide } from '@/core/match/sides';
import { createBlankScoreSheet } from '@/core/scoreSheet/scoreSheet';
import { LANGUAGES } from '@/lib/i18n/languages';
import { wordsFor } from '@/lib/i18n/catalogues';
import { buildScoreSheet, buildScoreSheets } from '@/lib/report/scoreSheet/scoreSheetReport';
import { openPrinter } from '@/test/support/pdf';
import {
  addNote,
  closeMatch,
  createFullRecord,
  createSignature,
  getScoreSheet,
  playFullMatch,
  playWorkedSet,
  reopenMatch,
  signAll,
} from '@/test/support/scoreSheets';
import { start } from '@/test/support/table';

const printer = openPrinter();
const POINTS_PER_PIXEL = 0.75;
const FITTED_ELEMENTS = '.page > *, p > span, .vertical > span';

const buildDocument = (table, { record = {}, language = 'en', paperSize = 'A4' } = {}) =>
  buildScoreSheet(wordsFor(language), getScoreSheet(table, record), { paperSize, timeZone: 'UTC' });

const printPages = (...args) => printer.printPages(buildDocument(...args));

describe('the worked set, read back from the PDF', () => {
  /** Pixels from the centre of a panel's row I–VI to the centre of each other row. */
  const ROW_OFFSETS = { starters: 11.5, substitute: 25.5, entry: 38.5, return: 50.5 };
  const ROUND_OFFSETS = [65, 80, 95, 110];
  let words;
  let positionHeadings;

  beforeAll(async () => {
    words = await printer.readWords(buildDocument(playWorkedSet()));
    const headings = words.filter(({ text }) => /^(I{1,3}|IV|VI?)$/.test(text));
    positionHeadings = headings.filter(({ y }) => y - headings[0].y < 1).sort((a, b) => a.x - b.x);
  });

  /** The entry at an offset in pixels from `anchor`. A circled one is in brackets. */
  function readBox(anchor, offsetX, offsetY) {
    const [x, y] = [anchor.x + offsetX * POINTS_PER_PIXEL, anchor.y + offsetY * POINTS_PER_PIXEL];
    const word = words.find((each) => each.fontSize > 5 && Math.hypot(each.x - x, each.y - y) < 4);
    if (!word) return '-';
    return word.isCircled ? `(${word.text})` : word.text;
  }

  function readPanel(panelIndex) {
    const columns = positionHeadings.slice(panelIndex * 6, panelIndex * 6 + 6);
    const readRow = (offsetY, offsetX = 0) =>
      columns.map((column) => readBox(column, offsetX, offsetY)).join(' ');
    return {
      starters: readRow(ROW_OFFSETS.starters),
      substitute: readRow(ROW_OFFSETS.substitute),
      entry: readRow(ROW_OFFSETS.entry),
      return: readRow(ROW_OFFSETS.return),
      rounds: ROUND_OFFSETS.map((offsetY) => readRow(offsetY, -8)),
      timeouts: [98.5, 110.5].map((offsetY) => readBox(columns[5], 38, offsetY)),
    };
  }

  it('has team A’s boxes', () => {
    expect(readPanel(0)).toEqual({
      starters: '17 2 7 14 11 9',
      substitute: '- - 3 - - 16',
      entry: '- - 23:22 - - 23:22',
      return: '- - - - - -',
      rounds: ['X 1 4 5 6 7', '9 10 11 14 17 18', '19 22 23 24 (25) -', '- - - - - -'],
      timeouts: ['23:20', '24:23'],
    });
  });

  it('has team B’s boxes', () => {
    expect(readPanel(1)).toEqual({
      starters: '12 7 18 4 22 8',
      substitute: '(3) - 6 - (10) -',
      entry: '17:21 - 19:23 - 15:18 -',
      return: '23:24 - - - 18:22 -',
      rounds: ['0 1 3 4 5 7', '8 11 12 14 15 16', '17 18 22 (23) - -', '- - - - - -'],
      timeouts: ['14:17', '17:21'],
    });
  });

  it('has the results: timeouts, substitutions, won and points', () => {
    const total = words.find(({ text }) => text === 'Total');
    const readFirstSet = (offsets) => offsets.map((offsetX) => readBox(total, offsetX, -95));
    expect(readFirstSet([-81, -63, -46, -26])).toEqual(['2', '2', '1', '25']);
    expect(readFirstSet([105, 87, 70, 49])).toEqual(['2', '5', '0', '23']);
  });
});

describe.each(LANGUAGES)('a full sheet in %s', (language) => {
  const table = signAll(playFullMatch(), createFullRecord());
  const options = { record: createFullRecord(), language };

  it('fits five sets on one A4 page', async () => {
    const printed = await printer.print(buildDocument(table, options));
    expect(printed).toMatchObject({ pages: 1, paper: [842, 595] });
  });

  it('keeps every indoor text inside its box', async () => {
    expect(await printer.listOverflowing(buildDocument(table, options), FITTED_ELEMENTS)).toEqual(
      [],
    );
  });

  it('keeps every snow text inside its box', async () => {
    const document = buildDocument(start('snow').sub('A', 4, 1).winSets('ABA'), options);
    expect(await printer.listOverflowing(document, FITTED_ELEMENTS)).toEqual([]);
  });
});

it('fits five sets on one Letter page', async () => {
  const options = { record: createFullRecord(), paperSize: 'Letter' };
  const printed = await printer.print(buildDocument(playFullMatch(), options));
  expect(printed).toMatchObject({ pages: 1, paper: [792, 612] });
});

it('keeps names of 60 wide letters inside their boxes', async () => {
  const name = 'W'.repeat(60);
  const teams = bySide(() => ({ name, colour: '#1F66E0', players: [{ number: 1, name }] }));
  const document = buildDocument(playFullMatch().correct({ kind: 'names', teams }));
  expect(await printer.listOverflowing(document, FITTED_ELEMENTS)).toEqual([]);
});

it('prints typed markup as text', async () => {
  const record = { remarks: '</pre><img src=x>', details: { hall: '<b>&"' } };
  const [page] = await printPages(start(), { record });
  expect(page).toContain('</pre><img src=x>');
  expect(page).toContain('<b>&"');
});

it('circles the point from a penalty', async () => {
  const words = await printer.readWords(
    buildDocument(start().playTo(7, 3).card('penalty', 'B', 1)),
  );
  const circledNumbers = words.filter(({ text, isCircled }) => isCircled && /\d/.test(text));
  expect(circledNumbers.map(({ text }) => text)).toEqual(['8']);
});

it('gives the left team’s points at the change of sides in the deciding set', async () => {
  const [page] = await printPages(
    start().winSets('ABAB').nextSet({ left: 'B' }).playTo(8, 5).play('B'),
  );
  expect(page).toContain('At change 5');
});

describe('what does not fit continues on a further page', () => {
  it('a set past 48 points', async () => {
    const pages = await printPages(start().playTo(52, 50));
    expect(pages[1]).toMatch(/Set 1 \(continued\).* 96/);
  });

  it('more substitutions than a column holds', async () => {
    const pages = await printPages(
      start('usCollege').sub('A', 7, 1).sub('A', 1, 7).play('AAB').sub('A', 7, 1),
    );
    expect(pages[1]).toMatch(/Substitutions \(continued\).*7 for 1 \(2:1\)/);
  });

  it('a long roster', async () => {
    const pages = await printPages(start('indoor', { rosterSize: 40 }));
    expect(pages.join(' ').match(/Player \d+/g)).toHaveLength(80);
  });

  it('a long remark', async () => {
    const pages = await printPages(start(), { record: { remarks: 'Leak\n'.repeat(150) } });
    expect(pages.join(' ').match(/Leak/g)).toHaveLength(150);
  });

  it('libero replacements', async () => {
    const pages = await printPages(
      start('indoor', { liberos: [12] })
        .libero('B', 12, 5)
        .play('AAB'),
    );
    expect(pages[1]).toMatch(/Libero replacements.*12 for 5 \(0:0\) 5 for 12 \(1:2\)/);
  });

  it('with the teams and the page number', async () => {
    const pages = await printPages(start().playTo(52, 50));
    expect(pages[1]).toMatch(/Page 2 \/ 2.*Harbour City.*Northside/);
  });
});

it('writes sanctions beyond the tenth as remarks', async () => {
  const delay = (kind) => ({ type: 'sanction', team: 'B', payload: { kind } });
  let table = start().press(delay('delayWarning'));
  for (let count = 0; count < 10; count++) table = table.press(delay('delayPenalty'));
  const [page] = await printPages(table);
  expect(page).toContain('Set 1, 0:9 · Delay penalty, team B');
});

it('prints a protest with the set and score at which it was reserved, and its later text', async () => {
  const reserved = addNote(start().play('AAB'), { kind: 'protest', team: 'B' });
  const payload = { protestId: reserved.log.at(-1).id, text: 'Wrong server.' };
  const [page] = await printPages(reserved.play('AA').press({ type: 'protestText', payload }));
  expect(page).toContain('Set 1, 1:2 · Protest reserved, team B · Wrong server.');
});

it('prints a refusal to sign', async () => {
  const table = start();
  const { type, payload } = createSignature(table, 'preMatch', 'B.coach');
  const [page] = await printPages(table.press({ type, payload: { ...payload, strokes: null } }));
  expect(page).toContain('Coach Refused to sign');
});

it('says that a reopening voided the final signatures', async () => {
  const [page] = await printPages(reopenMatch(closeMatch(start('indoorSingleSet').winSets('A'))));
  expect(page).toMatch(/Reopened on 9 Jan 2027, 18:11, which voided .* Reason: Wrong score/);
});

describe('a beach sheet', () => {
  it('has set 3 and the results on its second and last page', async () => {
    const pages = await printPages(start('beach').winSets('ABA'));
    expect(pages).toEqual([
      expect.stringMatching(/Set 1.*Set 2/),
      expect.stringMatching(/Set 3.*Winner Harbour City 2:1/),
    ]);
  });

  it('lists the side switches and marks the technical timeout', async () => {
    const [page] = await printPages(start('beach').playTo(15, 13));
    expect(page).toContain('3:4 7:7 10:11 * 15:13');
  });

  it('puts a player’s sanction in that player’s row', async () => {
    const table = start('beach', { rosterSize: 2 }).play('AAB').card('penalty', 'B', 2);
    const words = await printer.readWords(buildDocument(table));
    const findWord = (text) => words.find((word) => word.text === text);
    expect(findWord('1:2').y).toBeCloseTo(findWord('IV').y, -1);
  });

  it('writes a coach’s sanction as a remark', async () => {
    const pages = await printPages(start('beach').play('A').card('warning', 'B', 'coach'));
    expect(pages[1]).toContain('Set 1, 0:1 · Warning: Coach, team B');
  });
});

it('prints blank sheets with their headers and rosters, each on its own page', async () => {
  const { state } = start('indoor', { rosterSize: 8 });
  const sheets = ['M1', 'M2'].map((matchNumber) => createBlankScoreSheet(state, { matchNumber }));
  const document = buildScoreSheets(wordsFor('en'), [], sheets, { paperSize: 'A4' });
  expect(await printer.printPages(document)).toEqual([
    expect.stringMatching(/Match no\. M1.*Player 8/),
    expect.stringMatching(/Match no\. M2.*Player 8/),
  ]);
});
