import { expect, onTestFinished, test, vi } from 'vitest';
import { tournamentModel } from '@/core/commands/tournament';
import { TOURNAMENT_FORMATS } from '@/core/schemas/tournament';
import { range } from '@/core/tournament/lists';
import { createSeededRandom } from '@/core/tournament/random';
import { hasBegun } from '@/core/tournament/view/queries';
import { listUnattachedMatches } from '@/core/tournament/view/unattachedMatches';
import { createRandomEdit } from '@/test/support/anyEdit';
import { elapse, fakeWorld } from '@/test/support/fakeWorld';
import { expectInvariants } from '@/test/support/invariants';
import { asOrganizer } from '@/test/support/organizerDevice';
import { NOW, organize } from '@/test/support/tournaments';

const HOUR_MS = 3_600_000;
const STEP_COUNT = 60;
const RUN_COUNT = Number(process.env.SIMULATIONS ?? 2);
const FIRST_SEED = Number(process.env.SEED ?? 1);
const MISHAPS = ['lost', 'replyLost', 'repeated', ...Array(7)];

/** Checks the invariants of every command that a device applies, replays included. Returns the failures so far. */
function watchCommands() {
  const failures = [];
  const { applyCommand } = tournamentModel;
  const spy = vi
    .spyOn(tournamentModel, 'applyCommand')
    .mockImplementation((stored, command, getSummary) => {
      const result = applyCommand(stored, command, getSummary);
      try {
        if (result.ok) expectInvariants(stored, result.value, getSummary);
      } catch (error) {
        failures.push(`${command.type}: ${error.message}`);
      }
      return result;
    });
  onTestFinished(() => spy.mockRestore());
  return { failures, spy };
}

async function simulateDay(format, seed) {
  const random = createSeededRandom(seed * 7919 + TOURNAMENT_FORMATS.indexOf(format));
  const pick = (items) => items[Math.floor(random() * items.length)];
  const world = fakeWorld();
  vi.setSystemTime(NOW);
  const { failures, spy } = watchCommands();
  const { tournament } = organize(format, pick([6, 7, 8, 9]), { dayCount: 3 });
  world.ask('put', 'tournament', tournament, 0);

  const organizers = [];
  for (const offset of [-HOUR_MS, 0, HOUR_MS]) {
    const device = await world.device('ana', { now: () => Date.now() + offset });
    Object.assign(device.api, { slow: () => random() ** 3 * 3000, mishap: () => pick(MISHAPS) });
    organizers.push(asOrganizer(device, tournament.id));
  }

  const [playedIds, confirmedDiscards] = [new Set(), new Set()];
  async function editTournament(organizer) {
    const preview = organizer.preview(
      createRandomEdit(organizer.getRecord(), organizer.getView(), random),
    );
    if (!preview.ok || (preview.value.changes.discarded.length > 0 && random() < 0.7)) return;
    for (const { matchId } of preview.value.changes.discarded) confirmedDiscards.add(matchId);
    await organizer.dispatch(...preview.value.edits);
  }
  async function playMatch(organizer) {
    const fixture = pick(
      organizer
        .getView()
        .fixtures.filter(({ state }) => state === 'ready')
        .slice(0, 3),
    );
    if (!fixture) return;
    const isLive = fixture.kind === 'match' && random() < 0.2;
    const result = await (isLive
      ? organizer.startScoring(fixture)
      : organizer.typeResult(fixture, random() < 0.5));
    if (result.ok) playedIds.add(fixture.matchId);
  }
  const actions = [
    [8, editTournament],
    [7, playMatch],
    [4, ({ device }) => device.setOnline(random() < 0.6)],
    [1, ({ device }) => device.restart()],
  ].flatMap(([weight, action]) => Array(weight).fill(action));

  for (let step = 0; step < STEP_COUNT; step++) {
    // An action can wait for the network, so the clock runs beside it.
    let isDone = false;
    const action = Promise.resolve(pick(actions)(pick(organizers))).finally(() => (isDone = true));
    do await elapse(1 + random() * 2000);
    while (!isDone);
    await action;
  }
  for (const { device } of organizers) {
    Object.assign(device.api, { mishap: undefined, slow: undefined });
    device.setOnline(true);
  }
  await elapse(130_000);

  const { tournaments, matches } = world.ask('changes', 0, Infinity);
  const [{ record }] = tournaments;
  const view = organizers[0].getView();
  for (const organizer of organizers) {
    expect(organizer.device.status()).toMatchObject({ phase: 'synced', rejected: [] });
    expect(organizer.getRecord()).toEqual(record);
    expect(organizer.getView()).toEqual(view);
    expect(organizer.listDropped().filter(({ violation }) => violation === 'unexpected')).toEqual(
      [],
    );
    organizer.device.close();
  }

  const summaries = new Map(matches.map((match) => [match.record.id, match.summary]));
  const shown = [
    ...view.fixtures.filter(hasBegun),
    ...listUnattachedMatches(record, view, summaries),
  ];
  const accountedIds = new Set([...shown.map(({ matchId }) => matchId), ...confirmedDiscards]);
  expect([...playedIds].filter((id) => !accountedIds.has(id))).toEqual([]);
  expect(spy).toHaveBeenCalled();
  expect(failures).toEqual([]);
}

const cases = TOURNAMENT_FORMATS.flatMap((format) =>
  range(RUN_COUNT).map((run) => [format, FIRST_SEED + run]),
);

test.each(cases)(
  'three organizers of a %s converge on a bad network, and lose no match (seed %i)',
  simulateDay,
);
