import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { playerSchema } from '@/core/schemas/team';
import { parseRosterTable, readRoster } from '@/core/team/roster';
import { assignColumn, MAX_IMPORT_LENGTH, MAX_IMPORT_LINES } from '@/core/team/table';

const ROSTER = [
  { number: 7, name: 'Anna Berg', role: 'captain' },
  { number: 0, name: 'Işık Öz', role: 'player' },
  { number: 12, name: "Zoë O'Neil-Łoś", role: 'libero' },
];
const [A, B, C] = ROSTER.map(({ name }) => name);

const importRoster = (text, existingPlayers?) =>
  readRoster(parseRosterTable(text), existingPlayers);

const faults = (text, kept?) =>
  importRoster(text, kept).skippedRows.map(({ line, reason }) => `${line} ${reason}`);

describe('the same roster', () => {
  test.each(
    Object.entries({
      tabs: `7\t${A}\tC\n0\t${B}\t\n12\t${C}\tL`,
      commas: `7,${A},captain\n0,${B},player\n12,${C},libero`,
      semicolons: `7; ${A}; Kapitän\n0; ${B};\n12; ${C}; LIBERO;;`,
      'number first': `7 ${A} (C)\n0 ${B}\n12 ${C} (L)`,
      'number last': `${A} (c), 7\n${B}, 0\n${C}, 12, L`,
      'bare letters': `7 ${A} C\n0 ${B}\n${C} 12 L`,
      'a message': `Hi! Here is our team:\n\n• #7 ${A} ©\n- No. 0 – ${B}\n* ${C} #12 libero`,
      'a numbered list': `1. ${A} #7 - captain\n2. ${B} #0 - setter\n3) ${C} (L) №12`,
      'roles in front': `Captain: 7 ${A}\n00 ${B}\nL12 ${C}`,
      'a header': `No.\tName\tRole\n7\t${A}\tC\n0\t${B}\tOH\n12\t${C}\tL`,
      'a header of words': `Number Name\n7. ${A} (C)\n0. ${B}\n12. ${C} (L)`,
      'a title with a year': `Roster 2027\n\n\n7 ${A} (C)\n\n0 ${B}\n12 ${C} (L)\n\n`,
      'a date and a time above': `Match on 2027-03-14\n14.03.27 at home\nStart 18:30\n7 *${A}* (C)\n0 ${B}\n12 ${C} (L)\nTotal: 3`,
      'another separator in a note': `No,Name,Role,Notes\n7,${A},C,late; ask Jo\n0,${B}\n12,${C},L`,
      'a title with a number': `Harbour City 2\n7 ${A} (C)\n0 ${B}\n12 ${C} (L)`,
      'a title with a number, and numbers last': `Under 18\n${A} (C), 7\n${B}, 0\n${C} (L), 12`,
      'a title with a number, and a header': `Damen 2\nNr. Name\n7 ${A} (C)\n0 ${B}\n12 ${C} (L)`,
      'titles that say so': `12 May roster\nTeam;Harbour 2\n7;${A};C\n0;${B}\n12;${C};L`,
      'positions in short': `7\t${A}\tS/C\n0\t${B}\tOH\n12 ${C} (L, DS)`,
      emoji: `🏐 7 ${A} (C)\n0\uFE0F\u20E3 ${B}\n✅ 12 = ${C} (L)`,
      'a Windows export': `\uFEFFsep=;\r\nUnder 18;;\r\n"Nr";"Name";"Rolle"\r\n"7,0";"${A}";"K"\r\n;;\r\n0;${B};\r\n12;${C};L\r\n`,
      'other columns': `#,Age,Player name,Shirt,Pos,Notes\n1,23,${A},7,S/C,"late,\nask Jo"\n2,19,${B},0,MB,\n3,31,${C},12,L,`,
      'numbered rows': `№\tФИО\tНомер\tАмплуа\n1\t${A}\t7\tкапитан\n2\t${B}\t0\t\n3\t${C}\t12\tлиберо`,
      'two name columns': `Forma No;Adı;Soyadı;Libero;Kaptan\n7;Anna;Berg;;x\n0;Işık;Öz;hayır;\n12;Zoë;O'Neil-Łoś;evet;`,
      'other cells': `7\t${A}\t182\t01.02.2003\tC\n0\t${B}\t1.75\tio@example.org\n12\t${C}\t1999\tL`,
      'a Markdown table': `| # | Name | Role |\n|---|---|---|\n| 7 | ${A} | C |\n| 0 | ${B} | |\n| 12 | ${C} | L |`,
      'unseen characters': `\u200E7\u00A0${A}  (C)\r0 ${B.normalize('NFD')} \r １２ ${C} [L]`,
    }),
  )('from %s', (_, text) => {
    const { items, skippedRows } = importRoster(text);
    expect(items).toEqual(ROSTER);
    expect(skippedRows.filter(({ reason }) => reason !== 'heading')).toEqual([]);
  });
});

