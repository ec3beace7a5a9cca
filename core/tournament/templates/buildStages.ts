import type { Stage, StageSettings } from '@/core/schemas/stage';
import type { Division, FormatOptions } from '@/core/schemas/tournament';
import { TEMPLATES } from '.';
import { deriveId } from '../ids';
import { toTeamSource } from '../sources';
import { getFittedOptions } from './options';
import type { StageOutline } from './types';

type DivisionOutline = Omit<Division, 'stages'> & { stages?: Stage[] };

interface BuildOptions {
  /** The settings of a first stage that is new. Any other new stage copies the stage before it. */
  settings: Omit<StageSettings, 'name'>;
  isSeason?: boolean;
  /** Replaces the entries that the format would deal for its first stage. */
  firstEntries?: Stage['entries'];
  /** Replaces the division's fitted options. */
  options?: FormatOptions;
}

function createStage(id: string, outline: StageOutline, settings: BuildOptions['settings']): Stage {
  const { matchFormat, matchMinutes, rankingRule } = settings;
  const results = { fixtures: [], tieOrders: [], deductions: [], walkoverScores: {} };
  return {
    id,
    name: '',
    matchFormat,
    finalsMatchFormat: null,
    matchMinutes,
    rankingRule,
    ...results,
    title: null,
    options: {},
    ...outline,
  };
}

/**
 * The stages of the division's format. A stage is identified by its kind and its index among the
 * stages of that kind, so one that the division already has keeps its settings and fixtures.
 */
export function buildStages(division: DivisionOutline, build: BuildOptions): Division['stages'] {
  const { settings, isSeason = false, firstEntries, options = getFittedOptions(division) } = build;
  const stages: Stage[] = [];

  function addStage(outline: StageOutline) {
    const index = stages.filter(({ kind }) => kind === outline.kind).length;
    const existing = division.stages?.filter(({ kind }) => kind === outline.kind)[index];
    const id = existing?.id ?? deriveId(division.id, `${outline.kind}/${index}`);
    const entries = (stages.length === 0 && firstEntries) || outline.entries;
    const stage = existing ?? createStage(id, outline, stages.at(-1) ?? settings);
    stages.push({
      ...stage,
      title: outline.title ?? null,
      options: outline.options ?? {},
      entries,
    });
    return { stageId: id, groupSizes: entries.map(({ length }) => length) };
  }

  const seeds = division.teams.map(({ id }) => toTeamSource(id));
  TEMPLATES[division.format].addStages(seeds, { options, isSeason, addStage });
  const [firstStage, ...laterStages] = stages;
  if (!firstStage) throw new Error(`The template of format ${division.format} added no stage`);
  return [firstStage, ...laterStages];
}
