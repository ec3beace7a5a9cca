import fc from 'fast-check';
import { v4 } from 'uuid';
import { TOURNAMENT_FORMATS, type Tournament } from '@/core/schemas/tournament';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';
import { addDaysToDate } from '@/core/tournament/clock';
import { createDivision } from '@/core/tournament/defaults';
import { toEntrant } from '@/core/tournament/entrants';
import { range } from '@/core/tournament/lists';
import { toTeamSource } from '@/core/tournament/sources';
import { getSwissStatus, proposePairing } from '@/core/tournament/stages/swissRounds';
import { RANKING_PRESETS } from '@/core/tournament/standings/presets';
import { rebuildStages } from '@/core/tournament/commands/draw';
import type { TournamentView } from '@/core/tournament/view/types';

export const anyOptions = fc.record({
  groupCount: fc.integer({ min: 1, max: 8 }),
  advancePerGroup: fc.integer({ min: 1, max: 5 }),
  swissRounds: fc.integer({ min: 1, max: 17 }),
  knockoutCount: fc.integer({ min: 1, max: 3 }),
  swissKnockout: fc.boolean(),
  secondGroupPhase: fc.boolean(),
  bestThirds: fc.boolean(),
  allPlaces: fc.boolean(),
  semiFinals: fc.boolean(),
  thirdPlace: fc.boolean(),
  secondFinal: fc.boolean(),
});

/** An edit that an organizer could try on `tournament`. It need not be allowed. `random` decides all of it. */
export function createRandomEdit(
  tournament: Tournament,
  view: TournamentView,
  random: () => number,
): TournamentEdit {
  const pick = <T>(items: readonly T[]) => items[Math.floor(random() * items.length)] as T;
  const createId = () => v4({ random: Uint8Array.from(range(16), () => random() * 256) });
  const createTeam = (id = createId()) => ({
    id,
    name: `Team ${id.slice(0, 8)}`,
    colour: '#13975A',
  });
  const pickSwitch = () => random() < 0.5;

  const division = pick(tournament.divisions);
  const divisionId = division.id;
  const stageId = pick(division.stages).id;
  const [teamId, otherTeamId] = [pick(division.teams).id, pick(division.teams).id];
  const courtId = pick(tournament.courts).id;
  const fixtureId = pick(view.fixtures.map(({ id }) => id)) ?? createId();
  const time = pick(view.fixtures.flatMap((fixture) => fixture.time ?? [])) ?? tournament.updatedAt;
  const date = tournament.windows[0]?.date ?? '2027-06-05';

  const swiss = getSwissStatus(division, view);
  const pairing = swiss?.roundToPair
    ? proposePairing(division, view, swiss.roundToPair)
    : undefined;
  if (pairing?.ok && pickSwitch()) return pairing.value;
  if (division.format === 'custom' && pickSwitch()) {
    const opponent = pickSwitch()
      ? toTeamSource(otherTeamId)
      : ({ kind: 'winner', fixtureId } as const);
    return {
      type: 'saveCustomFixture',
      stageId,
      fixtureId: createId(),
      sides: [toTeamSource(teamId), opponent],
      isFinal: false,
    };
  }

  function createExtraDivision() {
    const empty = createDivision(createId(), 'Extra', division.stages[0]);
    return rebuildStages(
      tournament,
      { ...empty, teams: range(3).map(() => toEntrant(createTeam())) },
      { reseed: true },
    );
  }
  const switchName = pick([
    'thirdPlace',
    'secondFinal',
    'allPlaces',
    'bestThirds',
    'swissKnockout',
    'secondGroupPhase',
  ]);
  const firstStart = pick(['09:00', '10:30']);
  return pick<TournamentEdit>([
    { type: 'addTeams', divisionId, teams: [createTeam()] },
    { type: 'addTeams', divisionId, teams: [createTeam()] },
    { type: 'removeTeam', teamId },
    { type: 'replaceTeam', teamId, replacement: createTeam() },
    { type: 'swapTeams', teamId, otherTeamId },
    { type: 'moveTeam', teamId, group: pick([0, 1]) },
    { type: 'withdrawTeam', teamId },
    {
      type: 'reinstateTeam',
      teamId: division.teams.find(({ withdrawnAt }) => withdrawnAt)?.id ?? teamId,
    },
    { type: 'editTeam', teamId, fields: { name: createTeam().name } },
    {
      type: 'editTeam',
      teamId,
      fields: { unavailable: [{ date, from: null, until: pick(['10:00', '13:00']) }] },
    },
    { type: 'setFormat', divisionId, format: pick(TOURNAMENT_FORMATS) },
    { type: 'setFormat', divisionId, options: { [switchName]: pickSwitch() } },
    {
      type: 'setFormat',
      divisionId,
      options: { [pick(['knockoutCount', 'advancePerGroup', 'legs'])]: pick([1, 2]) },
    },
    { type: 'shuffleSeeding', divisionId, seed: pick(range(99)) },
    { type: 'addDivision', division: createExtraDivision() },
    { type: 'removeDivision', divisionId },
    { type: 'editStage', stageId, fields: { rankingRule: pick(Object.values(RANKING_PRESETS)) } },
    { type: 'editStage', stageId, fields: { matchMinutes: pick([30, 50, 60]) } },
    {
      type: 'editStage',
      stageId,
      fields: { matchFormat: { ...division.stages[0].matchFormat, pointsPerSet: pick([15, 21]) } },
    },
    { type: 'setTieOrder', stageId, teamIds: [teamId, otherTeamId] },
    { type: 'addCourt', court: { id: createId(), name: '', address: '' } },
    { type: 'closeCourt', courtId },
    { type: 'reopenCourt', courtId },
    { type: 'removeCourt', courtId },
    { type: 'editPlanning', fields: { hasDuty: true } },
    {
      type: 'editPlanning',
      fields: { restMinutes: pick([0, 20]), groupsKeepCourts: pickSwitch() },
    },
    {
      type: 'setWindows',
      windows: range(pick([1, 3])).map((offset) => ({
        date: addDaysToDate(date, offset),
        firstStart,
        lastStart: '20:00',
        courtIds: null,
      })),
    },
    { type: 'runLate', date, minutes: pick([10, 25, -15]) },
    { type: 'runLate', date, minutes: 10, from: time, courtId },
    { type: 'closeGaps' },
    { type: 'placeFixtures', placements: [{ fixtureId, slot: { courtId, time }, isPinned: true }] },
    { type: 'unpairRound', stageId, round: swiss?.lastPairedRound ?? 2 },
    tournament.isLocked
      ? { type: 'unlockSchedule' }
      : { type: 'lockSchedule', formats: tournament.divisions.map(({ format }) => format) },
  ]);
}
