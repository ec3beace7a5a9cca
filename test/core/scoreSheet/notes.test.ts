import { expect, it } from 'vitest';
import { currentPause } from '@/core/match/prompts';
import { listProtests } from '@/core/scoreSheet/protests';
import { addNote, closeMatch, getScoreSheet } from '@/test/support/scoreSheets';
import { start } from '@/test/support/table';

const IMPROPER_REQUEST = { kind: 'improperRequest', team: 'B' };
const RECOVERY = { kind: 'recovery', team: 'A', player: 2 };
const MEDICAL_TIMEOUT = { ...RECOVERY, kind: 'medicalTimeout' };

it('marks the team that made an improper request', () => {
  expect(getScoreSheet(addNote(start(), IMPROPER_REQUEST)).improperRequests).toEqual(['B']);
});

it('refuses a team’s second improper request, also in a later set', () => {
  const table = addNote(start(), IMPROPER_REQUEST).winSets('A').nextSet();
  expect(() => addNote(table, IMPROPER_REQUEST)).toThrow('improperRequestRepeated');
});

it.each([
  ['indoor', 180],
  ['beach', 300],
])('counts down a recovery in %s from %i seconds', (preset, seconds) => {
  expect(currentPause(addNote(start(preset), RECOVERY).match)).toMatchObject({
    ...RECOVERY,
    seconds,
  });
});

it('allows a player one recovery in a match', () => {
  expect(() => addNote(addNote(start(), RECOVERY), RECOVERY)).toThrow('recoveryUsed');
});

it('allows a player several medical timeouts', () => {
  const table = addNote(start('beach'), MEDICAL_TIMEOUT);
  expect(table.checkAction({ type: 'note', payload: MEDICAL_TIMEOUT })).toBeNull();
});

it('takes a note back on Undo', () => {
  expect(getScoreSheet(addNote(start(), IMPROPER_REQUEST).undo()).remarks).toEqual([]);
});

it('accepts a protest’s text after the match is closed', () => {
  const reserved = addNote(start('beachSingleSet').winSets('A'), { kind: 'protest', team: 'B' });
  const payload = { protestId: reserved.log.at(-1).id, text: 'Foot fault' };
  const { match } = closeMatch(reserved).press({ type: 'protestText', payload });
  expect(listProtests(match)).toMatchObject([{ score: { A: 21, B: 0 }, text: 'Foot fault' }]);
});
