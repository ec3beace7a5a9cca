import type { FixtureView } from '../view/types';
import type { OccupiedSlots } from './occupiedSlots';
import type { StartRange } from './windows';

// Every time and duration here is in milliseconds.

export interface CourtTimeline {
  number: number;
  ranges: StartRange[];
  occupied: OccupiedSlots;
  /** No match is moved here before this time, because one is still in play. */
  releasedAt: number;
  /** A lower bound of its free starts, which spares each search the days that are full. */
  firstFreeStart: number;
}

/** A team, or a side whose team is not known yet. */
export interface Participant {
  occupied: OccupiedSlots;
  unavailable?: OccupiedSlots;
  /** None of its matches is moved before this time, because it is still in play. */
  releasedAt: number;
  /** The number of its matches on each play date. Kept only under a `matchesPerDate`. */
  matchCounts: Map<string, number>;
}

/** Each of `dependents` starts at least `gap` after all of `prerequisites` have ended. */
export interface Dependency {
  prerequisites: Task[];
  dependents: Task[];
  gap: number;
}

export interface Position {
  start: number;
  court: CourtTimeline;
}

/** A fixture that takes a slot. */
export interface Task {
  fixture: FixtureView;
  duration: number;
  participants: Participant[];
  incoming: Dependency[];
  outgoing: Dependency[];
  /** The courts that planning may give it. Tasks with the same choice share one array. */
  courts: CourtTimeline[];
  /** The earliest start that its round allows. */
  notBefore: number;
  /** Whether dependencies fix its order among its group's matches. */
  isInSequence?: boolean;
  /** Where the record has it. */
  storedPosition: Position | null;
  position: Position | null;
  /** It has begun or was placed by hand, so planning leaves it at `storedPosition`. */
  isFixed: boolean;
}

export interface Timetable {
  /** In dependency order. */
  tasks: Task[];
  courts: CourtTimeline[];
  /** When a match can start on at least one of `courts`. */
  ranges: StartRange[];
  /** A start is a multiple of this after the first start of its range. */
  tick: number;
  shortestDuration: number;
  rest: number;
  matchesPerDate: number | null;
  getDate(start: number): string;
}
