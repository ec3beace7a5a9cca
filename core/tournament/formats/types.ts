import type { FormatOptions, Source } from '@/core/schemas/tournament';
import type { Sheet } from '../draw/sheet';
import type { TableKind } from '../types';

export interface OptionRange {
  min: number;
  max: number;
  step: number;
  /** What stands until the organizer chooses. */
  usual: number;
}

/** The options that a format offers: a range for each number, and true for each switch. */
export type OptionChoices = {
  [K in keyof FormatOptions]?: FormatOptions[K] extends number ? OptionRange : boolean;
};

export interface FormatRules {
  minTeams: number;
  beachOnly?: boolean;
  /** The fixtures that can have a match format of their own. */
  laterStage?: 'knockout' | 'lastRounds' | 'final';
  /** Set where one table holds every team, before any fixture names them. */
  openTable?: TableKind;
  choices?(teamCount: number, options: FormatOptions): OptionChoices;
  /** How many places of each table go through. */
  advancing?(options: FormatOptions): number;
  /** Writes the pairings, each after those that it depends on. */
  draw?(sheet: Sheet, seeds: Source[], options: FormatOptions): void;
}
