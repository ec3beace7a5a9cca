import { attempt, confirm, toast } from '@/components/ui';
import type { Question } from '@/components/ui/overlays';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';
import { hasChanges, previewEdits } from '@/core/tournament/commands/previewEdits';
import { findRemedies, listOverflow } from '@/core/tournament/commands/remedies';
import { getTournamentViolationText } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import { EditDetails } from './edits/EditDetails';
import { useTournamentSnapshot } from './useTournamentSnapshot';

/** Both functions resolve to whether the edits were saved. A toast gives the reason for a failure. */
export function useTournamentEdit(tournamentId: string) {
  const { t } = useWords();
  const { tournaments } = useStores();
  const getSnapshot = useTournamentSnapshot(tournamentId);

  const applyEdits = (edits: TournamentEdit[]) =>
    attempt(t, tournaments.dispatch(tournamentId, edits));

  /**
   * Shows what `edits` will change, and applies them if the organizer agrees. With
   * `onlyIfMatchesChange`, edits that change no match or table are applied without the question.
   */
  async function confirmEdits(
    edits: TournamentEdit[],
    question: Omit<Question, 'details'>,
    { onlyIfMatchesChange = false } = {},
  ) {
    const { tournament, context } = getSnapshot();
    const result = tournament && previewEdits(tournament, edits, context);
    if (!tournament || !result?.ok) {
      toast(
        getTournamentViolationText(t, result?.ok === false ? result.error : { code: 'gone' }),
        'error',
      );
      return false;
    }

    const preview = result.value;
    if (onlyIfMatchesChange && !hasChanges(preview.changes)) return applyEdits(preview.edits);
    const hasOverflow = listOverflow(preview.changes.unplaced).length > 0;
    const remedies = hasOverflow ? findRemedies(preview.tournament, context) : [];
    const alternatives = remedies.flatMap((remedy) => {
      const remedied = previewEdits(tournament, [...edits, ...remedy.edits], context);
      return remedied.ok ? { remedy, preview: remedied.value } : [];
    });
    let selectedPreview = preview;
    const isConfirmed = await confirm({
      ...question,
      destructive: question.destructive || preview.changes.discarded.length > 0,
      details: (
        <EditDetails
          key={context.at}
          stored={tournament}
          preview={preview}
          alternatives={alternatives}
          onSelect={(selected) => (selectedPreview = selected)}
        />
      ),
    });
    return isConfirmed && applyEdits(selectedPreview.edits);
  }

  return { applyEdits, confirmEdits };
}
