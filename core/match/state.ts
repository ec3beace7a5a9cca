import type { Sanction } from '@/core/schemas/playAction';
import type { MatchFormat } from '@/core/schemas/format';
import type { Ending } from '@/core/schemas/match';
import type { Note } from '@/core/schemas/scoreSheet';
import type { Lineup, MatchSetup, MatchTeam, SetOpening } from '@/core/schemas/setup';
import { rosterLiberos } from './roster';
import { bySide, NIL_ALL, withSide, type Score, type Side, type Sides } from './sides';

export interface Exchange {
  playerIn: number;
  playerOut: number;
}

/** One team during one set. */
export interface Court {
  /** The lineup in the order handed in, with substitutes in their places. Never a libero. */
  slots: readonly number[];
  /** Counts the team's turns to serve, and so points at the slot that serves. */
  turn: number;
  liberos: readonly number[];
  actingLibero: { player: number; slot: number } | null;
  /** `MatchState.rallies` at the last libero replacement. */
  liberoChangedAt: number | null;
  /** The one slot for which a libero has served. */
  liberoServesFor: number | null;
  timeouts: number;
  /** Those that count: exceptional ones do not. */
  substitutions: readonly Exchange[];
  /** Maps each player who was substituted out to the player who now holds that slot. */
  replacedBy: Readonly<Record<number, number>>;
}

export type GivenSanction = Sanction & { team: Side; set: number; score: Score };

export interface Ban {
  player: number;
  reason: 'expelled' | 'disqualified' | 'outForMatch';
  set: number;
}

/** What an action brings about by the rules alone. */
export type Effect =
  // `serve` is null for an awarded point, and `serve.player` in a score-only match.
  | { kind: 'point'; team: Side; serve: { team: Side; player: number | null } | null }
  | { kind: 'sideSwitch' | 'technicalTimeout' | 'nextRallyDecides' }
  | { kind: 'nextRallyDecidesMatch' | 'matchDrawn' }
  | { kind: 'serveLimitRotation' | 'serveLimitSideOut'; team: Side }
  | { kind: 'setDrawn'; set: number; score: Score }
  | { kind: 'liberoOff'; team: Side; libero: number; player: number }
  | { kind: 'setWon'; team: Side; set: number; score: Score }
  | { kind: 'incomplete' | 'matchWon'; team: Side };

export interface MatchState {
  format: MatchFormat;
  teams: Sides<MatchTeam>;
  phase: 'beforeSet' | 'playing' | 'over';
  /** The set that is about to start, is in play, or was the last. */
  set: number;
  score: Score;
  setsWon: Score;
  finishedSets: readonly Score[];
  /** By set number. A set that nobody played has none. */
  openings: Readonly<Record<number, SetOpening>>;
  serving: Side;
  /** The rallies won in the current turn to serve. Counted only under `format.serveLimit`. */
  consecutiveServes: number;
  left: Side;
  courts: Sides<Court>;
  /** Points given so far in the match, cancelled ones too. */
  rallies: number;
  /** Points played in this set when the rules last changed sides, 0 before that. */
  switchedAt: number;
  technicalTimeoutTaken: boolean;
  /** Time ran out with the score level. */
  nextRallyDecides: boolean;
  /** Play has ended level on sets and points, in a format without draws. */
  nextRallyDecidesMatch: boolean;
  isClockPaused: boolean;
  /** Who gets a point at the start of the next set, for penalties in the interval. */
  owedPoints: readonly Side[];
  sanctions: readonly GivenSanction[];
  notes: readonly Note[];
  bans: Sides<readonly Ban[]>;
  winner: Side | null;
  ending: Ending | null;
  /** Those of the action that led to this state. */
  effects: readonly Effect[];
}

export const courtFor = ({ positions, liberos }: Lineup, turn: number): Court => ({
  slots: positions,
  turn,
  liberos,
  actingLibero: null,
  liberoChangedAt: null,
  liberoServesFor: null,
  timeouts: 0,
  substitutions: [],
  replacedBy: {},
});

/** A match before the lineups of set 1 are in. */
export const unstartedMatch = ({ format, teams }: Omit<MatchSetup, 'opening'>): MatchState => ({
  format,
  teams,
  phase: 'beforeSet',
  set: 1,
  score: NIL_ALL,
  setsWon: NIL_ALL,
  finishedSets: [],
  openings: {},
  serving: 'A',
  consecutiveServes: 0,
  left: 'A',
  courts: bySide((side) =>
    courtFor({ positions: [], liberos: rosterLiberos(teams[side], format) }, 0),
  ),
  rallies: 0,
  switchedAt: 0,
  technicalTimeoutTaken: false,
  nextRallyDecides: false,
  nextRallyDecidesMatch: false,
  isClockPaused: false,
  owedPoints: [],
  sanctions: [],
  notes: [],
  bans: { A: [], B: [] },
  winner: null,
  ending: null,
  effects: [],
});

/** Copies field by field: spreading a state this wide makes a replay several times slower. */
export function updated(state: MatchState, change: Partial<MatchState>): MatchState {
  const copy: MatchState = {
    format: state.format,
    teams: state.teams,
    phase: state.phase,
    set: state.set,
    score: state.score,
    setsWon: state.setsWon,
    finishedSets: state.finishedSets,
    openings: state.openings,
    serving: state.serving,
    consecutiveServes: state.consecutiveServes,
    left: state.left,
    courts: state.courts,
    rallies: state.rallies,
    switchedAt: state.switchedAt,
    technicalTimeoutTaken: state.technicalTimeoutTaken,
    nextRallyDecides: state.nextRallyDecides,
    nextRallyDecidesMatch: state.nextRallyDecidesMatch,
    isClockPaused: state.isClockPaused,
    owedPoints: state.owedPoints,
    sanctions: state.sanctions,
    notes: state.notes,
    bans: state.bans,
    winner: state.winner,
    ending: state.ending,
    effects: state.effects,
  };
  return Object.assign(copy, change);
}

export const withCourt = (state: MatchState, side: Side, change: Partial<Court>): MatchState =>
  updated(state, {
    courts: withSide(state.courts, side, Object.assign({}, state.courts[side], change)),
  });

export const withEffect = (state: MatchState, effect: Effect): MatchState =>
  updated(state, { effects: [...state.effects, effect] });

/** The finished sets, then the one that is in play or was abandoned. */
export function setScores(state: MatchState): readonly Score[] {
  const isOpen = state.set in state.openings && state.finishedSets.length < state.set;
  return isOpen ? [...state.finishedSets, state.score] : state.finishedSets;
}

/** Returns the number of the last set that was started. During an interval, that is the finished set. */
export const getLastStartedSet = ({ openings }: MatchState) =>
  Math.max(1, ...Object.keys(openings).map(Number));
