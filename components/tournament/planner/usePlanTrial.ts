import { dateSchema } from '@/core/schemas/calendar';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';
import { applyEdits } from '@/core/tournament/commands/applyCommand';
import { findStage } from '@/core/tournament/record';
import { findClashes } from '@/core/tournament/timetable/clashes';
import { isKnownTimeZone } from '@/core/tournament/timeZone';
import { useNow } from '@/lib/hooks/useNow';
import { getTournamentViolationText } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { viewOf } from '../useResolvedTournament';
import { buildPlan, createCustomEdit, isCustomStage, toSlot, type Plan } from './plan';

export type PlanTarget = Pick<Plan, 'fixtureId' | 'stageId'> & {
  /** Changes only the slot, which a locked schedule allows too. */
  isPostponement?: boolean;
};

/** Tries `changes` on a copy of the tournament, so that a clash or a refusal shows before saving. */
export function usePlanTrial(
  { fixtureId, stageId, isPostponement }: PlanTarget,
  changes: Partial<Plan>,
) {
  const { t } = useWords();
  const { tournament, summaries } = useScope();
  const context = { at: useNow(), getSummary: (matchId: string) => summaries.get(matchId) };
  const stage = findStage(tournament, stageId);
  const isCustom = !isPostponement && !!stage && isCustomStage(stage);
  const plan = buildPlan(tournament, context, { fixtureId, stageId, ...changes });
  const dayError = dateSchema.safeParse(plan.day).success ? undefined : t('field.invalid');

  function createEdit(): TournamentEdit | null {
    const slot = toSlot(plan, tournament.timeZone);
    if (isPostponement) return { type: 'rescheduleFixture', fixtureId, slot };
    if (!isCustom)
      return { type: 'placeFixtures', placements: [{ fixtureId, slot, isPinned: true }] };
    return createCustomEdit(
      plan,
      (changes.day ?? changes.clock ?? changes.courtId) ? slot : undefined,
    );
  }

  function tryPlan() {
    if (dayError) return { refusalText: dayError };
    if (!isKnownTimeZone(tournament.timeZone))
      return { refusalText: t('tournament.refusal.unknownTimeZone') };
    const edit = createEdit();
    if (!edit) return {};
    const result = applyEdits(tournament, [edit], context);
    if (!result.ok) return { refusalText: getTournamentViolationText(t, result.error) };
    return {
      edit,
      clashes: findClashes(result.value, viewOf(result.value, summaries)).get(fixtureId),
    };
  }

  return { plan, isCustom, dayError, ...tryPlan() };
}
