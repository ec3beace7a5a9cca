import { randomUUID } from 'node:crypto';
import type { MatchLog } from '@/core/schemas/event';
import type { MatchRecord } from '@/core/schemas/match';
import type { RuleSet } from '@/core/schemas/ruleSet';
import type { Team } from '@/core/schemas/team';
import { accepted, type Api } from './api';
import { setupFor } from './table';

export const blankMatchRecord = (fields: Partial<MatchRecord> = {}): MatchRecord => ({
  id: randomUUID(),
  tournamentId: null,
  fixtureId: null,
  court: '',
  referee: '',
  remarks: '',
  scheduledAt: null,
  updatedAt: new Date().toISOString(),
  ...fields,
});

export const createBackupText = (logs: MatchLog[], teams: Team[] = []) =>
  JSON.stringify({
    app: 'rallybook',
    format: 1,
    teams,
    matches: logs.map((events) => ({
      record: blankMatchRecord({ id: events[0]?.matchId }),
      events,
    })),
  });

export const createRuleSet = (name = 'Club night'): RuleSet => ({
  id: randomUUID(),
  name,
  format: setupFor().format,
  updatedAt: new Date().toISOString(),
});

export const putRecord = (
  api: Api,
  collection: 'rule-sets' | 'teams' | 'matches' | 'tournaments',
  record: { id: string },
  baseVersion = 0,
  discards?: string[],
) => api('PUT', `/${collection}/${record.id}`, { record, baseVersion, discards });

export const pushEvents = (api: Api, events: MatchLog) =>
  api('POST', '/sync/events', { matchId: events[0]?.matchId, events });

/** Stores a new match and its log, as a device would. */
export async function uploadMatch(api: Api, log: MatchLog, fields: Partial<MatchRecord> = {}) {
  const record = blankMatchRecord({ id: log[0]?.matchId, ...fields });
  await accepted(putRecord(api, 'matches', record));
  await accepted(pushEvents(api, log));
  return record;
}
