import { err, ok } from '@/core/result';
import type { Stage } from '@/core/schemas/stage';
import type { Tournament } from '@/core/schemas/tournament';
import { findEntrant, findStage, replaceStage } from '../record';
import { usesMeasure } from '../standings/presets';
import { updateTimetable } from './replan';
import type { CommandHandler, CommandResult } from './types';

function patchStage(
  tournament: Tournament,
  stageId: string,
  getFields: (stage: Stage) => Partial<Stage>,
): CommandResult {
  const stage = findStage(tournament, stageId);
  return stage
    ? ok(replaceStage(tournament, { ...stage, ...getFields(stage) }))
    : err({ code: 'gone' });
}

const removeTieOrders = ({ tieOrders }: Stage, teamIds: string[]) =>
  tieOrders.filter((order) => !order.some((id) => teamIds.includes(id)));

export const editStage: CommandHandler<'editStage'> = (
  tournament,
  { stageId, fields },
  context,
) => {
  const edited = patchStage(tournament, stageId, () => fields);
  return edited.ok && fields.matchMinutes ? updateTimetable(edited.value, context) : edited;
};

/** Replaces any earlier order that has one of these teams. */
export const setTieOrder: CommandHandler<'setTieOrder'> = (tournament, { stageId, teamIds }) =>
  teamIds.every((teamId) => findEntrant(tournament, teamId))
    ? patchStage(tournament, stageId, (stage) => ({
        tieOrders: [...removeTieOrders(stage, teamIds), [...new Set(teamIds)]],
      }))
    : err({ code: 'teamGone' });

export const clearTieOrder: CommandHandler<'clearTieOrder'> = (tournament, { stageId, teamId }) =>
  patchStage(tournament, stageId, (stage) => ({ tieOrders: removeTieOrders(stage, [teamId]) }));

export const deductPoints: CommandHandler<'deductPoints'> = (
  tournament,
  { stageId, deduction },
) => {
  const stage = findStage(tournament, stageId);
  if (!stage) return err({ code: 'gone' });
  if (!findEntrant(tournament, deduction.teamId)) return err({ code: 'teamGone' });
  if (!usesMeasure(stage.rankingRule, 'matchPoints')) return err({ code: 'noTablePoints' });
  const others = stage.deductions.filter(({ id }) => id !== deduction.id);
  return ok(replaceStage(tournament, { ...stage, deductions: [...others, deduction] }));
};

export const removeDeduction: CommandHandler<'removeDeduction'> = (
  tournament,
  { stageId, deductionId },
) =>
  patchStage(tournament, stageId, ({ deductions }) => ({
    deductions: deductions.filter(({ id }) => id !== deductionId),
  }));
