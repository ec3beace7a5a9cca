import type { MatchSummary } from '@/core/schemas/match';

/** Whether a match was live and still is, between the same teams, so that no other match is affected. */
export const isPlayOnlyChange = (before?: MatchSummary | null, after?: MatchSummary | null) =>
  before?.status === 'live' &&
  after?.status === 'live' &&
  before.inConflict === after.inConflict &&
  before.teams.every(({ id }, index) => id === after.teams[index]?.id);
