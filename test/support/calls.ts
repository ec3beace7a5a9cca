import type { Club } from './club';
import type { TestDatabase } from './database';

export type Call = [method: string, path: string, body?: object];

const edit = <T extends { id: string }>(
  collection: string,
  record: T,
  changes: Partial<T>,
): Call => [
  'PUT',
  `/${collection}/${record.id}`,
  { record: { ...record, ...changes }, baseVersion: 1 },
];

/** A call that works, for every route that needs a token. Only `GET /pass` needs a pass's. */
export const CALLS = {
  'PUT /rule-sets/:id': ({ ruleSet }) => edit('rule-sets', ruleSet, { name: 'Renamed' }),
  'DELETE /rule-sets/:id': ({ ruleSet }) => ['DELETE', `/rule-sets/${ruleSet.id}`],
  'PUT /teams/:id': ({ team }) => edit('teams', team, { name: 'Renamed' }),
  'DELETE /teams/:id': ({ team }) => ['DELETE', `/teams/${team.id}`],
  'GET /matches/:id': ({ friendly }) => ['GET', `/matches/${friendly.record.id}?since=0`],
  'PUT /matches/:id': ({ friendly }) => edit('matches', friendly.record, { remarks: 'Rewritten' }),
  'DELETE /matches/:id': ({ friendly }) => ['DELETE', `/matches/${friendly.record.id}`],
  'POST /matches/:id/publish': ({ onCourt1 }) => [
    'POST',
    `/matches/${onCourt1.record.id}/publish`,
    { showNames: true },
  ],
  'DELETE /matches/:id/publish': ({ onCourt1 }) => [
    'DELETE',
    `/matches/${onCourt1.record.id}/publish`,
  ],
  'PUT /tournaments/:id': ({ tournament }) => edit('tournaments', tournament, { name: 'Renamed' }),
  'DELETE /tournaments/:id': ({ tournament }) => ['DELETE', `/tournaments/${tournament.id}`],
  'POST /tournaments/:id/publish': ({ tournament }) => [
    'POST',
    `/tournaments/${tournament.id}/publish`,
    { showNames: true },
  ],
  'DELETE /tournaments/:id/publish': ({ tournament }) => [
    'DELETE',
    `/tournaments/${tournament.id}/publish`,
  ],
  'GET /tournaments/:id/passes': ({ tournament }) => [
    'GET',
    `/tournaments/${tournament.id}/passes`,
  ],
  'PUT /tournaments/:id/passes/:target': ({ tournament }) => [
    'PUT',
    `/tournaments/${tournament.id}/passes/2`,
  ],
  'DELETE /tournaments/:id/passes/:target': ({ tournament }) => [
    'DELETE',
    `/tournaments/${tournament.id}/passes/1`,
  ],
  'POST /sync/events': ({ friendly: { table } }) => [
    'POST',
    '/sync/events',
    { matchId: table.matchId, events: table.play('AB').log.slice(-2) },
  ],
  'GET /sync/changes': () => ['GET', '/sync/changes?since=0'],
  'GET /pass': () => ['GET', '/pass'],
  'POST /auth/signout': () => ['POST', '/auth/signout'],
  'DELETE /account': () => ['DELETE', '/account'],
} satisfies Record<string, (club: Club) => Call>;

export type Route = keyof typeof CALLS;

const OWNED_TABLES =
  'sessions teams players matches events tournaments fixtures passes tombstones rule_sets'.split(
    ' ',
  );

/** Every row of an account, to show that a call changed none. */
export const rowsOf = (database: TestDatabase, { account }: Pick<Club, 'account'>) =>
  database.query(
    `${OWNED_TABLES.map((table) => `select ${table}::text as row from ${table} where owner_id = $1`).join(' union all ')} order by 1`,
    [account.id],
  );
