import { dequal } from 'dequal';
import type { Fixture, Source } from '@/core/schemas/fixture';
import type { Stage } from '@/core/schemas/stage';
import { deriveFixtureIds, getFixtureKey } from '../ids';
import { groupBy } from '../lists';
import { omitUndefined } from '../record';
import { listTeamIds, toTeamSource } from '../sources';
import { STAGE_MODULES } from '../stages';
import { createFixtureBuilder, getPosition } from '../stages/fixtureBuilder';
import { compareByTimeAndCourt } from '../view/queries';
import type { Format1Fixture, Format1Schedule } from './schema';

// In format 1, a fixture's id was its schedule's id with the draw index XORed into the digits at
// INDEX_OFFSET, and its match's id was its own with the first four digits inverted.
const INDEX_OFFSET = 9;

const readDigits = (id: string, offset: number) => parseInt(id.slice(offset, offset + 4), 16);

const getFormat1MatchId = (fixtureId: string) =>
  (readDigits(fixtureId, 0) ^ 0xffff).toString(16).padStart(4, '0') + fixtureId.slice(4);

const getSection = ({ stage }: Format1Fixture) =>
  stage === 'winners' || stage === 'losers' || stage === 'final' || stage === 'secondFinal'
    ? stage
    : undefined;

/**
 * The fixtures of `schedule` in draw order, with the numbers and match ids that format 1 derived,
 * and no leg or position yet. Every place that they name is in the stage `firstStageId`.
 */
export function convertFixtures(schedule: Format1Schedule, firstStageId: string): Fixture[] {
  let lastNumber = 0;
  const fixtures = schedule.fixtures.map((fixture) => {
    const { id, round, group, places, court, time } = fixture;
    const sides = fixture.sides.map((side) =>
      side.kind === 'place' ? { ...side, stageId: firstStageId } : side,
    );
    const number = time ? ++lastNumber : null;
    return omitUndefined({
      id,
      matchId: getFormat1MatchId(id),
      number,
      round,
      group,
      section: getSection(fixture),
      places,
      sides,
      court,
      time,
    });
  });
  const getDrawIndex = ({ id }: Fixture) =>
    readDigits(schedule.id, INDEX_OFFSET) ^ readDigits(id, INDEX_OFFSET);
  return schedule.format === 'custom'
    ? fixtures.sort((a, b) => a.round - b.round)
    : fixtures.sort((a, b) => getDrawIndex(a) - getDrawIndex(b));
}

/** The entries of a division's first stage, read back from `fixtures`. `teamIds` are in seeding order. */
export function recoverEntries(
  { kind }: Stage,
  fixtures: Fixture[],
  teamIds: string[],
): Source[][] {
  if (kind === 'swiss' || kind === 'custom') return [teamIds.map(toTeamSource)];
  if (kind === 'knockout' || kind === 'doubleElimination') {
    return [
      fixtures
        .filter(({ round, section }) => round === 1 && section !== 'losers')
        .flatMap(({ sides }) => sides),
    ];
  }
  const groups = groupBy(
    fixtures.filter(({ group }) => group !== undefined),
    ({ group }) => group,
  );
  return [...groups.values()].map((groupFixtures) => {
    const memberIds = new Set(groupFixtures.flatMap(({ sides }) => listTeamIds(sides)));
    return [...memberIds].sort((a, b) => teamIds.indexOf(a) - teamIds.indexOf(b)).map(toTeamSource);
  });
}

/**
 * Runs the draw of `stage`, which adds fixtures in the order that format 1 did, and gives each the
 * ids and slot of the next element of `queue`. Sides that the organizer replaced become accepted teams.
 */
function redrawFromQueue(stage: Stage, queue: Fixture[]): Fixture[] {
  const builder = createFixtureBuilder((pairing) => {
    const stored = queue.shift();
    if (!stored)
      return {
        ...deriveFixtureIds(stage.id, getFixtureKey(pairing), new Set()),
        number: null,
        ...pairing,
        court: null,
        time: null,
      };
    const teamIds = listTeamIds(stored.sides);
    const isAccepted =
      teamIds.length === stored.sides.length && !dequal(stored.sides, pairing.sides);
    return omitUndefined({
      ...stored,
      ...pairing,
      acceptedTeamIds: isAccepted ? teamIds : undefined,
    });
  });
  STAGE_MODULES[stage.kind].draw(builder, stage, { isReseeded: true, activeTeamCount: 0 });
  return builder.fixtures;
}

/** Removes the fixtures of `stage` from the front of `queue`, and returns them in the current format. */
export function takeStageFixtures(stage: Stage, queue: Fixture[]): Fixture[] {
  switch (stage.kind) {
    case 'custom':
      return queue.splice(0).map((fixture) => ({ ...fixture, position: fixture.id }));
    case 'swiss':
      return [...groupBy(queue.splice(0), ({ round }) => round).values()].flatMap((roundFixtures) =>
        roundFixtures
          .sort(compareByTimeAndCourt)
          .map((fixture, index) => ({ ...fixture, position: getPosition(fixture, index) })),
      );
    case 'roundRobin':
      return queue
        .splice(0, queue.filter(({ group }) => group !== undefined).length)
        .map((fixture) => ({ ...fixture, leg: 1 }));
    default:
      return redrawFromQueue(stage, queue);
  }
}
