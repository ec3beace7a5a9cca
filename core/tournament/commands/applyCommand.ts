import { err, ok } from '@/core/result';
import type { Tournament } from '@/core/schemas/tournament';
import type {
  CommandOfType,
  CommandType,
  TournamentCommand,
  TournamentEdit,
} from '@/core/schemas/tournamentCommand';
import { findMatchFixture, listStages } from '../record';
import type { PlanContext } from '../timetable/plan';
import { resolveTournament } from '../view/resolve';
import type { SummaryLookup, TournamentView } from '../view/types';
import { checkTransition } from './checkTransition';
import { addCourt, closeCourt, editCourt, removeCourt, reopenCourt } from './courts';
import { removeCustomFixture, saveCustomFixture } from './customFixtures';
import {
  addDivision,
  editDivision,
  removeDivision,
  setFormat,
  setSeeding,
  shuffleSeeding,
} from './divisions';
import { addTeams, moveTeam, removeTeam } from './entries';
import {
  closeGaps,
  placeFixtures,
  postponeDate,
  rescheduleFixture,
  runLate,
  setDuty,
} from './placements';
import { hasStageBegun } from './redraw';
import { acceptRecordedTeams, attachMatch, discardMatches, dismissMatch } from './results';
import {
  editDetails,
  editPlanning,
  generateSchedule,
  lockSchedule,
  setDiscipline,
  setSeason,
  setWindows,
  unlockSchedule,
} from './settings';
import { clearTieOrder, deductPoints, editStage, removeDeduction, setTieOrder } from './stages';
import { pairRound, unpairRound } from './swiss';
import { editTeam, reinstateTeam, replaceTeam, swapTeams, withdrawTeam } from './teams';
import type { CommandContext, CommandHandler, CommandResult } from './types';

const HANDLERS: { [T in CommandType]: CommandHandler<T> } = {
  editDetails,
  setDiscipline,
  generateSchedule,
  lockSchedule,
  unlockSchedule,
  addCourt,
  editCourt,
  closeCourt,
  reopenCourt,
  removeCourt,
  setWindows,
  setSeason,
  editPlanning,
  addDivision,
  editDivision,
  removeDivision,
  setFormat,
  setSeeding,
  shuffleSeeding,
  addTeams,
  editTeam,
  removeTeam,
  replaceTeam,
  swapTeams,
  moveTeam,
  withdrawTeam,
  reinstateTeam,
  editStage,
  setTieOrder,
  clearTieOrder,
  deductPoints,
  removeDeduction,
  pairRound,
  unpairRound,
  saveCustomFixture,
  removeCustomFixture,
  placeFixtures,
  rescheduleFixture,
  postponeDate,
  runLate,
  closeGaps,
  setDuty,
  acceptRecordedTeams,
  attachMatch,
  dismissMatch,
};

/** The commands that change a draw. Only for these may the organizer agree to discard begun matches. */
const DISCARDING_TYPES: CommandType[] = [
  'setFormat',
  'setSeeding',
  'shuffleSeeding',
  'addTeams',
  'removeTeam',
  'removeDivision',
];

const runHandler = <T extends CommandType>(
  tournament: Tournament,
  command: CommandOfType<T> & { type: T },
  context: CommandContext,
) => HANDLERS[command.type as T](tournament, command, context);

function createContext(tournament: Tournament, { at, getSummary }: PlanContext): CommandContext {
  let view: TournamentView | undefined;
  return {
    at,
    getSummary,
    getView: () => (view ??= resolveTournament(tournament, getSummary)),
    isSetup:
      !tournament.isLocked &&
      !listStages(tournament).some((stage) => hasStageBegun(stage, getSummary)),
  };
}

/** The one function that edits a tournament: the next record, or the rule that `command` violates. */
export function applyCommand(
  stored: Tournament,
  command: TournamentCommand,
  getSummary: SummaryLookup,
): CommandResult {
  const mayDiscard = DISCARDING_TYPES.includes(command.type);
  const discards = (mayDiscard && command.discards) || [];
  const closedId = discards.find((matchId) => getSummary(matchId)?.isClosed);
  const closed = closedId && findMatchFixture(stored, closedId);
  if (closed) return err({ code: 'signedAndClosed', number: closed.number ?? 0 });

  const tournament = discardMatches(stored, discards);
  const result = runHandler(
    tournament,
    command,
    createContext(tournament, { at: command.at, getSummary }),
  );
  if (!result.ok || result.value.divisions === tournament.divisions) return result;

  const violation = checkTransition(tournament, result.value, getSummary, []);
  if (!violation) return result;
  if (mayDiscard) return err(violation);
  const [matchId = ''] = violation.matchIds;
  return err({
    code: 'changesBegunMatch',
    number: findMatchFixture(tournament, matchId)?.number ?? 0,
  });
}

/** Applies all of `edits` in order at the time `at`, or returns the first violation. */
export function applyEdits(
  tournament: Tournament,
  edits: readonly TournamentEdit[],
  { at, getSummary }: PlanContext,
): CommandResult {
  let result: CommandResult = ok(tournament);
  for (const edit of edits)
    if (result.ok) result = applyCommand(result.value, { ...edit, at }, getSummary);
  return result;
}
