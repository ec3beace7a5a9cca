import { describe, expect, it } from 'vitest';
import { findClashes } from '@/core/tournament/timetable/clashes';
import { minutesAfter } from '@/core/tournament/clock';
import { filterFixtures } from '@/core/tournament/view/queries';
import { upcomingFixtures } from '@/core/tournament/queries';
import { keepSchedule, retimeSchedule } from '@/core/tournament/retime';
import { pairNextRound, unpairLastRound } from '@/core/tournament/swissRounds';
import { reinstateTeam } from '@/core/tournament/teamEdits';
import { organize } from '@/test/support/tournaments';

const SCORE = '21-9 21-9';

const getNextStart = ({ view }) => upcomingFixtures(view.fixtures)[0].time;

describe('a match played ahead of the schedule', () => {
  it('does not delay the unplayed fixtures once it is finished', () => {
    const tournamentDriver = organize('roundRobin', 6).record(15, SCORE);
    const expected = getNextStart(tournamentDriver);
    expect(getNextStart(tournamentDriver.edit(retimeSchedule))).toBe(expected);
  });

  it('does not delay the unplayed fixtures while it is live', () => {
    const tournamentDriver = organize('roundRobin', 6).begin(15);
    const expected = getNextStart(tournamentDriver);
    expect(getNextStart(tournamentDriver.edit(retimeSchedule))).toBe(expected);
  });

  it('does not clash with the fixtures that take its slot', () => {
    const { tournament, view } = organize('roundRobin', 6).begin(3).edit(retimeSchedule);
    expect(findClashes(tournament, view)).toEqual(new Map());
  });

  it('is numbered by its scheduled time', () => {
    const { view } = organize('roundRobin', 4).record(6, SCORE).edit(retimeSchedule);
    expect(view.fixtures.map(({ number }) => number)).toEqual([1, 2, 3, 4, 5, 6]);
  });
});

it('moves a skipped fixture after the matches that were played on time', () => {
  const tournamentDriver = organize('roundRobin', 6);
  for (const number of [2, 3, 4, 5, 6]) {
    const { time } = tournamentDriver.match(number);
    tournamentDriver.record(number, SCORE, { startedAt: time, endedAt: minutesAfter(time, 40) });
  }
  const expected = tournamentDriver.match(7).time;
  expect(getNextStart(tournamentDriver.edit(retimeSchedule))).toBe(expected);
});

describe('a Swiss bye caused by a withdrawal', () => {
  const pairAfterWithdrawal = () =>
    organize('swiss', 6).win('T1', 'T2', 'T3').withdraw('T6').edit(pairNextRound);

  function retimeAndReinstate() {
    const tournamentDriver = pairAfterWithdrawal().edit(retimeSchedule).edit(unpairLastRound);
    tournamentDriver.edit((tournament, view) =>
      reinstateTeam(tournament, view, tournamentDriver.team('T6').id),
    );
    return tournamentDriver.edit(pairNextRound);
  }

  it('has a court, time and number when it becomes a match again after a retime', () => {
    const tournamentDriver = retimeAndReinstate();
    const scheduled = {
      court: expect.any(Number),
      time: expect.any(String),
      number: expect.any(Number),
    };
    const secondRound = filterFixtures(tournamentDriver.view.fixtures).filter(
      ({ round }) => round === 2,
    );
    expect(secondRound).toMatchObject([scheduled, scheduled, scheduled]);
  });

  it('causes no clash when it becomes a match again after a retime', () => {
    const { tournament, view } = retimeAndReinstate();
    expect(findClashes(tournament, view).size).toBe(0);
  });

  it('takes no slot once its round has been played', () => {
    const tournamentDriver = pairAfterWithdrawal().record(4, SCORE).record(5, SCORE);
    const expected = minutesAfter(
      tournamentDriver.match(5).time,
      tournamentDriver.tournament.matchMinutes,
    );
    expect(getNextStart(tournamentDriver.edit(retimeSchedule))).toBe(expected);
  });
});

describe('removing a court', () => {
  const removeSecondCourt = (tournament) => ({
    ...tournament,
    courts: tournament.courts.slice(0, 1),
  });

  it('requires a retime while a fixture on it is unplayed', () => {
    const { tournament, view } = organize('singleElim', 4);
    expect(keepSchedule(removeSecondCourt(tournament), view)).toEqual({
      ok: false,
      error: { code: 'courtRemoved', number: 2 },
    });
  });

  it('requires no retime once its fixtures have been played', () => {
    const { tournament, view } = organize('singleElim', 4).record(2, SCORE);
    expect(keepSchedule(removeSecondCourt(tournament), view).ok).toBe(true);
  });

  it('leaves no fixture on it after a retime', () => {
    const tournamentDriver = organize('singleElim', 4);
    tournamentDriver.edit((tournament, view) =>
      retimeSchedule(removeSecondCourt(tournament), view),
    );
    expect(tournamentDriver.view.fixtures.map(({ court }) => court)).toEqual([1, 1, 1]);
  });
});
