import { expect, test } from 'vitest';
import { rulesFormSchema, toRulesFormValues } from '@/components/setup/rules/rulesForm';
import { presetNameOf, PRESETS } from '@/core/match/presets';

const parseEdited = (preset, change) =>
  rulesFormSchema.safeParse({ ...toRulesFormValues(PRESETS[preset]), ...change });

test.each(Object.keys(PRESETS))('saving the unedited form keeps the preset %s', (preset) => {
  expect(presetNameOf(parseEdited(preset, {}).data)).toBe(preset);
});

test('the last of fixed sets follows the length of the others', () => {
  expect(parseEdited('indoorThreeSets', { pointsPerSet: 21 }).data.decidingSetPoints).toBe(21);
});

test('an empty field that a single set hides is no error', () => {
  expect(parseEdited('indoor', { setsToWin: 1, decidingSetPoints: null }).success).toBe(true);
});

test('clearing the minutes removes the time limit', () => {
  const timeLimit = { ...PRESETS.indoorTimed.timeLimit, minutes: null };
  expect(parseEdited('indoorTimed', { timeLimit }).data).not.toHaveProperty('timeLimit');
});
