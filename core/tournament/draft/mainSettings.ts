import { dequal } from 'dequal';
import type { StageSettings } from '@/core/schemas/stage';
import type { Tournament } from '@/core/schemas/tournament';
import { listStages } from '../record';
import { editDraft, getDivisionOrFirst } from './editDraft';

type MainSettings = Pick<StageSettings, 'matchFormat' | 'matchMinutes' | 'rankingRule'>;

/** The settings that stand for the whole tournament: those of its first stage. */
export const getMainSettings = (tournament: Tournament): MainSettings =>
  getDivisionOrFirst(tournament).stages[0];

/** Sets `key` in the first stage, and in every stage that has the same value as the first. */
export function setMainSetting<Key extends keyof MainSettings>(
  draft: Tournament,
  key: Key,
  value: MainSettings[Key],
) {
  const currentValue = getMainSettings(draft)[key];
  const stages = listStages(draft).filter((stage) => dequal(stage[key], currentValue));
  return editDraft(
    draft,
    stages.map(({ id }) => ({ type: 'editStage', stageId: id, fields: { [key]: value } })),
  );
}
