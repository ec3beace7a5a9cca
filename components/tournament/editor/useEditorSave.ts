import { dequal } from 'dequal';
import { router } from 'expo-router';
import { confirm, goBack, toast, useLeaveGuard } from '@/components/ui';
import type { Tournament } from '@/core/schemas/tournament';
import { discardedBy, generateSchedule } from '@/core/tournament/generate';
import { allow, type Decision } from '@/core/tournament/refusal';
import { retimeSchedule } from '@/core/tournament/retime';
import { revisionFor } from '@/core/tournament/revision';
import { setLocked } from '@/core/tournament/scheduleEdits';
import { useWords } from '@/lib/i18n/useWords';
import { refused } from '@/lib/storage/outcome';
import { useStores } from '@/store/StoresProvider';
import { useResolvedTournament } from '../useResolvedTournament';
import { wasSaved } from '../useTournamentEdit';

/** The editor's two ways out. Each asks before it changes a schedule. */
export function useEditorSave(opened: Tournament, isDirty: boolean) {
  const { t } = useWords();
  const { tournaments, newId } = useStores();
  const stored = useResolvedTournament(opened.id);
  const current = stored?.tournament ?? opened;
  const leave = useLeaveGuard(isDirty);
  const toPreview = () => router.replace(`/tournament/${opened.id}/preview`);

  /** Only what was edited here, so that what another device changed meanwhile is kept. */
  function applied({ schedule, ...settings }: Tournament): Tournament {
    const before = new Map(Object.entries(opened));
    const edits = Object.entries(settings).filter(
      ([key, value]) => !dequal(value, before.get(key)),
    );
    return { ...current, ...Object.fromEntries(edits) };
  }

  async function store(decision: Decision<Tournament>, onward: () => void) {
    const outcome = decision.ok
      ? await tournaments.save(decision.value)
      : refused(decision.refusal);
    if (wasSaved(t, outcome)) leave(onward);
  }

  function agreesToRedraw() {
    if (!stored || !current.schedule) return true;
    const count = discardedBy(stored.view).length;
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

  async function generate(draft: Tournament) {
    const drawn = generateSchedule(setLocked(applied(draft), false), newId());
    if (!drawn.ok || (await agreesToRedraw())) await store(drawn, toPreview);
  }

  function agreesToRetime() {
    if (current.schedule?.locked) return toast(t('editor.retime.locked'));
    return confirm({
      title: t('editor.retime.title'),
      message: t('editor.retime.message'),
      confirmLabel: t('editor.retime.confirm'),
      cancelLabel: t('editor.retime.keep'),
    });
  }

  async function save(draft: Tournament) {
    const edited = applied(draft);
    const revision = edited.schedule && revisionFor(current, edited);
    if (revision === 'redraw') return generate(draft);
    if (revision !== 'retime' || !stored) return store(allow(edited), goBack);
    const retimes = await agreesToRetime();
    return store(retimes ? retimeSchedule(edited, stored.view) : allow(edited), toPreview);
  }

  const needsDraw = (draft: Tournament) => revisionFor(current, applied(draft)) === 'redraw';
  return { needsDraw, save, generate };
}
