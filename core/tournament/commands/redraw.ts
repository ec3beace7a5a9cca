import { dequal } from 'dequal';
import { err, ok } from '@/core/result';
import { MAX_FIXTURES, type Stage } from '@/core/schemas/stage';
import type { Division, Tournament } from '@/core/schemas/tournament';
import { sum } from '../lists';
import { findStage, listFixtures, mapDivisionStages, replaceDivision } from '../record';
import { isBye } from '../sources';
import { STAGE_MODULES } from '../stages';
import type { SummaryLookup } from '../view/types';
import {
  checkDivision,
  checkFixtureCount,
  countFixturesInAdvance,
  createIdFactory,
  createTrialIds,
  drawDivision,
  rebuildStages,
} from './draw';
import { repairTimetable, updateTimetable } from './replan';
import type { CommandContext, CommandResult } from './types';

export const hasStageBegun = ({ fixtures }: Stage, getSummary: SummaryLookup) =>
  fixtures.some(({ matchId }) => getSummary(matchId));

/** Takes the numbers, and the slots that were not set by hand, from the fixtures of `stage`. */
const clearPlacements = (stage: Stage): Stage => ({
  ...stage,
  fixtures: stage.fixtures.map((fixture) =>
    fixture.isPinned ? fixture : { ...fixture, number: null, court: null, time: null },
  ),
});

/** Rejects a `division` that alone exceeds `MAX_FIXTURES`, without deriving its fixtures' ids. */
function checkOversizedDraw(tournament: Tournament, division: Division, isReseeded: boolean) {
  if (sum(division.stages.map(countFixturesInAdvance)) <= MAX_FIXTURES) return null;
  const drawn = drawDivision(division, { isReseeded, createIds: createTrialIds });
  return checkFixtureCount(replaceDivision(tournament, drawn));
}

/**
 * Stores `division` in `tournament` with the fixtures that its stages owe. It plans nothing. A stage
 * that has not begun loses its slots if the division is reseeded or the stage's qualifiers change.
 */
export function storeDivision(
  tournament: Tournament,
  division: Division,
  { getSummary }: CommandContext,
  { isReseeded = false } = {},
): CommandResult {
  if (!tournament.isDrawn) return ok(replaceDivision(tournament, division));
  const violation =
    checkDivision(tournament, division) ?? checkOversizedDraw(tournament, division, isReseeded);
  if (violation) return err(violation);
  const drawn = drawDivision(division, { isReseeded, createIds: createIdFactory(tournament) });
  const excess = checkFixtureCount(replaceDivision(tournament, drawn));
  if (excess) return err(excess);

  const hasNewQualifiers = ({ id, entries }: Stage) =>
    id !== division.stages[0].id && !dequal(entries, findStage(tournament, id)?.entries);
  const isRedrawn = (stage: Stage) =>
    STAGE_MODULES[stage.kind].pairing !== 'byHand' &&
    (isReseeded || hasNewQualifiers(stage)) &&
    !hasStageBegun(stage, getSummary);
  return ok(
    replaceDivision(
      tournament,
      mapDivisionStages(drawn, (stage) => (isRedrawn(stage) ? clearPlacements(stage) : stage)),
    ),
  );
}

/** Whether `next` has every match of `stored`, with the same sides. */
function onlyAddsMatches(stored: Tournament, next: Tournament): boolean {
  const nextSides = new Map(listFixtures(next).map(({ id, sides }) => [id, sides]));
  return listFixtures(stored).every(
    ({ id, sides }) => sides.some(isBye) || dequal(sides, nextSides.get(id)),
  );
}

/**
 * Rebuilds, draws and plans `division` after a change of its format or teams. With `reseed`, its
 * teams are dealt afresh. A locked schedule allows only added matches.
 */
export function redrawDivision(
  tournament: Tournament,
  division: Division,
  context: CommandContext,
  { reseed }: { reseed: boolean },
): CommandResult {
  const rebuilt = rebuildStages(tournament, division, { reseed });
  const drawn = storeDivision(tournament, rebuilt, context, {
    isReseeded: reseed || context.isSetup,
  });
  if (!drawn.ok) return drawn;
  if (tournament.isLocked && !onlyAddsMatches(tournament, drawn.value))
    return err({ code: 'locked' });
  return updateTimetable(drawn.value, context);
}

/** Stores `division`, whose stages stay as they are, and moves only the fixtures that must move. */
export function storeAndRepair(
  tournament: Tournament,
  division: Division,
  context: CommandContext,
): CommandResult {
  const drawn = storeDivision(tournament, division, context);
  return drawn.ok ? repairTimetable(drawn.value, context) : drawn;
}
