import { dequal } from 'dequal';
import { getNominalSets } from '@/core/match/forfeits';
import type { Fixture } from '@/core/schemas/fixture';
import { MAX_FIXTURES, type Stage } from '@/core/schemas/stage';
import type { Division, Tournament } from '@/core/schemas/tournament';
import { deriveFixtureIds, getFixtureKey } from '../ids';
import {
  getTakenMatchIds,
  listFixtures,
  mapDivisionStages,
  mapStages,
  omitUndefined,
} from '../record';
import { isBye } from '../sources';
import { STAGE_MODULES } from '../stages';
import { createFixtureBuilder, type FixtureBuilder } from '../stages/fixtureBuilder';
import { getStageMatchFormat } from '../stages/matchFormat';
import { TEMPLATES } from '../templates';
import { buildStages } from '../templates/buildStages';
import type { TournamentViolation } from '../violation';

/** Gives the ids of a new fixture from its stage and its key. */
export type IdFactory = (stageId: string, key: string) => Pick<Fixture, 'id' | 'matchId'>;

export function createIdFactory(tournament: Tournament): IdFactory {
  const takenMatchIds = getTakenMatchIds(tournament);
  return (stageId, key) => deriveFixtureIds(stageId, key, takenMatchIds);
}

/** Skips the hashing, for a draw that is only measured and never stored. */
export const createTrialIds: IdFactory = (stageId, key) => ({
  id: `${stageId}/${key}`,
  matchId: '',
});

/** Why `division` cannot be drawn, or null. */
export function checkDivision(
  { discipline }: Tournament,
  { format, teams }: Division,
): TournamentViolation | null {
  const { beachOnly, minTeams } = TEMPLATES[format];
  if (beachOnly && discipline !== 'beach') return { code: 'beachOnly' };
  return teams.length < minTeams ? { code: 'tooFewTeams', count: minTeams } : null;
}

export function checkFixtureCount(tournament: Tournament): TournamentViolation | null {
  const count = listFixtures(tournament).filter(({ sides }) => !sides.some(isBye)).length;
  return count > MAX_FIXTURES ? { code: 'tooManyFixtures', count, limit: MAX_FIXTURES } : null;
}

/** The fixtures of `stage` if its kind can count them without a draw, and otherwise 0. */
export const countFixturesInAdvance = (stage: Stage) =>
  STAGE_MODULES[stage.kind].countFixtures?.(stage) ?? 0;

/** The settings of `tournament` without its fixtures. Commands change a draft without planning it. */
export const toDraft = (tournament: Tournament): Tournament => ({
  ...mapStages(tournament, (stage) => ({ ...stage, fixtures: [] })),
  isDrawn: false,
  isLocked: false,
});

/** Brings the stages of `division` in line with its format. Without `reseed`, its teams stay where they are. */
export function rebuildStages(
  { season }: Tournament,
  division: Division,
  { reseed }: { reseed: boolean },
): Division {
  const [firstStage] = division.stages;
  const firstEntries = reseed ? undefined : firstStage.entries;
  return {
    ...division,
    stages: buildStages(division, {
      settings: firstStage,
      isSeason: season !== null,
      firstEntries,
    }),
  };
}

/** Replaces the fixtures of `stage` with those that `draw` adds. One that it already has keeps its ids and slot. */
export function replaceFixtures(
  stage: Stage,
  createIds: IdFactory,
  draw: (builder: FixtureBuilder) => void,
): Stage {
  const existingByKey = new Map(stage.fixtures.map((fixture) => [getFixtureKey(fixture), fixture]));
  const builder = createFixtureBuilder((pairing) => {
    const key = getFixtureKey(pairing);
    const existing = existingByKey.get(key);
    if (!existing) {
      // Not spread: in Node 20, adding keys after a leading spread gives each object its own shape.
      const { id, matchId } = createIds(stage.id, key);
      return { id, matchId, number: null, ...pairing, court: null, time: null };
    }
    if (existing === pairing) return existing;
    const acceptedTeamIds = dequal(existing.sides, pairing.sides)
      ? existing.acceptedTeamIds
      : undefined;
    return omitUndefined({ ...existing, ...pairing, acceptedTeamIds });
  });
  draw(builder);
  return { ...stage, fixtures: builder.fixtures };
}

/** Fixes the walkover score of each team that has newly withdrawn, and forgets that of any other team. */
function updateWalkoverScores(stage: Stage, { teams }: Division): Stage {
  const getCurrentScore = () => ({
    regular: getNominalSets(getStageMatchFormat(stage, 'regular')),
    finals: getNominalSets(getStageMatchFormat(stage, 'finals')),
  });
  const scores = teams
    .filter(({ withdrawnAt }) => withdrawnAt)
    .map(({ id }) => [id, stage.walkoverScores[id] ?? getCurrentScore()] as const);
  return { ...stage, walkoverScores: Object.fromEntries(scores) };
}

/** Gives each stage of `division` the fixtures that it owes its entries. New ones have no slot yet. */
export function drawDivision(
  division: Division,
  { isReseeded, createIds }: { isReseeded: boolean; createIds: IdFactory },
) {
  const activeTeamCount = division.teams.filter(({ withdrawnAt }) => !withdrawnAt).length;
  return mapDivisionStages(division, (stage) =>
    replaceFixtures(updateWalkoverScores(stage, division), createIds, (builder) =>
      STAGE_MODULES[stage.kind].draw(builder, stage, { isReseeded, activeTeamCount }),
    ),
  );
}
