import { useDeferredValue, type ReactNode } from 'react';
import { Card, Notice, Sheet } from '@/components/ui';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';
import { previewEdits, type TournamentChanges } from '@/core/tournament/commands/previewEdits';
import { useNow } from '@/lib/hooks/useNow';
import { getTournamentViolationText } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';
import { ChangeList } from './ChangeList';

/** What `edit` would do to the scope's tournament. It is deferred, so that planning does not delay typing. */
function useEditPreview(edit: TournamentEdit | null) {
  const { tournament, summaries } = useScope();
  const at = useNow();
  const deferredEdit = useDeferredValue(edit);
  const getSummary = (matchId: string) => summaries.get(matchId);
  return deferredEdit && previewEdits(tournament, [deferredEdit], { at, getSummary });
}

type Props = {
  title: string;
  /** Null while the fields describe no change. It is planned again whenever its identity changes. */
  edit: TournamentEdit | null;
  /** `saveEdit` applies `edit` and closes the sheet. */
  renderFooter: (saveEdit: () => Promise<void>, changes: TournamentChanges | null) => ReactNode;
  onClose: () => void;
  /** The fields that compose `edit`. */
  children: ReactNode;
};

/** A sheet that shows, below its fields, what `edit` would change or why it is refused. */
export function EditSheet({ title, edit, renderFooter, onClose, children }: Props) {
  const { t } = useWords();
  const { tournament } = useScope();
  const { applyEdits } = useTournamentEdit(tournament.id);
  const preview = useEditPreview(edit);

  async function saveEdit() {
    if (!edit || (await applyEdits([edit]))) onClose();
  }

  return (
    <Sheet
      open
      tall
      onClose={onClose}
      title={title}
      footer={renderFooter(saveEdit, preview?.ok ? preview.value.changes : null)}
    >
      {children}
      {preview?.ok === false && (
        <Notice kind="error" message={getTournamentViolationText(t, preview.error)} />
      )}
      {preview?.ok && (
        <Card>
          <ChangeList stored={tournament} preview={preview.value} />
        </Card>
      )}
    </Sheet>
  );
}
