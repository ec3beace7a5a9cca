import { randomUUID } from 'node:crypto';
import { isSameTarget } from '@/core/schemas/pass';
import { createPassCoverage } from '@/core/tournament/passCoverage';
import { listPassTargets } from '@/core/tournament/passTargets';
import { findMatchFixture } from '@/core/tournament/record';
import { challengeOf } from '@/lib/account/signIn';
import { matchForPass } from '@/server/auth/access';
import { redactTournament } from '@/server/auth/passFields';
import { createFakeAccount, refuse } from './fakeAccount';

const NEVER = '2999-01-01T00:00:00.000Z';

/** The calls that a pass may make. Any other is forbidden. */
function passCalls({ calls, find }, { secret, ...scope }) {
  const tournament = () => find('tournament', scope.tournamentId).record;

  function getCoverage() {
    const { matches } = calls.changes(0, Infinity);
    const getSummary = (id) => matches.find(({ record }) => record.id === id)?.summary;
    return createPassCoverage(tournament(), getSummary);
  }
  const checkCovered = (matchId) =>
    getCoverage().coversMatch(scope, matchId) || refuse('forbidden');

  return {
    passScope: () => scope,
    put: (entity, record, version) => checkCovered(record.id) && calls.put(entity, record, version),
    push: (request) => checkCovered(request.matchId) && calls.push(request),
    download: (id, since) => checkCovered(id) && calls.download(id, since),
    changes(since) {
      const [changed, all] = [calls.changes(since, Infinity), calls.changes(0, Infinity)];
      const coverage = getCoverage();
      const teamIds = coverage.listFixtures(scope).flatMap(coverage.listPlayingTeamIds);
      return {
        ...changed,
        deleted: [],
        ruleSets: [],
        teams: all.teams.filter(({ record }) => teamIds.includes(record.id)),
        tournaments: changed.tournaments
          .filter(({ record }) => record.id === scope.tournamentId)
          .map((entry) => ({ ...entry, record: redactTournament(entry.record) })),
        matches: changed.matches
          .filter(({ record }) => findMatchFixture(tournament(), record.id))
          .map((entry) => matchForPass(scope, coverage, entry)),
      };
    },
  };
}

/** The server in memory. Devices reach it through `createFakeApi`. */
export function createFakeServer() {
  const owners = new Map();
  /** By token: a session's `{owner}`, or a pass's `{owner, pass}`. */
  const callers = new Map();
  const deletedSessions = new Set();
  const codes = new Map();
  const listeners = new Set();
  const notify = () => listeners.forEach((listener) => listener());

  function revoke(test) {
    for (const [token, caller] of callers) if (test(caller, token)) callers.delete(token);
    notify();
  }

  function signIn(login = randomUUID()) {
    const account = { id: randomUUID(), name: login, email: null };
    const owner = owners.get(login) ?? { account, ...createFakeAccount(notify) };
    const token = randomUUID();
    owners.set(login, owner);
    callers.set(token, { owner });
    return { token, expiresAt: NEVER, account: owner.account, login };
  }

  function accountCalls(owner, token) {
    const isPassOf = (tournamentId) => (caller) =>
      caller.owner === owner && caller.pass?.tournamentId === tournamentId;
    const passes = (tournamentId) =>
      owner.find('tournament', tournamentId) &&
      [...callers.values()].filter(isPassOf(tournamentId)).map(({ pass }) => pass);

    return {
      ...owner.calls,
      passes,
      remove(entity, id) {
        owner.calls.remove(entity, id);
        revoke(isPassOf(id));
      },
      makePass(tournamentId, target) {
        const isTarget = (other) => isSameTarget(other, target);
        const targets = listPassTargets(owner.find('tournament', tournamentId).record);
        if (!targets.some(isTarget)) refuse('notFound');
        const existing = passes(tournamentId).find(isTarget);
        const pass = existing ?? {
          ...target,
          tournamentId,
          expiresAt: NEVER,
          secret: randomUUID(),
        };
        callers.set(pass.secret, { owner, pass });
        return pass;
      },
      revokePass: (id, target) =>
        revoke((caller) => isPassOf(id)(caller) && isSameTarget(caller.pass, target)),
      signOut: () => revoke((_, other) => other === token),
      deleteAccount() {
        owners.delete(owner.account.name);
        for (const [other, caller] of callers) {
          if (caller.owner === owner && !caller.pass) deletedSessions.add(other);
        }
        revoke((caller) => caller.owner === owner);
      },
    };
  }

  return {
    signIn,
    listeners,
    knows: (token) => callers.has(token),
    backUp: (login) => owners.get(login).backUp(),

    /** A browser in which this user logs in at the provider. */
    browserOf: (login) => ({
      redirect: () => 'rallybook://sign-in',
      async open(url) {
        const { challenge, state } = Object.fromEntries(new URL(url).searchParams);
        const code = randomUUID();
        codes.set(code, { challenge, login });
        return { state, code };
      },
    }),

    openSession({ code, verifier }) {
      const given = codes.get(code);
      codes.delete(code);
      return given?.challenge === challengeOf(verifier)
        ? signIn(given.login)
        : refuse('unauthorized');
    },

    answer(token, call, ...values) {
      if (deletedSessions.has(token)) refuse('accountDeleted');
      const { owner, pass } = callers.get(token) ?? refuse('unauthorized');
      const calls = pass ? passCalls(owner, pass) : accountCalls(owner, token);
      return (calls[call] ?? refuse('forbidden'))(...values);
    },
  };
}
