import { router } from 'expo-router';
import { attempt, goBack, toast, type useLeaveGuard } from '@/components/ui';
import type { Tournament } from '@/core/schemas/tournament';
import { diffDraft } from '@/core/tournament/commands/diffDraft';
import { checkDivision } from '@/core/tournament/commands/draw';
import { releaseCourtNumbers } from '@/core/tournament/draft/courts';
import { getDivisionOrFirst } from '@/core/tournament/draft/editDraft';
import { buildFormatCard } from '@/core/tournament/templates/card';
import type { TournamentViolation } from '@/core/tournament/violation';
import { dotted } from '@/lib/i18n/text';
import { getTournamentViolationText } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import { useTournamentItem } from '@/store/tournamentHooks';
import { useTournamentEdit } from '../useTournamentEdit';
import { useEditorForm } from './form';
import { useDraft } from './useDraft';

/** The editor's save actions. A change to a tournament's matches is shown before it is applied. */
export function useEditorSave(leave: ReturnType<typeof useLeaveGuard>) {
  const { t } = useWords();
  const { tournaments } = useStores();
  const { reset, getValues } = useEditorForm();
  const { opened, markSaved, selectDivision } = useDraft();
  const { applyEdits, confirmEdits } = useTournamentEdit(opened.id);
  const stored = useTournamentItem(opened.id)?.record;

  function showViolation(violation: TournamentViolation, divisionName?: string) {
    toast(dotted(divisionName, getTournamentViolationText(t, violation)), 'error');
    return false;
  }

  function dispatchChanges(draft: Tournament) {
    const edits = diffDraft(opened, draft);
    if (!edits.ok) return showViolation(edits.error);
    if (edits.value.length === 0) return true;
    if (!stored?.isDrawn) return applyEdits(edits.value);
    const question = { title: t('editor.saveTitle'), confirmLabel: t('common.save') };
    return confirmEdits(edits.value, question, { onlyIfMatchesChange: true });
  }

  async function storeDraft(draft: Tournament) {
    const record = stored ? draft : releaseCourtNumbers(draft);
    const isSaved = await (stored
      ? dispatchChanges(record)
      : attempt(t, tournaments.create(record)));
    if (isSaved) reset(getValues());
    return isSaved ? record : undefined;
  }

  async function saveDraft(draft: Tournament) {
    if (await storeDraft(draft)) leave(goBack);
  }

  /** Stores the draft first, so it is kept if the organizer cancels because fixtures do not fit. */
  async function generateSchedule(draft: Tournament) {
    const invalidDivision = draft.divisions.find((each) => checkDivision(draft, each));
    const division = invalidDivision ?? getDivisionOrFirst(draft);
    if (invalidDivision) selectDivision(invalidDivision.id);
    const card = buildFormatCard(draft, division, division.format);
    if (!card.ok) return showViolation(card.error, invalidDivision?.name);

    const saved = await storeDraft(draft);
    if (!saved) return;
    markSaved(saved);
    const edits = [{ type: 'generateSchedule' } as const];
    const labels = { title: t('editor.generate'), confirmLabel: t('editor.generate') };
    const isDrawn = await (card.value.unplacedCount > 0
      ? confirmEdits(edits, labels)
      : applyEdits(edits));
    if (isDrawn) leave(() => router.replace(`/tournament/${draft.id}/preview`));
  }

  return { saveDraft, generateSchedule };
}
