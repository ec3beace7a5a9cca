import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { Tournament } from '@/core/schemas/tournament';
import {
  addEntries,
  listRemoveDivisionEdits,
  listTransferEdits,
} from '@/core/tournament/draft/divisions';
import {
  addDraftDivision,
  createBadge,
  createDraft,
  editDraft,
  unwrap,
} from '@/test/support/tournaments';

const describeDivisions = ({ divisions }: Tournament) =>
  divisions.map(({ name, teams }) => `${name}: ${teams.map((team) => team.name).join(' ')}`);

/** Each of `rows` is a team's name, optionally followed by a space and its division. */
function importRows(draft: Tournament, ...rows: string[]) {
  const entries = rows
    .map((row) => row.split(' '))
    .map(([name, divisionName]) => ({ team: createBadge(name), divisionName }));
  const options = { divisionId: draft.divisions[0].id, fallbackName: 'First', newId: randomUUID };
  return unwrap(addEntries(draft, entries, options));
}

describe('an entry list', () => {
  const empty = createDraft('roundRobin', 0);

  it('without divisions fills the selected division', () => {
    expect(describeDivisions(importRows(empty, 'A', 'B'))).toEqual([': A B']);
  });

  it('creates its divisions, starting with the empty one', () => {
    expect(describeDivisions(importRows(empty, 'A Men', 'B Women', 'C Men'))).toEqual([
      'Men: A C',
      'Women: B',
    ]);
  });

  it('fills an existing division whatever the case of its name', () => {
    const draft = importRows(importRows(empty, 'A Men', 'B Women'), 'C WOMEN');
    expect(describeDivisions(draft)).toEqual(['Men: A', 'Women: B C']);
  });

  it('keeps teams that were entered before in a division of their own', () => {
    expect(describeDivisions(importRows(createDraft('roundRobin', 2), 'A Women'))).toEqual([
      'First: T1 T2',
      'Women: A',
    ]);
  });
});

describe('with two divisions', () => {
  const draft = addDraftDivision(createDraft('roundRobin', 2), 'W', {
    format: 'roundRobin',
    teamCount: 2,
  });
  const [first, second] = draft.divisions;

  it('a transferred team keeps its availability', () => {
    const team = { ...first.teams[0], unavailable: [{ date: null, from: null, until: '10:00' }] };
    expect(
      editDraft(draft, ...listTransferEdits(team, second.id)).divisions[1].teams.at(-1),
    ).toEqual(team);
  });

  it('the one that remains after a removal uses every court', () => {
    const restricted = editDraft(draft, {
      type: 'editDivision',
      divisionId: second.id,
      fields: { courtIds: [draft.courts[0].id] },
    });
    expect(
      editDraft(restricted, ...listRemoveDivisionEdits(restricted, first.id)).divisions,
    ).toMatchObject([{ id: second.id, courtIds: null }]);
  });
});
