import type { PublicPlayerStatistics, PublicTeamStatistics } from '@/core/public/statistics';
import { formatPercent } from './format';
import { dotted } from './text';
import type { Language, Translate } from './translate';

export const EMPTY = '—';

export const rolesText = (t: Translate, { captain, libero }: PublicPlayerStatistics) =>
  dotted(captain && t('team.roles.captain'), libero && t('team.roles.libero'));

/** Someone who never served has no figures, which differs from serving and winning no point. */
export const playerFigures = (
  t: Translate,
  { serves, pointsOnServe, sanctions }: PublicPlayerStatistics,
) => ({
  serves: serves ? String(serves) : EMPTY,
  pointsOnServe: serves ? String(pointsOnServe) : EMPTY,
  sanctions: sanctions.map((kind) => t(`sanction.${kind}`)).join(', ') || EMPTY,
});

export const TEAM_FIGURES = ['sideOutRate', 'longestRun'] as const;

export const teamFigures = (
  language: Language,
  { sideOutRate, longestRun }: PublicTeamStatistics,
) => ({
  sideOutRate: sideOutRate === null ? EMPTY : formatPercent(language, sideOutRate),
  longestRun: longestRun ? String(longestRun) : EMPTY,
});
