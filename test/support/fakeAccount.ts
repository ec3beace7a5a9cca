import { randomUUID } from 'node:crypto';
import { dequal } from 'dequal';
import { listMatchIds } from '@/core/commands/tournament';
import { checkTransition } from '@/core/tournament/commands/checkTransition';
import { contestedSeqs } from '@/core/log/conflict';
import { mergeEvents } from '@/core/log/log';
import { summarize } from '@/core/log/summary';
import { pushRequestSchema } from '@/core/schemas/sync';
import { ENTRY_SCHEMAS } from '@/lib/api/httpApi';
import { UNPUBLISHED } from '@/lib/storage/entries';
import { checked } from '@/lib/storage/json';
import { AppError } from '@/lib/errors';

export const PAGE_SIZE = 20;

export function refuse(problem) {
  throw new AppError(problem);
}

const entryOf = (row) =>
  ENTRY_SCHEMAS[row.entity].parse({ ...row, summary: summarize(row.events) });

/** What the fake server holds for one account, and the calls on it. */
export function createFakeAccount(onChange) {
  const rows = new Map();
  const storedAt = new WeakMap();
  /** Never decreases, not even in a restore. */
  let counter = 0;
  let epoch = 0;

  const living = (entity, among = [...rows.values()]) =>
    among.filter((row) => row.entity === entity && !row.deleted);

  function find(entity, id) {
    const row = rows.get(`${entity} ${id}`) ?? refuse('notFound');
    return row.deleted ? refuse('deleted') : row;
  }

  function save(row) {
    rows.set(`${row.entity} ${row.id}`, { ...row, change: ++counter });
    onChange();
    return row;
  }

  function setPublication(entity, id, change, baseVersion) {
    const row = find(entity, id);
    const { version = 0 } = row.publication;
    if (baseVersion !== undefined && baseVersion !== version) throw new AppError('staleVersion');
    const publication = { ...row.publication, ...change(row.publication), version: version + 1 };
    return save({ ...row, publication }).publication;
  }

  const calls = {
    put(entity, sent, baseVersion, discards) {
      const record = checked(sent, ENTRY_SCHEMAS[entity].shape.record);
      const row = rows.has(`${entity} ${record.id}`) ? find(entity, record.id) : undefined;
      if (dequal(row?.record, record)) return { accepted: true, entry: entryOf(row) };
      if (row && row.version > baseVersion)
        return { accepted: false, entry: entryOf(row), matches: [] };
      if (entity === 'tournament' && row?.version === baseVersion) {
        const entries = new Map(living('match').map((match) => [match.id, entryOf(match)]));
        const violation = checkTransition(
          row.record,
          record,
          (id) => entries.get(id)?.summary,
          discards ?? [],
        );
        const matches = violation?.matchIds.map((id) => entries.get(id));
        if (violation) return { accepted: false, entry: entryOf(row), matches };
      }
      const before = row ?? { publication: UNPUBLISHED, entity, id: record.id, events: [] };
      const saved = save({ ...before, record, version: baseVersion + 1 });
      return { accepted: true, entry: entryOf(saved) };
    },

    remove(entity, id) {
      const tournamentOf = (matchId) =>
        living('tournament').find(({ record }) => listMatchIds(record).includes(matchId));
      if (entity === 'match' && tournamentOf(id)) refuse('forbidden');
      const played = living('match').filter((match) => tournamentOf(match.id)?.id === id);
      for (const row of [...played, { entity, id }]) save({ ...row, deleted: true });
    },

    push(request) {
      const { matchId, events } = checked(request, pushRequestSchema);
      const row = find('match', matchId);
      const log = mergeEvents(row.events, events);
      if (log !== row.events) save({ ...row, events: log });
      for (const event of log) if (!storedAt.has(event)) storedAt.set(event, counter);
      const contested = contestedSeqs(log);
      const merged = events.some(({ seq }) => contested.has(seq)) ? log : null;
      const { change } = find('match', matchId);
      return { matchId, stored: events.map(({ id }) => id), change, merged };
    },

    changes(since, pageSize = PAGE_SIZE) {
      const changed = [...rows.values()]
        .filter(({ change }) => change > since || since > counter)
        .sort((a, b) => a.change - b.change);
      const page = changed.slice(0, pageSize);
      const more = changed.length > page.length;
      return {
        more,
        cursor: more ? page.at(-1).change : counter,
        epoch,
        ruleSets: living('ruleSet', page).map(entryOf),
        teams: living('team', page).map(entryOf),
        tournaments: living('tournament', page).map(entryOf),
        matches: living('match', page).map(entryOf),
        deleted: page.filter(({ deleted }) => deleted).map(({ entity, id }) => ({ entity, id })),
      };
    },

    download(id, since) {
      const row = find('match', id);
      const events = row.events.filter((event) => storedAt.get(event) > since);
      return { ...entryOf(row), events, cursor: row.change };
    },

    publish: (entity, id, showNames, baseVersion) =>
      setPublication(
        entity,
        id,
        ({ slug }) => ({
          published: true,
          showNames,
          slug: slug ?? randomUUID(),
        }),
        baseVersion,
      ),

    unpublish: (entity, id) => setPublication(entity, id, () => ({ published: false })),
  };

  /** Returns a function that restores the account to its current state, under a new epoch. */
  function backUp() {
    const savedRows = [...rows];
    return () => {
      rows.clear();
      for (const [key, row] of savedRows) rows.set(key, row);
      epoch = ++counter;
    };
  }

  return { calls, find, backUp };
}
