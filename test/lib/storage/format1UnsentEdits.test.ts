import { expect, test } from 'vitest';
import { migratedTournamentSchema } from '@/core/commands/tournament';
import { openDevice } from '@/test/support/device';
import { createFakeApi } from '@/test/support/fakeApi';
import { createFakeStorage } from '@/test/support/fakeStorage';
import { elapse, fakeWorld } from '@/test/support/fakeWorld';
import stored from './format1UnsentEdits.json';

// The first release wrote the sample; never edit it. Unsent in it are a point, a remark, and the
// renaming of the tournament "Harbour Open" to "Spring Cup".

const readStored = (keyPart) =>
  JSON.parse(Object.entries(stored).find(([key]) => key.includes(keyPart))[1]).data;

/** A server with the sample's last synced records, and the sample's storage with a session on it. */
function createScenario() {
  const world = fakeWorld();
  const tournament = migratedTournamentSchema.parse(readStored('/tournament.base/'));
  const match = readStored('/match.base/');
  world.ask('put', 'tournament', tournament, 0);
  world.ask('put', 'match', match, 0);
  const session = { ...JSON.parse(stored.session), token: world.server.signIn('ana').token };
  const values = new Map(Object.entries({ ...stored, session: JSON.stringify(session) }));

  async function launchAndSync() {
    const phone = await openDevice({ values, api: createFakeApi(world.server) });
    await elapse();
    const { tournaments, matches } = world.ask('changes', 0);
    return { phone, names: tournaments.map(({ record }) => record.name), matchEntry: matches[0] };
  }
  return { world, values, tournament, match, launchAndSync };
}

test('an unsent edit of a tournament is uploaded', async () => {
  expect((await createScenario().launchAndSync()).names).toEqual(['Spring Cup']);
});

test('an unsent edit of a tournament is kept as a copy if the server has moved on', async () => {
  const { world, tournament, launchAndSync } = createScenario();
  const updatedAt = '2030-01-01T00:00:00.000Z';
  world.ask('put', 'tournament', { ...tournament, name: 'Autumn Cup', updatedAt }, 1);
  const { phone, names } = await launchAndSync();
  expect(names).toEqual(['Autumn Cup', 'Spring Cup (2)']);
  expect(phone.tournaments.state.getState().all.get(tournament.id).dropped).toHaveLength(1);
});

test("an unsent edit of a match keeps another device's edit", async () => {
  const { world, match, launchAndSync } = createScenario();
  world.ask('put', 'match', { ...match, referee: 'Ada' }, 1);
  const { matchEntry } = await launchAndSync();
  expect(matchEntry.record).toMatchObject({ referee: 'Ada', remarks: 'Wet floor' });
});

test('the keys that only format 1 used are removed', async () => {
  const { values, launchAndSync } = createScenario();
  await launchAndSync();
  expect([...values.keys()].filter((key) => /\.base\/|receipts/.test(key))).toEqual([]);
});

test('a kill at any write of the migration loses no unsent edit or point', async () => {
  for (let writeCount = 0, hasSurvived = false; !hasSurvived; writeCount++) {
    const { values, match, launchAndSync } = createScenario();
    const storage = Object.assign(createFakeStorage(values), { writesLeft: writeCount });
    await openDevice({ values, storage });
    hasSurvived = storage.writesLeft >= 0;

    const { phone, names, matchEntry } = await launchAndSync();
    expect([names, matchEntry.record.remarks]).toEqual([['Spring Cup'], 'Wet floor']);
    expect([await phone.score(match.id), phone.status().hasUnsent]).toEqual(['3–2', false]);
  }
});
