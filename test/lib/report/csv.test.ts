import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { selectDivision } from '@/core/tournament/view/queries';
import { wordsFor } from '@/lib/i18n/catalogues';
import { renderCsv } from '@/lib/report/tournament/csv';
import { createBadge, organize } from '@/test/support/tournaments';
import { organizeWeekend } from '@/test/support/weekend';

const renderText = (kind, { tournament, view }, language = 'en') =>
  renderCsv(wordsFor(language), kind, tournament, view);
const readRows = (...parameters) => Papa.parse(renderText(...parameters), { header: true }).data;
const organizeNamed = (...names) =>
  organize('roundRobin', names.length, { teams: names.map((name) => createBadge(name)) });

test('a fixture row has each set score in a column of its own', () => {
  const [row] = readRows('fixtures', organize('singleElim', 2).record(1, '21-19 3-21 15-9'));
  expect(row).toMatchObject({
    Date: '2027-06-05',
    'Start (Europe/Berlin)': '09:00',
    'Team 1': 'T1',
    'Team 2': 'T2',
    Winner: 'T1',
    'Sets team 1': '2',
    'Sets team 2': '1',
    'Set 2 team 1': '3',
    'Set 2 team 2': '21',
    'Set 3 team 2': '9',
  });
});

test('a heat row has the points of every pair', () => {
  const [row] = readRows('fixtures', organize('sideOutQualification', 8).record(1, '15-3-7-9'));
  expect([1, 2, 3, 4].map((side) => row[`Set 1 team ${side}`])).toEqual(['15', '3', '7', '9']);
});

test('a standings row splits sets and points into won and lost', () => {
  const [row] = readRows('standings', organize('roundRobin', 3).win('T2'));
  expect(row).toMatchObject({
    Team: 'T2',
    'Sets won': '2',
    'Points won': '42',
    'Points lost': '30',
  });
});

test('the ranking lists every team of every division', () => {
  const rows = readRows('ranking', organizeWeekend().playOut());
  expect(rows.map((row) => row.Division)).toEqual([
    ...Array(8).fill('Men'),
    ...Array(8).fill('Women'),
  ]);
});

test('a view of one division exports only that division', () => {
  const { tournament, view } = organizeWeekend();
  const rows = readRows('fixtures', {
    tournament,
    view: selectDivision(view, view.divisions[1].id),
  });
  expect(new Set(rows.map((row) => row.Division))).toEqual(new Set(['Women']));
});

test('the file starts with the UTF-8 byte order mark', () => {
  const bytes = Buffer.from(renderText('standings', organizeNamed('Żółć', 'Şişli')));
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test.each(['=1+1', '+49 Club', '-A-', '@home'])('the name %s is not a formula', (name) => {
  expect(readRows('standings', organizeNamed(name, 'Other'))[0].Team).toBe(`'${name}`);
});

test.each([
  ['en', ','],
  ['de', ';'],
])(
  'language %s uses the delimiter %s and keeps a name with both in one cell',
  (language, delimiter) => {
    const name = 'Berg, Anna; "Ö"';
    const { data } = Papa.parse(renderText('standings', organizeNamed(name, 'Other'), language), {
      delimiter,
    });
    expect(data[1]).toContain(name);
  },
);
