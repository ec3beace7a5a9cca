import { parse, v5 } from 'uuid';
import type { Fixture } from '@/core/schemas/fixture';
import { getSourceKey } from './sources';

/** A name-based UUID, so that every device derives the same id from `parentId` and `name`. */
export const deriveId = (parentId: string, name: string) => v5(name, parse(parentId));

/** Identifies a fixture within its stage: its position, or else its pairing and leg. */
export const getFixtureKey = ({
  position,
  sides,
  leg,
}: Pick<Fixture, 'position' | 'sides' | 'leg'>) =>
  position ?? `${sides.map(getSourceKey).sort().join('+')}/${leg}`;

/** The first id derived from `fixtureId` that is not in `takenIds`. */
export function deriveMatchId(fixtureId: string, takenIds: ReadonlySet<string>): string {
  const matchId = deriveId(fixtureId, 'match');
  return takenIds.has(matchId) ? deriveMatchId(matchId, takenIds) : matchId;
}

/** The ids of the new fixture with `key` in the stage `stageId`. */
export function deriveFixtureIds(stageId: string, key: string, takenMatchIds: ReadonlySet<string>) {
  const id = deriveId(stageId, key);
  return { id, matchId: deriveMatchId(id, takenMatchIds) };
}