test.each(['Anna L', 'Anna Berg L.', 'Libero Rossi', 'Anna (Annie) Berg', '"Kiki" Berg', '<b>&"'])(
  'the name %s stays whole',
  (name) => {
    for (const line of [`7 ${name}`, `7\t${name}`]) {
      expect(importRoster(line).items).toEqual([{ number: 7, name, role: 'player' }]);
    }
  },
);

test('a quoted comma is part of the name, and a number needs no name', () => {
  expect(importRoster('7,"Berg, Anna"\n8').items.map(({ name }) => name)).toEqual([
    'Berg, Anna',
    '',
  ]);
});

test('an unquoted comma in the last column loses no part of the name', () => {
  expect(importRoster('No,Name\n7,Berg, Anna, C').items).toEqual([
    { number: 7, name: 'Berg Anna', role: 'captain' },
  ]);
});

test('two players on one line are named as a fault', () => {
  expect(faults('7 Ann 12 Bea\n4 Cat')).toEqual(['1 twoNumbers']);
});

test('each line that gives no player is named with its reason', () => {
  const text = `Lakeside\n7 Ann\n\nBea\n100 Cat\n7 Dee\n8, Eva, 23\n9 ${'x'.repeat(61)}\n-3 Fay\n4.5 Gus`;
  expect(faults(text)).toEqual([
    '1 heading',
    '4 noNumber',
    '5 badNumber',
    '6 numberTaken',
    '7 twoNumbers',
    '8 longName',
    '9 badNumber',
    '10 badNumber',
  ]);
});

test('names alone are faults, not titles', () => {
  expect(faults('Ann\nBea')).toEqual(['1 noNumber', '2 noNumber']);
});

test('the players kept hold their numbers and count towards the forty', () => {
  const kept = Array.from({ length: 39 }, (_, number) => ({ number }));
  expect(faults('5 Ann\n50 Bea\n51 Cat', kept)).toEqual(['1 numberTaken', '3 rosterFull']);
});

test('a text past the limit is refused unread', () => {
  const text = '7 Ann\n'.padEnd(MAX_IMPORT_LENGTH + 1);
  expect(importRoster(text)).toEqual({ items: [], skippedRows: [], isTooLong: true });
});

test('any text gives valid players, and accounts for each line that says something', () => {
  const part = fc.constantFrom(
    ...'7 42 300 Ann Name No (L) C # - . , ; | \t \0 \uD800'.split(' '),
    ' ',
  );
  const line = fc.array(part).map((parts) => parts.join(''));
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const table = parseRosterTable(lines.join('\n'));
      const { items, skippedRows } = readRoster(table);
      for (const player of items)
        expect(playerSchema.omit({ id: true }).parse(player)).toEqual(player);
      expect(items.length + skippedRows.length + (table.header ? 1 : 0)).toBe(
        lines.filter((text) => /\w/.test(text)).length,
      );
    }),
    { numRuns: 1000 },
  );
});

test('the first captain named is the only one', () => {
  expect(importRoster('7 Ann (C)\n8 Bea (C)').items.map(({ role }) => role)).toEqual([
    'captain',
    'player',
  ]);
});

const listPlayers = (text) =>
  importRoster(text).items.map((player) => Object.values(player).join(', '));

describe('other columns are ignored', () => {
  test.each([
    [
      'a player id',
      'team,player_id,name,year,position,jersey\nHarbour State,50312,Tess Marlow,So.,L/DS,6',
      '6, Tess Marlow, libero',
    ],
    [
      'details without a header',
      '1\tNora Vale\tOpposite Hitter\t6-1\tJunior\tAlder, Ore.',
      '1, Nora Vale, player',
    ],
    ['details in brackets', '5. Milo Renn (L, 6-0, Pine Bay, Mich.)', '5, Milo Renn, libero'],
    ['details after a numbered name', '5 Milo Renn\tL\t6-0\tPine Bay', '5, Milo Renn, libero'],
    ['a shirt size in letters', 'No\tName\tShirt size\n7\tAnna Berg\tM', '7, Anna Berg, player'],
    ['a shirt size L', 'No\tName\tShirt size\n7\tAnna Berg\tL', '7, Anna Berg, player'],
    ['a shirt size in digits', 'No\tName\tTrikot Größe\n7\tAnna Berg\t38', '7, Anna Berg, player'],
    [
      'a parent',
      'Number\tPlayer name\tParent name\tPhone number\n7\tAnna Berg\tJo Berg\t555 0100',
      '7, Anna Berg, player',
    ],
    [
      'a parent before the player',
      'Parent name,Name,No\nJo Berg,Anna Berg,7',
      '7, Anna Berg, player',
    ],
    [
      'a full name beside its parts',
      'No,Name,First name,Last name\n7,Anna Berg,Anna,Berg',
      '7, Anna Berg, player',
    ],
  ])('%s', (_, text, expected) => {
    expect(listPlayers(text)).toEqual([expected]);
  });

  test('a team column without a header', () => {
    expect(listPlayers('Harbour State,7,Anna Berg\nHarbour State,9,Mia Holm')).toEqual([
      '7, Anna Berg, player',
      '9, Mia Holm, player',
    ]);
  });

  test('shirt sizes without a header', () => {
    const { mapping } = parseRosterTable('7;Anna;L\n8;Mia;S\n9;Eva;XL');
    expect(mapping).toEqual({ number: 0, name: 1 });
  });

  test('an age, where there is no shirt number', () => {
    expect(faults('Name,Age\nAnna Berg,23')).toEqual(['2 noNumber']);
  });
});

