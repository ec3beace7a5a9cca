import type { MatchRecord, MatchSummary } from '@/core/schemas/match';
import type { MatchDraft } from '@/core/schemas/matchDraft';
import type { TeamBadge } from '@/core/schemas/team';

interface SummarizedMatch {
  record: MatchRecord;
  summary: MatchSummary | null;
}

export type DraftRecord = MatchRecord & { draft: MatchDraft };

/** A match is a draft from the saving of its setup until its first event. */
export const isDraft = <T extends SummarizedMatch>(
  match: T,
): match is T & { record: DraftRecord } => !match.summary && !!match.record.draft;

export function listMatchTeams({ record: { draft }, summary }: SummarizedMatch): TeamBadge[] {
  return summary?.teams ?? (draft ? [draft.teams.A, draft.teams.B] : []);
}
