/** Puts records in the device's storage before `launch`. */
import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { setItemAsync } from 'expo-secure-store';
import type { MatchRecord } from '@/core/schemas/match';
import type { PassTarget } from '@/core/schemas/pass';
import type { Team } from '@/core/schemas/team';
import type { Tournament } from '@/core/schemas/tournament';
import { done, openDevice } from '@/test/support/device';
import type { Table } from '@/test/support/table';
import type { TournamentDriver } from '@/test/support/tournaments';
import { blankMatchRecord, createBackupText } from '@/test/support/uploads';

const EXPIRES_AT = '2099-01-01T00:00:00.000Z';

export const storeValue = (key: string, data: unknown) =>
  AsyncStorage.setItem(key, JSON.stringify({ format: 2, data }));

const SESSION = {
  account: { id: randomUUID(), name: 'Olga', email: null },
  token: 'token',
  expiresAt: EXPIRES_AT,
};

export const storeSession = (session = SESSION) => setItemAsync('session', JSON.stringify(session));

export async function storeTeam(team: Team) {
  await storeValue(`guest/team/${team.id}`, { base: team, version: 1 });
  return team.id;
}

export async function storeTournament(tournament: Tournament, owner = 'guest') {
  await storeValue(`${owner}/tournament/${tournament.id}`, { base: tournament, version: 1 });
  return tournament.id;
}

/** Stores the match of `table` as one that this device has scored. */
export async function storeMatch({ log, deviceId, matchId }: Table) {
  const { backups, storage, close } = await openDevice({ newId: () => deviceId });
  await done(backups.restore(createBackupText([log])));
  close();
  await AsyncStorage.multiSet([...storage.values]);
  return matchId;
}

/** Stores what a device holds once it has joined `tournament` with a pass for `target`. */
export async function storePass(tournament: Tournament, target: PassTarget) {
  const pass = { ...target, tournamentId: tournament.id, expiresAt: EXPIRES_AT, secret: 'secret' };
  await setItemAsync('pass', JSON.stringify([pass]));
  await storeTournament(tournament, `pass.${tournament.id}`);
}

/** Stores the result of match `number` in `driver`, as if another device had entered it. */
export function storeResult(
  driver: TournamentDriver,
  number: number,
  { owner = 'guest', ...fields }: Partial<MatchRecord> & { owner?: string } = {},
) {
  const { id: fixtureId, matchId } = driver.match(number);
  const tournamentId = driver.tournament.id;
  const base = blankMatchRecord({ id: matchId, tournamentId, fixtureId, ...fields });
  const summary = driver.context.getSummary(matchId);
  return storeValue(`${owner}/match/${base.id}`, { base, version: 1, summary });
}
