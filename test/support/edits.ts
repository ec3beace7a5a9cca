import {
  createChange,
  createInsertion,
  createRemoval,
  createReversal,
} from '@/core/match/corrections/edits';
import { previewAction } from '@/core/match/previewAction';
import type { HistoryEntry } from '@/core/match/replay';
import type { Side } from '@/core/match/sides';
import { getLastStartedSet } from '@/core/match/state';
import type { Edit, EditableAction } from '@/core/schemas/correction';
import type { Table } from './table';

// `index` is a position in the history. A negative one counts from its end.

function getEntry({ match }: Table, index: number): HistoryEntry {
  const entry = match.history.at(index);
  if (!entry) throw new Error(`The history has no entry at index ${index}`);
  return entry;
}

export const createPoint = (team: Side): EditableAction => ({ type: 'point', team });

/** Previews `payload` and confirms what it strikes out, as the scorer does. A violation throws. */
export function applyEdit(table: Table, payload: Edit): Table {
  const preview = previewAction(table.log, { type: 'correction', payload });
  if (!preview.ok) throw new Error(preview.error.code);
  return table.press(preview.value.action);
}

export const changeEntry = (
  table: Table,
  index: number,
  action: EditableAction,
  missingRallies?: Side[],
) => applyEdit(table, { ...createChange(getEntry(table, index), action), missingRallies });

export const removeEntry = (table: Table, index: number, missingRallies?: Side[]) =>
  applyEdit(table, { ...createRemoval(getEntry(table, index)), missingRallies });

export const insertAfter = (table: Table, index: number, action: EditableAction) =>
  applyEdit(table, createInsertion(table.match, getEntry(table, index), action));

export const reverseCorrection = (table: Table, index: number) =>
  applyEdit(table, createReversal(table.match, getEntry(table, index)));

export const recordRotationFault = (table: Table, team: Side, count: number) =>
  applyEdit(table, {
    kind: 'rotationFault',
    set: getLastStartedSet(table.state),
    team,
    count,
    pointToOpponent: true,
  });
