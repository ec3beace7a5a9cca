import { describe, expect, test } from 'vitest';
import { parseEntryTable, readEntries } from '@/core/team/entries';

const importEntries = (text, existingEntries?) =>
  readEntries(parseEntryTable(text), existingEntries);

const listNames = (text) => importEntries(text).items.map(({ name }) => name);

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
  expect(listNames(text)).toEqual(['Dunes', 'High Tide', 'Зенит']);
});

test('numbers and commas that belong to a name stay, and two cells make a pair', () => {
  expect(listNames('1. FC Köln\n1860 München\nBerg, Holm\nMol\tSørum')).toEqual([
    '1. FC Köln',
    '1860 München',
    'Berg, Holm',
    'Mol / Sørum',
  ]);
});

test('a repeated or overlong name is left out and named', () => {
  const { items, skippedRows } = importEntries(`Dunes\nDUNES\npier\n${'x'.repeat(61)}`, [
    { name: 'Pier' },
  ]);
  expect(items).toEqual([{ name: 'Dunes' }]);
  expect(skippedRows.map(({ line, reason }) => `${line} ${reason}`)).toEqual([
    '2 nameTaken',
    '3 nameTaken',
    '4 longName',
  ]);
});

test.each([
  ['Team 1', 'Team 2', 'Team 3'],
  ['Berg, Holm', 'Mol, Sørum'],
  ['The Team', 'Dunes', 'Razem'],
  ['1860', '🏐🏐'],
  ['Men', 'Women'],
])('the plain list %s, %s is unchanged', (...names) => {
  expect(listNames(names.join('\n'))).toEqual(names);
});

describe('a pair', () => {
  const PAIR = { name: 'Nora Vale / Tess Marlow', players: ['Nora Vale', 'Tess Marlow'] };

  test.each([
    [
      "Timestamp,Your name,Your level,Your phone,Partner's name",
      '1/9/2027 10:15:00,Nora Vale,Intermediate,555-0100,Tess Marlow',
    ],
    ['Player 1\tPlayer 2', 'Nora Vale\tTess Marlow'],
    ['Player,Club,Player,Club', 'Nora Vale,HBC,Tess Marlow,Pier'],
    ['Name 1;Vorname 1;Name 2;Vorname 2', 'Vale;Nora;Marlow;Tess'],
    ['First name,Last name,E-mail,Partner', 'Nora,Vale,nora@example.org,Tess Marlow'],
    ['', 'Nora Vale,Tess Marlow,555-0100,nora@example.org'],
  ])('is read under the header "%s"', (header, row) => {
    expect(importEntries(`${header}\n${row}`).items).toEqual([PAIR]);
  });

  test('in one column names the team, and its club does not', () => {
    const text = `Players\tClub\tClass\tEntry points
Vinterberg, Alma / Sandholm, Tuva\tHamnstad BC\tD\t758
Lind, Eva / Holm, Mia\tHamnstad BC\tD\t412`;
    expect(importEntries(text).items).toEqual([
      {
        name: 'Vinterberg, Alma / Sandholm, Tuva',
        division: 'D',
        seedingPoints: 758,
        players: ['Vinterberg, Alma', 'Sandholm, Tuva'],
      },
      {
        name: 'Lind, Eva / Holm, Mia',
        division: 'D',
        seedingPoints: 412,
        players: ['Lind, Eva', 'Holm, Mia'],
      },
    ]);
  });

  test('names the team only where the team cell is empty', () => {
    const text = 'Team,Player 1,Player 2\nDunes,Ann,Bea\n,Nora Vale,Tess Marlow';
    expect(importEntries(text).items).toEqual([{ name: 'Dunes', players: ['Ann', 'Bea'] }, PAIR]);
  });
});

test.each([
  'Seeding points;Division;Team name',
  'Ranglistenpunkte;Klasse;Mannschaft',
  'Puntos;Categoría;Nombre del equipo',
  'Points;Catégorie;Nom de l’équipe',
  'Punti;Categoria;Nome squadra',
  'Punkty;Kategoria;Nazwa drużyny',
  'Pontos;Naipe;Nome da equipe',
  'Очки;Категория;Название команды',
  'Puan;Kategori;Takım adı',
])('the header %s is recognized', (header) => {
  expect(importEntries(`${header}\n120;U18;Dunes`).items).toEqual([
    { name: 'Dunes', division: 'U18', seedingPoints: 120 },
  ]);
});

describe('a division', () => {
  test('is recognized without a header', () => {
    expect(importEntries('Dunes\tMen\nPier\tWomen').items).toEqual([
      { name: 'Dunes', division: 'Men' },
      { name: 'Pier', division: 'Women' },
    ]);
  });

  test('allows a name that another division has', () => {
    const { items } = importEntries('Team,Division\nDunes,Men\nDunes,Women', [
      { name: 'Dunes', division: 'men' },
    ]);
    expect(items).toEqual([{ name: 'Dunes', division: 'Women' }]);
  });
});

describe('seeding points', () => {
  test('order the entries, with ties in list order and missing points last', () => {
    const text = 'Team,Points\nWild,n/a\nZero,0\nPier,90\nDunes,700\nTide,90';
    expect(listNames(text)).toEqual(['Dunes', 'Pier', 'Tide', 'Zero', 'Wild']);
  });

  test.each([
    [
      ['1,250', '980'],
      [1250, 980],
    ],
    [
      ['1.250', '980'],
      [1250, 980],
    ],
    [
      ['1 250', '980 pts'],
      [1250, 980],
    ],
    [
      ['1.250,5', '1.100'],
      [1250.5, 1100],
    ],
    [
      ['7.5', '7.125'],
      [7.5, 7.125],
    ],
    [
      ['1.24E+04', '980'],
      [12400, 980],
    ],
  ])('%j are read as %j', (cells, expected) => {
    const { items } = importEntries(`Team;Points\nDunes;${cells[0]}\nPier;${cells[1]}`);
    expect(items.map(({ seedingPoints }) => seedingPoints)).toEqual(expected);
  });
});

test('contact details after a comma are not part of a name in a plain list', () => {
  const text = 'Dunes, 555-0100\nPier, bea@example.org\nBerg, Holm';
  expect(listNames(text)).toEqual(['Dunes', 'Pier', 'Berg, Holm']);
});

test('a club does not replace a missing player', () => {
  expect(listNames('Player 1,Player 2,Club\n,Tess Marlow,Pier')).toEqual(['Tess Marlow']);
});
