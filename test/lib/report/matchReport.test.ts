import { describe, expect, it } from 'vitest';
import { bySide } from '@/core/match/sides';
import { LANGUAGES } from '@/lib/i18n/languages';
import { wordsFor } from '@/lib/i18n/catalogues';
import { buildMatchReport } from '@/lib/report/match/matchReport';
import { openPrinter } from '@/test/support/pdf';
import { leagueMatch, REPORT_DETAILS } from '@/test/support/reports';
import { start } from '@/test/support/table';

const english = wordsFor('en');
const printer = openPrinter();

const reportOf = (table, details = {}, words = english) =>
  buildMatchReport(words, table.match, { ...REPORT_DETAILS, ...details });

const printed = (...args) => printer.print(reportOf(...args));

const named = (table, names, players = []) =>
  table.correct({
    kind: 'names',
    teams: bySide((side) => ({ name: names[side], colour: '#1F66E0', players })),
  });

describe('a printed five-set match', () => {
  const table = leagueMatch();

  it('holds the whole report', async () => {
    const { text } = await printed(table);
    for (const part of [
      'Date 9 Jan 2027 Start 18:00 End 20:04 Duration 2 h 4 min Court Court 2 Referee Maria Rossi',
      'A Harbour City 25 24 26 23 15 3 B Northside 23 26 24 25 13 2',
      'Winner: Harbour City, 3–2',
      'Set 2 · 24–26 18:26 · 27 min · First serve: Northside',
      '2 9–9 A Harbour City No. 4 Marie-Claire Fernández Ruiz Warning',
      '2 9–9 B Northside Coach Penalty',
      '4 Marie-Claire Fernández Ruiz Captain 16 3 Warning',
      '3 Giulia Okafor 5 0 —',
      '20 Zeynep Li — — —',
      'Side-out rate 75% Longest run 3',
      REPORT_DETAILS.remarks,
      'Captain, Northside No. 14 Marie-Claire Кузнецова',
    ]) {
      expect(text).toContain(part);
    }
  });

  it.each(LANGUAGES)('fits two A4 pages in %s', async (language) => {
    expect(await printed(table, {}, wordsFor(language))).toMatchObject({
      pages: 2,
      paper: [595, 842],
    });
  });

  it('still fits with 40% longer words, the longest team names and long remarks', async () => {
    const lengthened = (text) =>
      text.replace(/\p{L}+/gu, (word) => word.padEnd(Math.ceil(word.length * 1.4), 'n'));
    const wordy = { ...english, t: (...args) => lengthened(english.t(...args)) };
    const long = named(
      table,
      bySide((side) => `Volleyball ${side} `.repeat(5).slice(0, 60)),
    );
    const remarks = REPORT_DETAILS.remarks.repeat(10);
    expect((await printed(long, { remarks }, wordy)).pages).toBe(2);
  });
});

it('prints the lineup as handed in, whatever rotations and substitutions followed', async () => {
  const lineups = bySide(() => ({ positions: [5, 3, 1, 6, 4, 2], liberos: [12] }));
  const table = start('indoor', { opening: { lineups } })
    .play('BABAA')
    .sub('A', 7, 5)
    .play('BA')
    .timeout('B');
  const { text } = await printed(table);
  expect(text).toContain('A 5 3 1 6 4 2 12 — 7 for 5 (3–2) B 5 3 1 6 4 2 12 4–3 —');
});

it('prints names as they were typed', async () => {
  const players = [{ number: 1, name: 'Зенит' }];
  const table = named(start('beach'), { A: 'Işık', B: '<b>&"' }, players).winSets('AA');
  const remarks = `</p><img src=x onerror=alert(1)> %{team} $& it's`;
  const { text } = await printed(table, { referee: 'Łódź', remarks });
  for (const part of ['Işık – <b>&"', 'Referee Łódź', 'No. 1 Зенит', 'Captain, <b>&"', remarks]) {
    expect(text).toContain(part);
  }
  expect(reportOf(table, { remarks, court: '<img>', occasion: '<img>' }).html).not.toContain(
    '<img',
  );
});

