import { dequal } from 'dequal';

type Fields = Record<string, unknown>;

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isListById = (value: unknown): value is Fields[] =>
  Array.isArray(value) && value.every((item) => isFields(item) && 'id' in item);

const byId = (list: Fields[]) => new Map(list.map((item) => [item.id, item]));

function mergeLists(baseList: Fields[], myList: Fields[], theirList: Fields[], mineWins: boolean) {
  const [base, mine, theirs] = [byId(baseList), byId(myList), byId(theirList)];
  const isReordered = (side: typeof base) =>
    !dequal(
      [...side.keys()].filter((id) => base.has(id)),
      [...base.keys()].filter((id) => side.has(id)),
    );
  const myOrderStands = isReordered(mine) && (mineWins || !isReordered(theirs));
  const [leading, following] = myOrderStands ? [mine, theirs] : [theirs, mine];

  // An item that only the other side has keeps its place before its neighbour there.
  const ids = [...leading.keys()];
  let next = ids.length;
  for (const id of [...following.keys()].reverse()) {
    if (leading.has(id)) next = ids.indexOf(id);
    else ids.splice(next, 0, id);
  }

  return ids.flatMap((id) => {
    const [before, my, their] = [base.get(id), mine.get(id), theirs.get(id)];
    if (my && their) return [mergeEdits(before, my, their, mineWins)];
    // An item removed on one side stays if the other side edited it.
    return dequal(before, my ?? their) ? [] : [my ?? their];
  });
}

/**
 * Schedules with different ids are never merged. One locked since `base` wins, then one generated
 * since `base`. On a tie the server's (`theirs`) wins, because other devices may be scoring it.
 */
function chooseSchedule(base: Fields, mine: Fields, theirs: Fields) {
  const isNew = ({ id }: Fields) => id !== base.id;
  const isNewlyLocked = (schedule: Fields) => schedule.locked && (isNew(schedule) || !base.locked);
  return [theirs, mine].find(isNewlyLocked) ?? (isNew(theirs) ? theirs : mine);
}

/**
 * Combines two edits of `base`, field by field and list item by list item. Where both changed the
 * same value, `mineWins` decides.
 */
export function mergeEdits(
  base: unknown,
  mine: unknown,
  theirs: unknown,
  mineWins: boolean,
): unknown {
  // Of two records made apart, a field left empty counts as untouched.
  const before = base === undefined ? '' : base;
  if (dequal(mine, before)) return theirs;
  if (dequal(theirs, before) || dequal(theirs, mine)) return mine;

  if (isListById(mine) && isListById(theirs)) {
    return mergeLists(isListById(base) ? base : [], mine, theirs, mineWins);
  }
  if (!isFields(mine) || !isFields(theirs)) return mineWins ? mine : theirs;

  const fields = isFields(base) ? base : {};
  if (mine.id !== theirs.id) return chooseSchedule(fields, mine, theirs);
  return Object.fromEntries(
    Object.keys({ ...theirs, ...mine })
      .map((key) => [key, mergeEdits(fields[key], mine[key], theirs[key], mineWins)])
      .filter(([, value]) => value !== undefined),
  );
}
