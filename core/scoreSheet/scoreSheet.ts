import { isApproval } from '@/core/log/closure';
import { placesOf } from '@/core/match/court';
import { hasMadeImproperRequest } from '@/core/match/notes';
import type { Match } from '@/core/match/replay';
import { rosterLiberos } from '@/core/match/roster';
import { setRecords } from '@/core/match/setRecord';
import { bySide, SIDES, type Side, type Sides } from '@/core/match/sides';
import type { GivenSanction, MatchState } from '@/core/match/state';
import type { MatchLog } from '@/core/schemas/event';
import type { SheetDetails, Signature } from '@/core/schemas/scoreSheet';
import type { MatchTeam } from '@/core/schemas/setup';
import type { SheetRecord } from './details';
import { listRemarks, type Remark } from './remarks';
import { getSetFigures, type SetFigures } from './setFigures';
import { getSignedSheet } from './signatures';
import { listTransitions, type Transition } from './transitions';

export type SheetTeam = Pick<MatchTeam, 'name' | 'players' | 'captain'>;

export type SanctionEntry = GivenSanction & { isOnBench: boolean };

/** Everything that a score sheet prints. `Side` is the log's: `teamA` gives the printed letters. */
export interface ScoreSheet extends Pick<MatchState, 'format' | 'winner' | 'ending'> {
  teams: Sides<SheetTeam>;
  /** The team that started on the scorer's left. Null before the toss. */
  teamA: Side | null;
  liberos: Sides<readonly number[]>;
  details: SheetDetails;
  /** An instant on the day of the match. */
  date: string | null;
  startedAt: string | null;
  endedAt: string | null;
  sets: SetFigures[];
  sanctions: SanctionEntry[];
  improperRequests: Side[];
  remarks: Remark[];
  /** Those that are valid: at most one for each stage and signer. */
  signatures: Signature[];
}

/** False for a casual match: one with no details and no signature. */
export const usesScoreSheet = (log: MatchLog, record?: SheetRecord) =>
  Object.keys(record?.details ?? {}).length > 0 || log.some(isApproval);

/** A sheet with only its header and rosters, to be filled in on paper. */
export const createBlankScoreSheet = (
  { format, teams }: Pick<ScoreSheet, 'format' | 'teams'>,
  details: SheetDetails,
): ScoreSheet => ({
  format,
  teams,
  teamA: null,
  liberos: bySide((side) => rosterLiberos(teams[side], format)),
  details,
  date: details.scheduledAt ?? null,
  startedAt: null,
  endedAt: null,
  winner: null,
  ending: null,
  sets: [],
  sanctions: [],
  improperRequests: [],
  remarks: [],
  signatures: [],
});

function listSanctions(transitions: readonly Transition[]): SanctionEntry[] {
  return transitions.flatMap(({ action, before, after }) => {
    const sanction = after.sanctions.at(-1);
    if (action.type !== 'sanction' || !sanction) return [];
    const { team, payload } = action;
    const person = 'person' in payload ? payload.person : null;
    const isOnBench =
      typeof person === 'number' &&
      before.phase === 'playing' &&
      !placesOf(before, team).some(({ player }) => player === person);
    return { ...sanction, isOnBench };
  });
}

/** Everyone who was handed in as a libero for any set. */
function listLiberos({ openings, teams, format }: MatchState, side: Side): number[] {
  const lineups = Object.values(openings).map((opening) => opening.lineups[side]);
  if (lineups.length === 0) return rosterLiberos(teams[side], format);
  return [...new Set(lineups.flatMap(({ liberos }) => liberos))];
}

export function createScoreSheet(match: Match, record: SheetRecord): ScoreSheet {
  const { state } = match;
  const transitions = listTransitions(match);
  const { details, signatures } = getSignedSheet(match, record);
  const sets = setRecords(match).map((setRecord) =>
    getSetFigures(
      setRecord,
      transitions.filter(({ set }) => set === setRecord.set),
      state.phase !== 'playing' || setRecord.set < state.set,
    ),
  );
  const firstPlayedSet = sets.find(({ play }) => play);
  const startedAt = firstPlayedSet?.startedAt ?? null;
  return {
    format: state.format,
    teams: state.teams,
    teamA: firstPlayedSet?.play?.left ?? 'A',
    liberos: bySide((side) => listLiberos(state, side)),
    details,
    date: startedAt ?? details.scheduledAt ?? match.startedAt,
    startedAt,
    endedAt: startedAt && match.endedAt,
    winner: state.winner,
    ending: state.ending,
    sets,
    sanctions: listSanctions(transitions),
    improperRequests: SIDES.filter((side) => hasMadeImproperRequest(state, side)),
    remarks: listRemarks(match, transitions, details, startedAt),
    signatures: signatures.filter(({ status }) => status === 'valid'),
  };
}
