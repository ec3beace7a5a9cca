import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { playerSchema } from '@/core/schemas/team';
import { MAX_PASTE_LENGTH } from '@/core/team/pastedLines';
import { readRoster } from '@/core/team/roster';

const ROSTER = [
  { number: 7, name: 'Anna Berg', role: 'captain' },
  { number: 0, name: 'Işık Öz', role: 'player' },
  { number: 12, name: "Zoë O'Neil-Łoś", role: 'libero' },
];
const [A, B, C] = ROSTER.map(({ name }) => name);

const faults = (text, kept?) =>
  readRoster(text, kept).leftOut.map(({ line, reason }) => `${line} ${reason}`);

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
    const { items, leftOut } = readRoster(text);
    expect(items).toEqual(ROSTER);
    expect(leftOut.filter(({ reason }) => reason !== 'heading')).toEqual([]);
  });
});

test.each(['Anna L', 'Anna Berg L.', 'Libero Rossi', 'Anna (Annie) Berg', '"Kiki" Berg', '<b>&"'])(
  'the name %s stays whole',
  (name) => {
    for (const line of [`7 ${name}`, `7\t${name}`]) {
      expect(readRoster(line).items).toEqual([{ number: 7, name, role: 'player' }]);
    }
  },
);

test('a quoted comma is part of the name, and a number needs no name', () => {
  expect(readRoster('7,"Berg, Anna"\n8').items.map(({ name }) => name)).toEqual(['Berg, Anna', '']);
});

test('an unquoted comma in the last column loses no part of the name', () => {
  expect(readRoster('No,Name\n7,Berg, Anna, C').items).toEqual([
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
  const text = '7 Ann\n'.padEnd(MAX_PASTE_LENGTH + 1);
  expect(readRoster(text)).toEqual({ items: [], leftOut: [], tooLong: true });
});

test('any text gives valid players, and accounts for each line that says something', () => {
  const part = fc.constantFrom(
    ...'7 42 300 Ann Name No (L) C # - . , ; | \t \0 \uD800'.split(' '),
    ' ',
  );
  const line = fc.array(part).map((parts) => parts.join(''));
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const { items, leftOut } = readRoster(lines.join('\n'));
      for (const player of items)
        expect(playerSchema.omit({ id: true }).parse(player)).toEqual(player);
      expect(items.length + leftOut.length).toBe(lines.filter((text) => /\w/.test(text)).length);
    }),
    { numRuns: 1000 },
  );
});

test('the first captain named is the only one', () => {
  expect(readRoster('7 Ann (C)\n8 Bea (C)').items.map(({ role }) => role)).toEqual([
    'captain',
    'player',
  ]);
});
