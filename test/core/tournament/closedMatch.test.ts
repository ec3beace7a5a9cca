import { expect, it } from 'vitest';
import { checkTransition } from '@/core/tournament/commands/checkTransition';
import { checkResultChange } from '@/core/tournament/view/guards';
import { createRedrawEdit, organize, unwrap } from '@/test/support/tournaments';

const CLOSED = { code: 'signedAndClosed', number: 1 };

const closeFirstMatch = (driver) => driver.record(1, '21-15 21-15', { isClosed: true });

it('refuses to change a closed result from the schedule', () => {
  const driver = closeFirstMatch(organize('roundRobin', 4));
  expect(checkResultChange(driver.tournament, driver.view, driver.match(1).id)).toEqual(CLOSED);
});

it('refuses a redraw that discards a closed match', () => {
  const driver = closeFirstMatch(organize('roundRobin', 4));
  const redraw = createRedrawEdit(driver.tournament, [driver.match(1).matchId]);
  expect(driver.tryEdits(redraw)).toEqual({ ok: false, error: CLOSED });
});

it('refuses a replaced record that discards a closed match', () => {
  const driver = organize('roundRobin', 4);
  const redrawn = unwrap(driver.tryEdits(createRedrawEdit(driver.tournament)));
  const matchIds = [closeFirstMatch(driver).match(1).matchId];
  expect(checkTransition(driver.tournament, redrawn, driver.getSummary, matchIds)).toMatchObject({
    matchIds,
  });
});
