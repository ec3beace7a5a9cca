import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { MAX_BACKUP_SIZE } from '@/lib/backup/backup';
import { done, newTeam, openDevice } from '@/test/support/device';
import { elapse, fakeWorld } from '@/test/support/fakeWorld';
import { createRuleSet } from '@/test/support/uploads';

const NONE = { ruleSets: 0, teams: 0, matches: 0 };

let old, fresh, team, id, text;

beforeEach(async () => {
  [old, fresh, team] = [await openDevice(), await openDevice(), newTeam('Łódź "Зенит"')];
  await old.teams.save(team);
  id = await old.startMatch({ referee: 'Işık' });
  await old.play(id, 'AAB');
  text = await done(old.backups.save());
});

test('a backup brings every team and match to another device, once', async () => {
  expect(await done(fresh.backups.restore(text))).toMatchObject({
    added: { teams: 1, matches: 1 },
  });
  expect(await done(fresh.backups.restore(text))).toEqual({
    added: NONE,
    updated: NONE,
    conflicts: [],
  });
  await fresh.restart();
  expect(JSON.parse(await done(fresh.backups.save()))).toEqual(JSON.parse(text));
});

test('a file that an editor has saved again still restores', async () => {
  const saved = `\uFEFF${JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')}\r\n`;
  expect(await done(fresh.backups.restore(saved))).toMatchObject({
    added: { teams: 1, matches: 1 },
  });
});

test('restoring adds what is newer and overwrites nothing that is', async () => {
  await fresh.backups.restore(text);
  await fresh.play(id, 'B');
  await fresh.teams.save({ ...team, name: 'Renamed' });
  await old.matches.edit(id, { remarks: 'Wet floor' });

  await done(fresh.backups.restore(await done(old.backups.save())));
  expect([fresh.team(team.id).name, await fresh.score(id)]).toEqual(['Renamed', '2–2']);
  expect(fresh.match(id).record.remarks).toBe('Wet floor');
});

test('a backup holds the saved rule sets', async () => {
  await done(old.ruleSets.save(createRuleSet()));
  const report = await done(fresh.backups.restore(await done(old.backups.save())));
  expect([report.added.ruleSets, fresh.ruleSets.state.getState().own.size]).toEqual([1, 1]);
});

test('a backup of format 1 restores', async () => {
  const format1 = JSON.stringify({ ...JSON.parse(text), format: 1, ruleSets: undefined });
  await done(fresh.backups.restore(format1));
  expect([fresh.team(team.id).name, await fresh.score(id)]).toEqual([team.name, '2–1']);
});

describe('restoring a backup in which the same records were saved later', () => {
  let laterText, report;
  const listNames = () => fresh.team(team.id).players.map(({ name }) => name);

  function addPlayer(device, name, number, fields) {
    const player = { ...newTeam('', [name]).players[0], number };
    return done(device.teams.save({ ...team, ...fields, players: [...team.players, player] }));
  }

  beforeEach(async () => {
    await fresh.backups.restore(text);
    await addPlayer(fresh, 'Carla', 7);
    await fresh.matches.edit(id, { remarks: 'Wet floor' });
    await addPlayer(old, 'Dana', 8, { name: 'Renamed' });
    await old.matches.edit(id, { remarks: 'Late start', court: 'Centre' });
    laterText = await done(old.backups.save());
    report = await done(fresh.backups.restore(laterText));
  });

  test('keeps the players of both', () => {
    expect(listNames()).toEqual(['Ana', 'Bea', 'Carla', 'Dana']);
  });

  test('keeps the remarks of both, and fills empty fields', () => {
    expect(fresh.match(id).record).toMatchObject({
      remarks: 'Wet floor\nLate start',
      court: 'Centre',
    });
  });

  test('reports the updates, and the record whose name it kept', () => {
    const updated = { ...NONE, teams: 1, matches: 1 };
    expect(report).toEqual({ added: NONE, updated, conflicts: [team.name] });
  });

  test('changes nothing the second time', async () => {
    expect((await done(fresh.backups.restore(laterText))).updated).toEqual(NONE);
  });

  test("takes the backup's name on request, and still loses no player", async () => {
    await done(fresh.backups.restore(laterText, { overwrite: true }));
    expect([fresh.team(team.id).name, listNames().length]).toEqual(['Renamed', 4]);
  });
});

test.each([
  ['an empty file', 'notABackup', () => ''],
  ['a picture', 'notABackup', () => '\u0089PNG\r\n'],
  ["another app's JSON", 'notABackup', () => '{"teams":[],"matches":[]}'],
  ['half a backup', 'damaged', () => text.slice(0, text.length / 2)],
  ['a backup with a broken event', 'damaged', () => text.replace('"seq":3', '"seq":"3"')],
  [
    'an event of another match',
    'damaged',
    () => text.replace(`"matchId":"${id}"`, `"matchId":"${team.id}"`),
  ],
  ["a later release's backup", 'newerFormat', () => text.replace('"format":2', '"format":3')],
  ['a huge file', 'tooLarge', () => text.padEnd(MAX_BACKUP_SIZE + 1)],
])('%s is refused as %s, and nothing is stored', async (_, problem, make) => {
  expect(await fresh.backups.restore(make())).toEqual({ ok: false, error: problem });
  expect([...fresh.storage.values.keys()]).toEqual(['device/id']);
});

test('a backup with any one value replaced is refused whole, or restored readably', () =>
  fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(250)), fc.jsonValue(), async (position, replacement) => {
      const mangled = JSON.stringify(JSON.parse(text), (_, value) =>
        position-- === 0 ? replacement : value,
      );
      const phone = await openDevice();
      const { ok, error } = await phone.backups.restore(mangled);
      await phone.restart();
      expect(['notSaved', 'unexpected']).not.toContain(error);
      expect(phone.storage.values.size).toBe(ok ? 4 : 1);
      expect(phone.device.state.getState().unreadableCount).toBe(0);
    }),
  ));

test("an old backup does not hide an account's newer result", async () => {
  const world = fakeWorld();
  const phone = await world.device();
  await done(phone.backups.restore(text));
  await done(phone.matches.press(id, { type: 'result', payload: { kind: 'abandoned' } }));
  await elapse();
  const tablet = await world.device();
  await done(tablet.backups.restore(text));
  await elapse();
  expect(tablet.match(id).summary.status).toBe('abandoned');
  expect(await tablet.log(id)).toEqual(await phone.log(id));
});

test.each([true, false])('what an account deleted can be restored (online: %s)', async (online) => {
  const phone = await fakeWorld().device();
  await done(phone.backups.restore(text));
  await elapse();
  phone.setOnline(online);
  await done(phone.matches.remove(id));
  await done(phone.teams.remove(team.id));
  await elapse();
  expect(await done(phone.backups.restore(text))).toMatchObject({
    added: { teams: 1, matches: 1 },
  });
  await elapse();
  await phone.play(phone.matchIds()[0], 'B');
  await phone.restart({ online: true });
  await elapse();
  expect(await Promise.all(phone.matchIds().map(phone.score))).toEqual(['2–2']);
  expect([phone.teams.state.getState().own.size, phone.status().phase]).toEqual([1, 'synced']);
});
