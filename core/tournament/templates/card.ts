import { err, ok } from '@/core/result';
import type { Source } from '@/core/schemas/fixture';
import { MAX_FIXTURES, type Stage } from '@/core/schemas/stage';
import type { Division, Tournament, TournamentFormat } from '@/core/schemas/tournament';
import {
  checkDivision,
  checkFixtureCount,
  countFixturesInAdvance,
  createTrialIds,
  drawDivision,
  rebuildStages,
  toDraft,
} from '../commands/draw';
import { groupBy, sum } from '../lists';
import {
  findDivision,
  listFixtures,
  listStages,
  mapDivisionStages,
  replaceDivision,
} from '../record';
import { getSourceKey, isBye } from '../sources';
import { planAfresh } from '../timetable/plan';
import { getPlayDate } from '../timetable/windows';
import { isKnownTimeZone } from '../timeZone';
import { getFinishTime, isCertainContest, isPendingSecondFinal, isUnplaced } from '../view/queries';
import { NO_SUMMARIES, resolveTournament } from '../view/resolve';
import type { TournamentResult, TournamentViolation } from '../violation';

export interface FormatCard {
  /** The division's matches, without heats and a possible second final. */
  matches: number;
  heats: number;
  /** The fewest matches and heats that any of its teams plays. */
  fewest: number;
  secondFinal: boolean;
  /** When the tournament's last placed match is due to end. */
  endsAt: string | null;
  /** The number of dates on which the tournament has a match. */
  dateCount: number;
  /** The number of the tournament's fixtures that do not fit its play windows. */
  unplacedCount: number;
}

/** The number of rounds of `stage` that are still to be paired. */
const countUnpairedRounds = ({ fixtures }: Stage) =>
  groupBy(
    fixtures.filter(({ sides }) => sides[0]?.kind === 'unpaired'),
    ({ round }) => round,
  ).size;

/** Follows each entry's shortest way out of the division, from the last fixture back to the first. */
function countFewestMatches({ stages, teams }: Division): number {
  const counts = new Map<string, number>();
  const getCount = (source: Source) => counts.get(getSourceKey(source)) ?? 0;
  const addCount = (source: Source, count: number) =>
    counts.set(getSourceKey(source), getCount(source) + count);

  for (const stage of [...stages].reverse()) {
    const stageId = stage.id;
    const unpairedRoundCount = countUnpairedRounds(stage);
    for (const { id: fixtureId, sides } of [...stage.fixtures].reverse()) {
      const [onWin, onLoss] = [
        getCount({ kind: 'winner', fixtureId }),
        getCount({ kind: 'loser', fixtureId }),
      ];
      for (const side of sides)
        addCount(side, sides.some(isBye) ? onWin : 1 + Math.min(onWin, onLoss));
    }
    stage.entries.forEach((entries, group) => {
      const laterCounts = entries.map((_, index) => {
        const place = index + 1;
        const rank = sum(stage.entries.map(({ length }) => Number(length >= place)));
        return (
          getCount({ kind: 'place', stageId, group, place }) +
          getCount({ kind: 'best', stageId, place, rank })
        );
      });
      for (const entry of entries) addCount(entry, Math.min(...laterCounts) + unpairedRoundCount);
    });
  }
  return Math.min(...teams.map(({ id }) => counts.get(id) ?? 0));
}

const drawTrial = (division: Division) =>
  drawDivision(division, { isReseeded: true, createIds: createTrialIds });

/** Rejects `divisions` without drawing the stages whose `countFixtures` alone exceed the limit. */
function checkCountedFixtures(divisions: Division[]): TournamentViolation | null {
  const countedTotal = sum(listStages({ divisions }).map(countFixturesInAdvance));
  if (countedTotal <= MAX_FIXTURES) return null;
  const emptyCountedStage = (stage: Stage) =>
    countFixturesInAdvance(stage) ? { ...stage, entries: [] } : stage;
  const partlyDrawn = divisions.map((division) =>
    drawTrial(mapDivisionStages(division, emptyCountedStage)),
  );
  const otherMatches = listFixtures({ divisions: partlyDrawn }).filter(
    ({ sides }) => !sides.some(isBye),
  );
  return {
    code: 'tooManyFixtures',
    count: countedTotal + otherMatches.length,
    limit: MAX_FIXTURES,
  };
}

/**
 * Summarizes the schedule that `tournament` would get if `division` were drawn in `format`. Other
 * divisions take part in the timetable if they can be drawn.
 */
export function buildFormatCard(
  tournament: Tournament,
  division: Division,
  format: TournamentFormat,
): TournamentResult<FormatCard> {
  const trialDivision = rebuildStages(tournament, { ...division, format }, { reseed: true });
  const violation = checkDivision(tournament, trialDivision);
  if (violation) return err(violation);
  if (!isKnownTimeZone(tournament.timeZone)) return err({ code: 'unknownTimeZone' });

  const draft = toDraft(replaceDivision(tournament, trialDivision));
  const divisions = draft.divisions.filter((each) => !checkDivision(draft, each));
  const countedExcess = checkCountedFixtures(divisions);
  if (countedExcess) return err(countedExcess);
  const drawn = { ...draft, divisions: divisions.map(drawTrial), isDrawn: true };
  const excess = checkFixtureCount(drawn);
  if (excess) return err(excess);

  const planned = planAfresh(drawn, { skipsRefinement: true });
  const { fixtures } = resolveTournament(planned, NO_SUMMARIES);
  const ownFixtures = fixtures.filter(({ divisionId }) => divisionId === division.id);
  const contests = ownFixtures.filter(isCertainContest);
  const heats = contests.filter(({ kind }) => kind === 'heat').length;
  const times = new Set(fixtures.filter(isCertainContest).flatMap(({ time }) => time ?? []));
  return ok({
    matches: contests.length - heats,
    heats,
    fewest: countFewestMatches(findDivision(drawn, division.id) ?? trialDivision),
    secondFinal: ownFixtures.some(isPendingSecondFinal),
    endsAt: getFinishTime(fixtures),
    dateCount: new Set([...times].map((time) => getPlayDate(planned, time))).size,
    unplacedCount: fixtures.filter(isUnplaced).length,
  });
}
