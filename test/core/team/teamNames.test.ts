import { expect, test } from 'vitest';
import { readTeamNames } from '@/core/team/teamNames';

const namesIn = (text) => readTeamNames(text).items.map(({ name }) => name);

test.each(
  Object.entries({
    'plain lines': 'Dunes\nHigh Tide\nЗенит',
    'stray space': '\uFEFF  Dunes \r\n\r\nHigh\u00A0 Tide\t\r\nЗенит,\r\n',
    bullets: 'Playing on Sunday:\n• Dunes\n- High Tide\n* Зенит',
    'a numbered list with a title': 'Harbour Open\n1. Dunes\n2) High Tide\n3 Зенит',
    'seeds in a column': '1\tDunes\n2\tHigh Tide\n3\tЗенит',
    'one column with a header': 'Harbour Open\nTEAMS\n"Dunes"\nHigh Tide\nЗенит',
    'a title that says so': 'Harbour Open teams\n-Dunes\n-High Tide\n-Зенит',
    'a title set apart': 'Harbour Open 2027\n\nDunes\nHigh Tide\nЗенит',
    'numbers with a gap': '9. Dunes\n10. High Tide\n#12 Зенит\n13.',
    'numbers that start again': 'Group A:\n1. Dunes\n2. High Tide\nGroup B:\n1. Зенит',
    'other cells': 'Dunes\t1\nHigh Tide\tbea@example.org\nЗенит;+7 812 555 0100',
    'several columns of names':
      'Name\tClub\tTeam\nAnn\tHC\tDunes\nBea\tHC\tHigh Tide\nCat\tHC\tЗенит',
    'a table': 'Seed;Mannschaft;Contact\n1;Dunes;Ann\n2;High Tide;Bea\n3;Зенит;Cat',
    'a table with commas': 'Seed,Team,Contact\n1,Dunes,Ann\n2,"High Tide",Bea\n3,Зенит,Cat',
  }),
)('the same teams from %s', (_, text) => {
  expect(namesIn(text)).toEqual(['Dunes', 'High Tide', 'Зенит']);
});

test('numbers and commas that belong to a name stay, and two cells make a pair', () => {
  expect(namesIn('1. FC Köln\n1860 München\nBerg, Holm\nMol\tSørum')).toEqual([
    '1. FC Köln',
    '1860 München',
    'Berg, Holm',
    'Mol / Sørum',
  ]);
});

test('a repeated or overlong name is left out and named', () => {
  const { items, leftOut } = readTeamNames(`Dunes\nDUNES\npier\n${'x'.repeat(61)}`, ['Pier']);
  expect(items).toEqual([{ name: 'Dunes' }]);
  expect(leftOut.map(({ line, reason }) => `${line} ${reason}`)).toEqual([
    '2 nameTaken',
    '3 nameTaken',
    '4 longName',
  ]);
});
