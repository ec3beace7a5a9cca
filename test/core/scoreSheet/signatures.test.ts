import { expect, it } from 'vitest';
import { RESET } from '@/core/log/applyAction';
import { closeMatch, createSignature, getScoreSheet, sign } from '@/test/support/scoreSheets';
import { setupFor, start } from '@/test/support/table';

const finished = start('indoorSingleSet').winSets('A');
const ORIGINAL = { details: { hall: 'Old Hall', 'A.7.licence': '111', 'B.7.licence': '222' } };
const EDITED = { details: { hall: 'New Hall', 'A.7.licence': '999', city: 'Leeds' } };

const listValidSigners = (...args) => getScoreSheet(...args).signatures.map(({ signer }) => signer);

it('has a team sign only its own details before the match', () => {
  const { payload } = createSignature(start(), 'preMatch', 'A.captain', ORIGINAL);
  expect(payload.details).toEqual({ 'A.7.licence': '111' });
});

it('prints a signed detail as it was signed, and an unsigned one as it is now', () => {
  const { details } = getScoreSheet(sign(start(), 'preMatch', 'A.captain', ORIGINAL), EDITED);
  expect(details).toEqual({ hall: 'New Hall', 'A.7.licence': '111', city: 'Leeds' });
});

it('prints only the signed details of a closed match', () => {
  expect(getScoreSheet(closeMatch(finished, ORIGINAL), EDITED).details).toEqual(ORIGINAL.details);
});

it('prints a changed detail once it is signed again', () => {
  const signed = sign(start(), 'preMatch', 'A.captain', ORIGINAL);
  expect(getScoreSheet(sign(signed, 'preMatch', 'A.captain', EDITED), EDITED).details).toEqual(
    EDITED.details,
  );
});

it('prints no signature under a value that its signer did not see', () => {
  const signed = sign(sign(finished, 'final', 'scorer', ORIGINAL), 'final', 'A.captain', EDITED);
  expect(listValidSigners(signed, EDITED)).toEqual(['A.captain']);
});

it('keeps a team’s signature when the referee signs after an edit of its licences', () => {
  const signed = closeMatch(sign(finished, 'preMatch', 'A.captain', ORIGINAL), EDITED);
  expect(listValidSigners(signed, EDITED)).toEqual(['A.captain', 'firstReferee']);
});

it('keeps a signature made after both the closing and an edit', () => {
  const signed = sign(closeMatch(finished, ORIGINAL), 'final', 'scorer', EDITED);
  expect(listValidSigners(signed, EDITED)).toEqual(['firstReferee', 'scorer']);
});

it('drops a final signature when the result changes', () => {
  expect(listValidSigners(sign(finished, 'final', 'scorer').undo().play('BA'))).toEqual([]);
});

it('carries no signature over a reset', () => {
  const reset = sign(start(), 'preMatch', 'A.captain').press(RESET);
  expect(listValidSigners(reset.press({ type: 'matchStart', payload: setupFor() }))).toEqual([]);
});

it('starts the match at the first rally if the teams signed before it', () => {
  const table = sign(start(), 'preMatch', 'A.captain').play('A');
  expect(getScoreSheet(table).startedAt).toBe(table.log[2].createdAt);
});
