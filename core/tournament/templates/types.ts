import type { Source } from '@/core/schemas/fixture';
import type { Stage } from '@/core/schemas/stage';
import type { FormatOptions } from '@/core/schemas/tournament';

export interface OptionRange {
  min: number;
  max: number;
  step: number;
  /** The value until the organizer chooses one. */
  defaultValue: number;
}

/** The options that a format offers: a range for each number, and true for each switch. */
export type OptionChoices = {
  [K in keyof FormatOptions]?: FormatOptions[K] extends number ? OptionRange : boolean;
};

/** The part of a stage that its format decides. */
export type StageOutline = Pick<Stage, 'kind' | 'entries'> &
  Partial<Pick<Stage, 'title' | 'options'>>;

/** An earlier stage, as the stages that take entries from it see it. */
export interface FeederStage {
  stageId: string;
  groupSizes: number[];
}

export interface TemplateContext {
  options: FormatOptions;
  isSeason: boolean;
  /** Appends a stage to the division. The first one can keep the entries that it already has. */
  addStage(outline: StageOutline): FeederStage;
}

export interface FormatTemplate {
  minTeams: number;
  beachOnly?: boolean;
  /** `options` holds the fitted value of each option that precedes the one being fitted. */
  getChoices?(teamCount: number, options: FormatOptions): OptionChoices;
  /** `seeds` are the teams, in seeding order. */
  addStages(seeds: Source[], context: TemplateContext): void;
}
