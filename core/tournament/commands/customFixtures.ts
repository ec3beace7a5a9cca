import { dequal } from 'dequal';
import { err, ok } from '@/core/result';
import type { Fixture, Source } from '@/core/schemas/fixture';
import type { Stage } from '@/core/schemas/stage';
import type { Tournament } from '@/core/schemas/tournament';
import type { CommandOfType } from '@/core/schemas/tournamentCommand';
import { deriveMatchId } from '../ids';
import { findEntrant, getTakenMatchIds, listStages, omitUndefined, replaceStage } from '../record';
import { listTeamIds } from '../sources';
import { STAGE_MODULES } from '../stages';
import { checkNotBegun, findDependentIds } from '../view/guards';
import type { TournamentViolation } from '../violation';
import { checkFixtureCount } from './draw';
import { toPlacementFields } from './placements';
import { repairTimetable } from './replan';
import type { CommandHandler } from './types';

const listCustomStages = (tournament: Tournament) =>
  listStages(tournament).filter(({ kind }) => STAGE_MODULES[kind].pairing === 'byHand');

const listSourceIds = (sides: Source[]) =>
  sides.flatMap((side) => ('fixtureId' in side ? side.fixtureId : []));

/** The final counts for no table. */
const markFinal = (fixture: Fixture, isFinal: boolean): Fixture =>
  omitUndefined({
    ...fixture,
    group: isFinal ? undefined : 0,
    section: isFinal ? 'final' : undefined,
    places: isFinal ? [1, 2] : undefined,
  });

/** Gives each fixture the round after those of its sources, and sorts by round. `fixtures` have no cycle. */
function assignRounds(fixtures: Fixture[]): Fixture[] {
  const fixturesById = new Map(fixtures.map((fixture) => [fixture.id, fixture]));
  const rounds = new Map<string, number>();
  function getRound(id: string): number {
    if (!rounds.has(id)) {
      // The 0 ends the recursion in a cycle, which a record of stored format 1 can hold.
      rounds.set(id, 0);
      rounds.set(
        id,
        Math.max(0, ...listSourceIds(fixturesById.get(id)?.sides ?? []).map(getRound)) + 1,
      );
    }
    return rounds.get(id) ?? 0;
  }
  return fixtures
    .map((fixture) => ({ ...fixture, round: getRound(fixture.id) }))
    .sort((a, b) => a.round - b.round);
}

function checkSides(
  tournament: Tournament,
  stage: Stage,
  { fixtureId, sides }: CommandOfType<'saveCustomFixture'>,
): TournamentViolation | null {
  if (dequal(sides[0], sides[1])) return { code: 'sameSides' };
  const [teamIds, sourceIds] = [listTeamIds(sides), listSourceIds(sides)];
  const teams = teamIds.flatMap((teamId) => findEntrant(tournament, teamId)?.team ?? []);
  if (teams.length + sourceIds.length < sides.length) return { code: 'teamGone' };

  const laterIds = findDependentIds(tournament, fixtureId).add(fixtureId);
  for (const sourceId of sourceIds) {
    if (laterIds.has(sourceId)) return { code: 'circular' };
    const source = stage.fixtures.find(({ id }) => id === sourceId);
    if (!source) return { code: 'gone' };
    const team = teams.find(({ id }) => listTeamIds(source.sides).includes(id));
    if (team) return { code: 'mayMeetItself', team: team.name };
  }
  return null;
}

/** Adds the fixture, or changes the one with its id. Marking a final unmarks any other. */
export const saveCustomFixture: CommandHandler<'saveCustomFixture'> = (
  tournament,
  command,
  context,
) => {
  const { stageId, fixtureId: id, sides, isFinal, slot } = command;
  const stage = listCustomStages(tournament).find((each) => each.id === stageId);
  if (!stage || !tournament.isDrawn) return err({ code: 'gone' });
  if (tournament.isLocked) return err({ code: 'locked' });

  const existing = stage.fixtures.find((fixture) => fixture.id === id);
  const hasNewSides = !dequal(existing?.sides, sides);
  const violation =
    hasNewSides &&
    (checkSides(tournament, stage, command) ??
      checkNotBegun(context.getView().fixtures.filter((fixture) => fixture.id === id)));
  if (violation) return err(violation);
  const placement = slot ? toPlacementFields(tournament, slot, true) : ok({});
  if (!placement.ok) return placement;

  const matchId = deriveMatchId(id, getTakenMatchIds(tournament));
  const base = existing ?? {
    id,
    matchId,
    number: null,
    round: 1,
    position: id,
    court: null,
    time: null,
  };
  const acceptedTeamIds = hasNewSides ? undefined : existing?.acceptedTeamIds;
  const saved = markFinal({ ...base, ...placement.value, sides, acceptedTeamIds }, isFinal);
  const others = stage.fixtures
    .filter((fixture) => fixture !== existing)
    .map((fixture) => (isFinal ? markFinal(fixture, false) : fixture));
  const edited = replaceStage(tournament, { ...stage, fixtures: assignRounds([...others, saved]) });
  const excess = checkFixtureCount(edited);
  return excess ? err(excess) : repairTimetable(edited, context);
};

export const removeCustomFixture: CommandHandler<'removeCustomFixture'> = (
  tournament,
  { fixtureId },
  context,
) => {
  const stage = listCustomStages(tournament).find(({ fixtures }) =>
    fixtures.some(({ id }) => id === fixtureId),
  );
  if (!stage) return ok(tournament);
  if (tournament.isLocked) return err({ code: 'locked' });
  const violation = checkNotBegun(context.getView().fixtures.filter(({ id }) => id === fixtureId));
  if (violation) return err(violation);

  const dependent = stage.fixtures.find(({ sides }) => listSourceIds(sides).includes(fixtureId));
  if (dependent) return err({ code: 'feedsAnother', number: dependent.number ?? 0 });
  const fixtures = stage.fixtures.filter(({ id }) => id !== fixtureId);
  return repairTimetable(replaceStage(tournament, { ...stage, fixtures }), context);
};
