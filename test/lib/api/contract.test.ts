import { randomUUID } from 'node:crypto';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { summarize } from '@/core/log/summary';
import { done, newTeam, openDevice, realApi } from '@/test/support/device';
import { createFakeApi } from '@/test/support/fakeApi';
import { createFakeServer } from '@/test/support/fakeServer';
import { firstMatchOn } from '@/test/support/fakeWorld';
import { startTestServer } from '@/test/support/server';
import { setupFor, Table } from '@/test/support/table';
import { organize } from '@/test/support/tournaments';
import { blankMatchRecord, createRuleSet } from '@/test/support/uploads';

const SERVERS = {
  'the fake': async () => {
    const server = createFakeServer();
    return { ...server, api: createFakeApi(server) };
  },
  'the real server': async () => {
    const server = await startTestServer();
    return { ...server, api: realApi(server.url) };
  },
};

const problemOf = (call) =>
  call.then(
    () => 'none',
    ({ code }) => code,
  );

describe.each(Object.keys(SERVERS))('%s', (name) => {
  let server, session, ana;

  beforeAll(async () => {
    server = await SERVERS[name]();
  });
  afterAll(() => server.close?.());
  beforeEach(async () => {
    session = await server.signIn();
    ana = server.api.as(session.token);
  });

  async function begin(caller = ana, fields = {}) {
    const record = blankMatchRecord(fields);
    await caller.put('match', record, 0);
    const table = new Table([], randomUUID(), record.id).press({
      type: 'matchStart',
      payload: setupFor(),
    });
    await caller.push({ matchId: record.id, events: table.log });
    return table;
  }

  async function organizeAhead() {
    const { tournament } = organize('singleElim', 4, { startDate: '2099-06-06' });
    await ana.put('tournament', tournament, 0);
    return tournament;
  }

  async function listen(caller) {
    const heard = [];
    const socket = caller.connect({ onMessage: (message) => heard.push(message), onDown() {} });
    onTestFinished(() => socket.close());
    const hears = (message) =>
      vi.waitFor(() => expect(heard).toContainEqual(expect.objectContaining(message)), 20_000);
    await hears({ type: 'ready' });
    return { ...socket, hears };
  }

  test('names its provider, and refuses a code that it never gave', async () => {
    expect(await server.api.provider()).toEqual({ label: 'Test login' });
    const request = { code: 'guess', verifier: 'v'.repeat(43) };
    expect(await problemOf(server.api.openSession(request))).toBe('unauthorized');
  });

  test.each([
    ['ruleSet', createRuleSet, { name: 'Juniors' }, { name: 'Seniors' }],
    ['team', newTeam, { name: 'Northside' }, { name: 'Eastside' }],
    ['match', blankMatchRecord, { court: '1' }, { court: '2' }],
    ['tournament', () => organize('groups', 8).tournament, { name: 'Cup' }, { name: 'Open' }],
  ])('versions a %s, and buries it', async (entity, make, edit, rival) => {
    const record = make();
    const first = await ana.put(entity, record, 0);
    expect([first.accepted, first.entry.version, first.entry.record]).toEqual([true, 1, record]);
    expect(await ana.put(entity, record, 0)).toEqual(first);

    const { entry } = await ana.put(entity, { ...record, ...edit }, 1);
    expect(entry).toMatchObject({ version: 2, record: edit });
    expect(await ana.put(entity, { ...record, ...rival }, 1)).toEqual({
      accepted: false,
      entry,
      matches: [],
    });
    expect(await problemOf(ana.put(entity, { ...record, updatedAt: 'now' }, 2))).toBe('invalid');

    await ana.remove(entity, record.id);
    await ana.remove(entity, record.id);
    expect(await problemOf(ana.put(entity, record, 2))).toBe('deleted');
    expect((await ana.changes(0)).deleted).toEqual([{ entity, id: record.id }]);
  });

  test('continues from a base version above its own', async () => {
    const team = newTeam();
    await ana.put('team', team, 0);
    const { entry } = await ana.put('team', { ...team, name: 'Renamed' }, 5);
    expect(entry).toMatchObject({ version: 6, record: { name: 'Renamed' } });
  });

  test('accepts the loss of a begun match only if the PUT lists it', async () => {
    const tournament = await organizeAhead();
    const { matchId } = await begin(ana, firstMatchOn(tournament, 1));
    const redrawn = { ...organize('singleElim', 4).tournament, id: tournament.id };
    expect(await ana.put('tournament', redrawn, 1)).toMatchObject({
      accepted: false,
      entry: { record: tournament, version: 1 },
      matches: [{ record: { id: matchId }, summary: { status: 'live' } }],
    });
    expect((await ana.put('tournament', redrawn, 1, [matchId])).accepted).toBe(true);
  });

  test('refuses a record whose deletion overtook it', async () => {
    const team = newTeam();
    await ana.remove('team', team.id);
    expect(await problemOf(ana.put('team', team, 0))).toBe('deleted');
  });

  test('stores events once, and gives those after a cursor', async () => {
    const begun = await begin();
    const { log, matchId } = begun.play('AAB');
    const { cursor } = await ana.download(matchId, 0);
    const reply = {
      matchId,
      stored: log.map(({ id }) => id),
      change: expect.any(Number),
      merged: null,
    };
    expect(await ana.push({ matchId, events: log })).toEqual(reply);
    expect(await ana.push({ matchId, events: log })).toEqual(reply);
    expect(await ana.download(matchId, 0)).toMatchObject({ events: log, version: 1 });
    expect((await ana.download(matchId, cursor)).events).toEqual(log.slice(1));
    expect((await ana.changes(0)).matches[0].summary).toEqual(summarize(log));
  });

  test('stores both events of a contested seq, and answers with the merged log', async () => {
    const table = await begin();
    const { matchId } = table;
    await ana.push({ matchId, events: table.play('A').log });
    const { merged } = await ana.push({ matchId, events: new Table(table.log).play('B').log });
    expect(merged.map(({ seq }) => seq)).toEqual([1, 2, 2]);
  });

  test('takes events of any type, but only well-formed ones of a match that it has', async () => {
    const { log, matchId } = await begin();
    const push = (fields) => {
      const event = { ...log[0], id: randomUUID(), seq: 2, ...fields };
      return problemOf(ana.push({ matchId: event.matchId, events: [event] }));
    };
    expect(await push({ type: 'videoChallenge' })).toBe('none');
    expect(await push({ seq: 0 })).toBe('invalid');
    expect(await push({ matchId: randomUUID() })).toBe('notFound');
    await ana.remove('match', matchId);
    expect(await push({})).toBe('deleted');
    expect(await problemOf(ana.download(matchId, 0))).toBe('deleted');
  });

  test('gives each change once over its pages, and all again to a cursor from its future', async () => {
    for (let count = 0; count < 21; count++) await organizeAhead();
    const pages = [await ana.changes(0)];
    while (pages.at(-1).more) pages.push(await ana.changes(pages.at(-1).cursor));
    const { cursor } = pages.at(-1);
    expect(pages.length).toBeGreaterThan(1);
    expect(pages.flatMap(({ tournaments }) => tournaments)).toHaveLength(21);
    expect(await ana.changes(cursor)).toMatchObject({ cursor, more: false, tournaments: [] });
    expect(await ana.changes(cursor + 1)).toMatchObject({ cursor: pages[0].cursor, more: true });
  });

  test("deletes a fixture's match only with its tournament", async () => {
    const tournament = await organizeAhead();
    const { matchId } = await begin(ana, firstMatchOn(tournament, 1));
    expect(await problemOf(ana.remove('match', matchId))).toBe('forbidden');
    await ana.remove('tournament', tournament.id);
    expect((await ana.changes(0)).deleted).toContainEqual({ entity: 'match', id: matchId });
  });

  test('keeps accounts apart', async () => {
    const { matchId } = await begin();
    const ben = server.api.as((await server.signIn()).token);
    expect(await problemOf(ben.download(matchId, 0))).toBe('notFound');
    await ben.remove('match', matchId);
    expect((await ana.download(matchId, 0)).events).toHaveLength(1);
  });

  test('keeps a slug through unpublishing', async () => {
    const { matchId } = await begin();
    const { slug } = await ana.publish('match', matchId, false);
    expect(await ana.unpublish('match', matchId)).toMatchObject({ published: false, slug });
    const publication = await ana.publish('match', matchId, true);
    expect(publication).toEqual({ published: true, slug, showNames: true, version: 3 });
    expect((await ana.changes(0)).matches).toMatchObject([{ publication, version: 1 }]);
    expect(await problemOf(ana.publish('tournament', randomUUID(), false))).toBe('notFound');
  });

  test('rejects a publish request that a later unpublish request overtook', async () => {
    const { matchId } = await begin();
    const { version } = await ana.publish('match', matchId, false, 0);
    const publication = await ana.unpublish('match', matchId);
    expect(await problemOf(ana.publish('match', matchId, true, version))).toBe('staleVersion');
    expect((await ana.changes(0)).matches).toMatchObject([{ publication }]);
  });

  test('lets a pass score its own court until it is revoked', async () => {
    const tournament = await organizeAhead();
    for (const { id, name } of tournament.divisions[0].teams)
      await ana.put('team', { ...newTeam(name), id }, 0);
    const elsewhere = await begin(ana, { ...firstMatchOn(tournament, 2), referee: 'Ana' });
    const { secret, ...scope } = await ana.makePass(tournament.id, { kind: 'court', court: 1 });
    expect(await ana.passes(tournament.id)).toEqual([
      await ana.makePass(tournament.id, { kind: 'court', court: 1 }),
    ]);
    expect(await problemOf(ana.makePass(tournament.id, { kind: 'court', court: 9 }))).toBe(
      'notFound',
    );

    const pass = server.api.as(secret);
    expect(await pass.passScope()).toEqual(scope);
    expect(await pass.changes(0)).toMatchObject({
      tournaments: [{ record: tournament }],
      matches: [{ version: 0, record: { referee: '' }, summary: { status: 'live' } }],
      teams: { length: 2 },
    });
    await begin(pass, firstMatchOn(tournament, 1));
    expect(await problemOf(pass.download(elsewhere.matchId, 0))).toBe('forbidden');
    expect(await problemOf(pass.put('team', newTeam(), 0))).toBe('forbidden');
    expect(await problemOf(pass.publish('tournament', tournament.id, true))).toBe('forbidden');

    await ana.revokePass(tournament.id, { kind: 'court', court: 1 });
    expect(await problemOf(pass.changes(0))).toBe('unauthorized');
  });

  test('acknowledges an event on the socket, and tells the other devices', async () => {
    const { log, matchId } = (await begin()).play('A');
    const [sender, other] = [await listen(ana), await listen(ana)];
    sender.send(log[1]);
    await sender.hears({
      type: 'stored',
      reply: { matchId, stored: [log[1].id], change: expect.any(Number), merged: null },
    });
    await other.hears({ type: 'changed' });
    sender.send({ ...log[1], matchId: randomUUID() });
    await sender.hears({ type: 'refused', eventId: log[1].id });
  });

  test.each([
    ['signOut', 'unauthorized'],
    ['deleteAccount', 'accountDeleted'],
  ])('after %s answers %s', async (call, code) => {
    await ana.put('team', newTeam(), 0);
    const socket = await listen(ana);
    await ana[call]();
    await socket.hears({ type: 'refused', eventId: null });
    expect(await problemOf(ana.changes(0))).toBe(code);
    const again = server.api.as((await server.signIn(session.login)).token);
    expect((await again.changes(0)).teams).toHaveLength(call === 'signOut' ? 1 : 0);
  });

  test('brings two whole devices to the same match', async () => {
    const devices = [0, 1].map(() => openDevice({ api: server.api, session }));
    const [phone, tablet] = await Promise.all(devices);
    onTestFinished(() => [phone, tablet].forEach((device) => device.close()));
    const id = await phone.startMatch();
    const bothShow = (sets) =>
      vi.waitFor(() => {
        expect([phone, tablet].map((device) => device.match(id)?.summary?.sets)).toEqual([
          sets,
          sets,
        ]);
        expect([phone, tablet].map((device) => device.match(id).behind)).toEqual([false, false]);
      }, 20_000);

    await phone.play(id, 'AA');
    await bothShow([[2, 0]]);
    for (const device of [phone, tablet]) device.setOnline(false);
    await phone.play(id, 'A');
    await tablet.play(id, 'BB');
    await done(tablet.matches.edit(id, { remarks: 'Wet floor' }));
    for (const device of [phone, tablet]) device.setOnline(true);
    await vi.waitFor(async () => {
      for (const device of [phone, tablet]) expect(await device.log(id)).toHaveLength(6);
    }, 20_000);
    expect(await phone.log(id)).toEqual(await tablet.log(id));
  });
});
