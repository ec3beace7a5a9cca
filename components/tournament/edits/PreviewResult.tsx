import { useDeferredValue } from 'react';
import { Card, Notice } from '@/components/ui';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';
import { previewEdits } from '@/core/tournament/commands/previewEdits';
import { useNow } from '@/lib/hooks/useNow';
import { getTournamentViolationText } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { ChangeList } from './ChangeList';

/** What `edit` would do to the scope's tournament. It is deferred, so that planning does not delay typing. */
export function useEditPreview(edit: TournamentEdit | null) {
  const { tournament, summaries } = useScope();
  const at = useNow();
  const deferredEdit = useDeferredValue(edit);
  return (
    deferredEdit &&
    previewEdits(tournament, [deferredEdit], {
      at,
      getSummary: (matchId) => summaries.get(matchId),
    })
  );
}

/** The changes of an edit that a sheet is composing, or why it is refused. */
export function PreviewResult({ result }: { result: ReturnType<typeof useEditPreview> }) {
  const { t } = useWords();
  const { tournament } = useScope();
  if (!result) return null;
  if (!result.ok)
    return <Notice kind="error" message={getTournamentViolationText(t, result.error)} />;
  return (
    <Card>
      <ChangeList stored={tournament} preview={result.value} />
    </Card>
  );
}
