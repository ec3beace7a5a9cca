import { describe, expect, it } from 'vitest';
import { listMatters } from '@/core/tournament/matters';
import { findClashes } from '@/core/tournament/timetable/clashes';
import { organize, type TournamentDriver } from '@/test/support/tournaments';

const printMatters = ({ tournament, view, now }: TournamentDriver) =>
  listMatters(view.fixtures, { clashes: findClashes(tournament, view), now }).map(
    ({ kind, fixtures }) => `${kind} ${fixtures.map(({ number }) => number).join(' ')}`,
  );

describe('listMatters', () => {
  it('is empty for a schedule as planned', () => {
    expect(printMatters(organize('singleElim', 4))).toEqual([]);
  });

  it('lists both matches of a clash', () => {
    expect(printMatters(organize('singleElim', 4).place(2, '09:00', 1))).toEqual(['clashes 1 2']);
  });

  it('lists a match that does not fit', () => {
    expect(printMatters(organize('singleElim', 4, { dayCount: 1, lastStart: '09:00' }))).toEqual([
      'overflow 3',
    ]);
  });

  it('lists a match that is postponed to no date', () => {
    const driver = organize('singleElim', 4);
    driver.edit({ type: 'rescheduleFixture', fixtureId: driver.match(3).id, slot: null });
    expect(printMatters(driver)).toEqual(['postponed 3']);
  });

  it('calls no match overdue whose teams are unknown', () => {
    expect(printMatters(organize('singleElim', 4).setClock('18:00'))).toEqual(['overdue 1 2']);
  });
});
