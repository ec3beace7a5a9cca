import { describe, expect, it } from 'vitest';
import {
  buildTrialCard,
  createFormatEdit,
  listFormatSwitches,
} from '@/core/tournament/draft/formats';
import { setMainSetting } from '@/core/tournament/draft/mainSettings';
import { listStages } from '@/core/tournament/record';
import { createDraft, editDraft, organize, unwrap } from '@/test/support/tournaments';

describe('the switches of a format card', () => {
  const listTiers = (knockoutCount: number) =>
    listFormatSwitches(
      createDraft('playoffs', 12, { options: { groupCount: 2, knockoutCount } }).divisions[0],
    )
      .filter(({ toggledOptions }) => toggledOptions.knockoutCount)
      .map(({ name, isOn, toggledOptions }) => [name, isOn, toggledOptions.knockoutCount]);

  it('offer only silver at first', () => {
    expect(listTiers(1)).toEqual([['silver', false, 2]]);
  });

  it('offer bronze once silver is on', () => {
    expect(listTiers(2)).toEqual([
      ['silver', true, 1],
      ['bronze', false, 3],
    ]);
  });

  it('count the matches that a further stage would add', () => {
    const draft = createDraft('playoffs', 16);
    const edit = {
      type: 'setFormat',
      divisionId: draft.divisions[0].id,
      options: { knockoutCount: 2 },
    } as const;
    expect(unwrap(buildTrialCard(draft, edit)).matches).toBe(24 + 7 + 7);
  });
});

it('a card over the limit counts the matches of every stage', () => {
  const draft = createDraft('playoffs', 120);
  const edit = {
    type: 'setFormat',
    divisionId: draft.divisions[0].id,
    options: { groupCount: 2, legs: 2 },
  } as const;
  expect(buildTrialCard(draft, edit)).toMatchObject({
    error: { code: 'tooManyFixtures', count: 2 * 60 * 59 + 3 },
  });
});

it('playoffs chosen during a round-robin keep its results', () => {
  const day = organize('roundRobin', 8).win('T1', 'T2');
  const { changes } = day.preview(
    createFormatEdit(day.division, 'playoffs', { keepsGroups: true }),
  );
  expect([changes.discarded.length, changes.removed.length, changes.added.length]).toEqual([
    0, 0, 3,
  ]);
});

it('a main setting leaves a stage that has its own value', () => {
  const draft = createDraft('playoffs', 16, { options: { knockoutCount: 2 } });
  const edited = editDraft(draft, {
    type: 'editStage',
    stageId: listStages(draft)[1].id,
    fields: { matchMinutes: 70 },
  });
  const stages = listStages(unwrap(setMainSetting(edited, 'matchMinutes', 30)));
  expect(stages.map(({ matchMinutes }) => matchMinutes)).toEqual([30, 70, 30]);
});