test.each([
  'Shirt number;Surname;First name;Licence no.',
  'jerseyNumber;lastName;firstName;licenseId',
  'Trikot-Nr.;Name;Vorname;Passnummer',
  'Dorsal;Apellidos;Nombre;Nº de licencia',
  'N° de maillot;Nom;Prénom;N° de licence',
  'Numero di maglia;Cognome;Nome;Tessera',
  'Nr koszulki;Nazwisko;Imię;Nr licencji',
  'Número da camisa;Sobrenome;Nome;Registro',
  'Игровой номер;Фамилия;Имя;Номер лицензии',
  'Forma numarası;Soyadı;Adı;Lisans no',
])('the header %s is recognized', (header) => {
  expect(listPlayers(`${header}\n7;Berg;Anna;0012345`)).toEqual(['7, Anna Berg, player, 0012345']);
});

describe('a licence', () => {
  test('is recognized without a header', () => {
    expect(listPlayers('3;Eva Lind (L);DE-99812')).toEqual(['3, Eva Lind, libero, DE-99812']);
  });

  test('is recognized in a list whose rows are not aligned', () => {
    const players = listPlayers('7 Anna Berg\nMia Holm, 12\n3;Eva Lind (L);DE-99812');
    expect(players.at(-1)).toBe('3, Eva Lind, libero, DE-99812');
  });

  test('is not guessed from a phone number', () => {
    expect(listPlayers('3;Eva Lind;01715550100')).toEqual(['3, Eva Lind, player']);
  });

  test('that is too long skips its row', () => {
    expect(faults(`No,Name,Licence\n3,Eva,${'9'.repeat(31)}`)).toEqual(['2 longLicence']);
  });
});

describe('C for an Italian middle blocker', () => {
  test('is not a captain under Ruolo', () => {
    expect(listPlayers('N.;Nome;Ruolo\n4;Sara Conti;C')).toEqual(['4, Sara Conti, player']);
  });

  test('is not a captain beside other Italian positions', () => {
    expect(listPlayers('4;Sara Conti;C\n5;Lia Neri;P')[0]).toBe('4, Sara Conti, player');
  });

  test('does not hide a captain tag on the name', () => {
    expect(listPlayers('N.;Nome;Ruolo\n4;Sara Conti (C);C')).toEqual(['4, Sara Conti, captain']);
  });
});

test('a position column and a role column are both read', () => {
  expect(listPlayers('No,Name,Pos,Role\n7,Anna,OH,Captain\n3,Eva,L,')).toEqual([
    '7, Anna, captain',
    '3, Eva, libero',
  ]);
});

describe('assigning a column', () => {
  const table = parseRosterTable('No,Name,Nickname,Role\n7,Anna Berg,Annie,C');
  const readWith = (columnIndex, field) =>
    readRoster({ ...table, mapping: assignColumn(table.mapping, columnIndex, field) }).items;

  test('moves the field from its previous column', () => {
    expect(readWith(2, 'name')).toEqual([{ number: 7, name: 'Annie', role: 'captain' }]);
  });

  test('replaces the previous field of the column', () => {
    expect(readWith(3, 'licence')).toEqual([
      { number: 7, name: 'Anna Berg', role: 'player', licence: 'C' },
    ]);
  });

  test('to no field ignores it', () => {
    expect(readWith(3, null)).toEqual([{ number: 7, name: 'Anna Berg', role: 'player' }]);
  });
});

test.each(['7 Anna, 12 Mia, 3 Eva', '1,2,3,4,5,6'])('the line %s is not one player', (line) => {
  expect(faults(line)).toEqual(['1 twoNumbers']);
});

test('first and last names are recognized without a header', () => {
  expect(listPlayers('7\tAnna\tBerg\n8\tMia\tvan Holm')).toEqual([
    '7, Anna Berg, player',
    '8, Mia van Holm, player',
  ]);
});

test('an empty name column is not replaced by another column', () => {
  expect(importRoster('No,Name,Parent name\n7,,Jo Berg').items[0].name).toBe('');
});

test('a text with too many lines is not parsed', () => {
  expect(importRoster('7 Ann\n'.repeat(MAX_IMPORT_LINES + 1)).isTooLong).toBe(true);
});
