import type { Tournament } from '@/core/schemas/tournament';
import type { CommandOfType, CommandType } from '@/core/schemas/tournamentCommand';
import type { PlanContext } from '../timetable/plan';
import type { TournamentView } from '../view/types';
import type { TournamentResult } from '../violation';

export interface CommandContext extends PlanContext {
  /** The view of the record that the handler is given. */
  getView(): TournamentView;
  /** No match has begun and the schedule is not locked, so a change of settings plans it afresh. */
  isSetup: boolean;
}

export type CommandResult = TournamentResult<Tournament>;

export type CommandHandler<T extends CommandType> = (
  tournament: Tournament,
  command: CommandOfType<T>,
  context: CommandContext,
) => CommandResult;
