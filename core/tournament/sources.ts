import type { Source } from '@/core/schemas/fixture';
import type { SideView } from './view/types';

export const BYE = { kind: 'bye' } as const;

export const isBye = (side: Source | SideView) => side.kind === 'bye';

export const toTeamSource = (teamId: string): Source => ({ kind: 'team', teamId });

export const listTeamIds = (sources: Source[]) =>
  sources.filter((source) => source.kind === 'team').map(({ teamId }) => teamId);

export const getTableKey = ({ stageId, group }: { stageId: string; group?: number }) =>
  `${stageId}/${group}`;

/** Identifies a source, or what it has resolved to. The key of a team is its id. */
export function getSourceKey(source: Source | SideView): string {
  switch (source.kind) {
    case 'team':
      return 'team' in source ? source.team.id : source.teamId;
    case 'winner':
    case 'loser':
      return `${source.kind}/${source.fixtureId}`;
    case 'place':
      return `${getTableKey(source)}/${source.place}`;
    case 'best':
      return `${source.stageId}/best/${source.place}/${source.rank}`;
    default:
      return source.kind;
  }
}

/** The source keys of the winner and the loser of `fixtureId`. */
export const listOutcomeKeys = (fixtureId: string) => [
  getSourceKey({ kind: 'winner', fixtureId }),
  getSourceKey({ kind: 'loser', fixtureId }),
];