it('prints a beach match on one page, with service orders and no substitutions', async () => {
  const { text, pages } = await printed(start('beach').play('AAB').timeout('B').winSets('ABA'));
  expect(pages).toBe(1);
  expect(text).toContain('Server 1 Server 2 Timeouts A No. 1 No. 2 — B No. 1 No. 2 2–1');
  expect(text).not.toMatch(/Substitutions|Liberos/);
});

it('prints a default with its nominal score, and dashes for what was never played', async () => {
  const { text, pages } = await printed(start().result({ kind: 'default', loser: 'B' }));
  expect(pages).toBe(1);
  expect(text).toContain('Start — End — Duration —');
  expect(text).toContain('B Northside 0 0 0 0 Winner: Harbour City, 3–0 · Won by default');
  expect(text).toContain('Did not appear: Northside');
  expect(text).toContain('Side-out rate — Longest run —');
});

it('lists a correction, and leaves out what was undone', async () => {
  const played = start().play('AAAB').card('penalty', 'B', 'coach').undo();
  const { text } = await printed(
    played.correct({ kind: 'rally', targetId: played.log[2].id, winner: 'B' }),
  );
  expect(text).toContain(
    '1 2–2 Correction: a rally goes to Northside · That rally now ends at 1–1',
  );
  expect(text).not.toContain('Coach');
});

describe('a two-set match', () => {
  const playTwoSets = (rosterSize) =>
    start('indoorBestOfThree', { rosterSize }).playTo(25, 21).nextSet().playTo(25, 23);

  it.each(LANGUAGES)('fits one page with 14 players a side in %s', async (language) => {
    expect((await printed(playTwoSets(14), {}, wordsFor(language))).pages).toBe(1);
  });

  it('has the teams, the result and the page number on a second page', async () => {
    const pages = await printer.printPages(reportOf(playTwoSets(24)));
    expect(pages[1]).toContain('Harbour City – Northside · 9 Jan 2027 · Winner: Harbour City, 2–0');
    expect(pages[1]).toContain('2 / 2');
  });

  it('keeps the signature lines with the section before them', async () => {
    const pages = await printer.printPages(reportOf(playTwoSets(22), { remarks: '' }));
    expect(pages[1]).toContain('Player 22');
  });
});

it('prints a duration that is the difference of the printed times', async () => {
  const { text } = await printed(start('beachSingleSet').winSets('A'));
  expect(text).toContain('Start 18:00 End 18:08 Duration 8 min');
});

it('does not list the naming of teams as a correction', async () => {
  const { text } = await printed(named(start(), { A: 'Lakeside', B: 'Old Town' }));
  expect(text).not.toContain('Names changed');
});

it('uses the printed letters A and B in the Russian key', async () => {
  const { text } = await printed(start().play('AB'), {}, wordsFor('ru'));
  expect(text).toContain('в порядке A–B');
  expect(text).toContain('команда A, ниже — команда B');
});

it('keeps a team name from ending the footer’s CSS string', async () => {
  const name = `"}</style><i>\\`;
  const { text } = await printed(named(start(), { A: name, B: 'Northside' }));
  expect(text).toContain(`${name} – Northside · 9 Jan 2027 · Match in progress`);
});

describe('the file name', () => {
  it('has the teams and the date at the venue', () => {
    expect(reportOf(start()).fileName).toBe('Harbour-City_Northside_2027-01-09');
    expect(reportOf(start(), { timeZone: 'Pacific/Auckland' }).fileName).toMatch(/2027-01-10$/);
  });

  it('keeps letters of any script, and nothing that a file system would refuse', () => {
    const nameOf = (A, B) => reportOf(named(start(), { A, B })).fileName;
    expect(nameOf('../Łódź: U/19?', 'Зенит')).toBe('Łódź-U-19_Зенит_2027-01-09');
    expect(nameOf('***', '🏐')).toBe('2027-01-09');
    expect(Buffer.byteLength(nameOf('排'.repeat(60), '球'.repeat(60)))).toBeLessThan(250);
  });
});
