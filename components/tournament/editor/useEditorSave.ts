import { router } from 'expo-router';
import { attempt, confirm, goBack, toast, type useLeaveGuard } from '@/components/ui';
import { listFieldChanges } from '@/core/commands/fields';
import { err } from '@/core/result';
import { tournamentSchema, type Tournament } from '@/core/schemas/tournament';
import { discardedBy, generateSchedule, pairingsOf } from '@/core/tournament/generate';
import type { TournamentResult } from '@/core/tournament/violation';
import { keepSchedule, retimeSchedule } from '@/core/tournament/retime';
import { revisionFor } from '@/core/tournament/revision';
import { setLocked } from '@/core/tournament/scheduleEdits';
import type { TournamentView } from '@/core/tournament/view/types';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import { useTournamentItem, useTournamentSummaries } from '@/store/tournamentHooks';
import { viewOf } from '../useResolvedTournament';

type ScheduleUpdate = (edited: Tournament, view: TournamentView) => TournamentResult<Tournament>;

/** The editor's save actions. Each asks for confirmation before it changes a schedule. */
export function useEditorSave(opened: Tournament, leave: ReturnType<typeof useLeaveGuard>) {
  const { t } = useWords();
  const { tournaments, newId } = useStores();
  const stored = useTournamentItem(opened.id)?.record;
  const summaries = useTournamentSummaries(opened.id);
  const current = stored ?? opened;
  const view = viewOf(current, summaries);
  const openPreview = () => router.replace(`/tournament/${opened.id}/preview`);

  /** Applies the changes from `opened` to `draft` on `latest`, which a sync may have updated. */
  function mergeDraft(draft: Tournament, latest: Tournament): Tournament {
    const changes = listFieldChanges(tournamentSchema, opened, {
      ...draft,
      schedule: opened.schedule,
    });
    return { ...latest, ...Object.fromEntries(changes.map(({ field, value }) => [field, value])) };
  }

  async function writeDraft(draft: Tournament, updateSchedule: ScheduleUpdate) {
    const applyDraft = (latest: Tournament) =>
      updateSchedule(mergeDraft(draft, latest), viewOf(latest, summaries));
    if (stored) return tournaments.update(opened.id, applyDraft);
    const decision = applyDraft(opened);
    return decision.ok ? tournaments.save(decision.value) : err(decision.error);
  }

  async function saveAndLeave(
    draft: Tournament,
    updateSchedule: ScheduleUpdate,
    navigate: () => void,
  ) {
    if (await attempt(t, writeDraft(draft, updateSchedule))) leave(navigate);
  }

  function confirmRedraw() {
    if (!current.schedule) return true;
    const count = discardedBy(view).length;
    const warnings = [
      current.schedule.locked && t('editor.redraw.locked'),
      count > 0 && t('editor.redraw.results', { count }),
      t('editor.redraw.edits'),
    ];
    return confirm({
      title: t('editor.redraw.title'),
      message: warnings.filter(Boolean).join(' '),
      confirmLabel: t('editor.generateAgain'),
      destructive: true,
    });
  }

  async function saveWithNewSchedule(draft: Tournament) {
    // A draw that will be refused needs no confirmation.
    const canDraw = pairingsOf(mergeDraft(draft, current), opened.id).ok;
    if (canDraw && !(await confirmRedraw())) return;
    const regenerateSchedule: ScheduleUpdate = (edited) =>
      generateSchedule(setLocked(edited, false), newId());
    await saveAndLeave(draft, regenerateSchedule, openPreview);
  }

  async function saveWithRetimePrompt(draft: Tournament) {
    const canKeepSchedule = keepSchedule(mergeDraft(draft, current), view).ok;
    if (current.schedule?.locked) {
      if (canKeepSchedule) toast(t('editor.retime.locked'));
      return saveAndLeave(draft, keepSchedule, openPreview);
    }
    const confirmed = await confirm({
      title: t('editor.retime.title'),
      message: t(canKeepSchedule ? 'editor.retime.message' : 'editor.retime.required'),
      confirmLabel: t('editor.retime.confirm'),
      cancelLabel: t(canKeepSchedule ? 'editor.retime.keep' : 'common.cancel'),
    });
    if (confirmed) return saveAndLeave(draft, retimeSchedule, openPreview);
    if (canKeepSchedule) return saveAndLeave(draft, keepSchedule, openPreview);
  }

  const getRevision = (draft: Tournament) => revisionFor(current, mergeDraft(draft, current));

  function saveDraft(draft: Tournament) {
    const revision = current.schedule && getRevision(draft);
    if (revision === 'redraw') return saveWithNewSchedule(draft);
    // A merge of two devices' edits can already have left a fixture on a removed court.
    const needsRetime = revision === 'retime' || !keepSchedule(current, view).ok;
    return needsRetime ? saveWithRetimePrompt(draft) : saveAndLeave(draft, keepSchedule, goBack);
  }

  const needsNewSchedule = (draft: Tournament) => getRevision(draft) === 'redraw';
  return { needsNewSchedule, saveDraft, saveWithNewSchedule };
}
