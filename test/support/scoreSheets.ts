import { findClosingSignature } from '@/core/log/closure';
import { bySide, SIDES } from '@/core/match/sides';
import { OFFICIAL_ROLES, STAFF_ROLES, type MatchDetails } from '@/core/schemas/details';
import type { Note, Signature, SignatureStage, Signer, Strokes } from '@/core/schemas/scoreSheet';
import type { SheetRecord } from '@/core/scoreSheet/details';
import { createScoreSheet } from '@/core/scoreSheet/scoreSheet';
import { getSigningContent } from '@/core/scoreSheet/signatures';
import { listSigners } from '@/core/scoreSheet/signers';
import { setupFor, start, Table } from './table';

export const EMPTY_RECORD: SheetRecord = { court: '', referee: '', remarks: '', scheduledAt: null };

export const getScoreSheet = (table: Table, record: Partial<SheetRecord> = {}) =>
  createScoreSheet(table.match, { ...EMPTY_RECORD, ...record });

/** A wavy line. */
export const STROKES: Strokes = [
  Array.from({ length: 60 }, (_, index) => [
    Math.round(60 + index * 8 + 30 * Math.cos(index / 2)),
    Math.round(150 + 70 * Math.sin(index / 2)),
  ]),
];

export function createSignature(
  table: Table,
  stage: SignatureStage,
  signer: Signer,
  record: Partial<SheetRecord> = {},
) {
  const content = getSigningContent(table.match, { ...EMPTY_RECORD, ...record }, { stage, signer });
  const payload: Signature = { stage, signer, name: '', strokes: STROKES, ...content };
  return { type: 'signature', payload } as const;
}

export const sign = (...args: Parameters<typeof createSignature>) =>
  args[0].press(createSignature(...args));

export const closeMatch = (table: Table, record?: Partial<SheetRecord>) =>
  sign(table, 'final', 'firstReferee', record);

export function signAll(table: Table, record: SheetRecord) {
  for (const stage of ['preMatch', 'final'] as const) {
    for (const signer of listSigners(table.state.format, stage))
      table = sign(table, stage, signer, record);
  }
  return table;
}

export function reopenMatch(table: Table, reason = 'Wrong score') {
  const closingId = findClosingSignature(table.log)?.id ?? '';
  return table.press({ type: 'reopen', payload: { closingId, reason } });
}

export const addNote = (table: Table, payload: Note) => table.press({ type: 'note', payload });

/** Set 1 of the 2026 women's Nations League final, from its published score sheet. */
export function playWorkedSet() {
  const positions = { A: [17, 2, 7, 14, 11, 9], B: [12, 7, 18, 4, 22, 8] };
  const lineups = bySide((side) => ({ positions: positions[side], liberos: [] }));
  return start('indoor', { rosterSize: 22, opening: { lineups, firstServer: 'B', left: 'A' } })
    .play('ABAAABBABABABBAABABBBABAAABBAAA')
    .timeout('B')
    .play('BA')
    .sub('B', 10, 22)
    .play('BABAA')
    .sub('B', 3, 12)
    .timeout('B')
    .play('AB')
    .sub('B', 22, 10)
    .play('AB')
    .sub('B', 6, 18)
    .play('B')
    .timeout('A')
    .play('BB')
    .sub('A', 3, 7)
    .sub('A', 16, 9)
    .play('AB')
    .sub('B', 12, 3)
    .timeout('A')
    .play('A');
}

const LONG_NAMES = [
  'Marie-Claire Fernández Ruiz',
  'Aleksandra Wiśniewska-Kowalczyk',
  'Александра Преображенская',
  'Zeynep Gülşah Karaosmanoğlu',
  'Maria da Conceição Albuquerque dos Santos',
  'Wilhelmina van den Berg',
  'Ana Li',
];

const getLongName = (index: number) => LONG_NAMES[index % LONG_NAMES.length] as string;

/** A record with every field filled in. */
export function createFullRecord(): SheetRecord {
  const details: MatchDetails = {
    competition: 'National League of the North-Western Regional Association',
    phase: 'Play-off semi-final, second leg',
    matchNumber: 'NW-2027-0412',
    division: 'First Division Women',
    ageGroup: 'Senior',
    hall: 'Queen Elizabeth Memorial Sports Centre',
    city: 'Newcastle-under-Lyme',
  };
  const staff = SIDES.flatMap((side) => STAFF_ROLES.map((role) => `${side}.${role}` as const));
  for (const [index, role] of [...OFFICIAL_ROLES, ...staff].entries()) {
    details[`${role}.name`] = getLongName(index);
    details[`${role}.licence`] = `OF-${48200 + index}`;
  }
  for (const side of SIDES) {
    for (let number = 1; number <= 14; number++) {
      details[`${side}.${number}.licence`] = `${side}${2027000 + number}`;
    }
  }
  return {
    court: 'Centre court',
    referee: 'Maria Rossi',
    remarks: 'Play stopped for four minutes in set 3 while the floor was dried.',
    scheduledAt: '2027-01-09T17:45:00.000Z',
    details,
  };
}

/** Five sets with 14 players a side, long names, substitutions, timeouts and sanctions. */
export function playFullMatch() {
  const setup = setupFor('indoor', { rosterSize: 14, liberos: [13, 14] });
  setup.teams.A.name = 'Harbour City Athletic and Volleyball Club Women’s First Team';
  setup.teams.B.name = 'Волейбольный клуб «Северная звезда» Нижний Новгород';
  for (const side of SIDES) {
    setup.teams[side].captain = 4;
    for (const player of setup.teams[side].players) player.name = getLongName(player.number);
  }
  let table = new Table().press({ type: 'matchStart', payload: setup });
  for (const [index, winner] of [...'ABABA'].entries()) {
    if (index > 0) table = table.nextSet();
    table = table.play('AABBBAAB');
    for (const team of SIDES) {
      table = table.sub(team, 7, 1).sub(team, 8, 2).timeout(team).play('BAAB').sub(team, 1, 7);
    }
    table = table.sub('A', 9, 3).sub('B', 2, 8).timeout('A');
    if (index === 1) {
      table = table
        .card('warning', 'A', 4)
        .card('penalty', 'B', 'assistantCoach')
        .card('expulsion', 'A', 12)
        .press({ type: 'sanction', team: 'B', payload: { kind: 'delayWarning' } });
    }
    const tiedPoints = index === 4 ? 13 : 23 + index;
    table = table.playTo(tiedPoints, tiedPoints).play(winner.repeat(2));
  }
  return table;
}
