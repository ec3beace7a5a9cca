import { expect, it } from 'vitest';
import { listStages } from '@/core/tournament/record';
import { createCriterion, RANKING_PRESETS } from '@/core/tournament/standings/presets';
import {
  getCardExplanation,
  getPeriodText,
  getRankingRuleText,
  getStageTitle,
} from '@/lib/i18n/editorWords';
import { translatorFor } from '@/lib/i18n/catalogues';
import { createDraft } from '@/test/support/tournaments';

const t = translatorFor('en');

it.each([
  [{}, /^Lose twice and you are out\. /],
  [{ secondFinal: false }, /One match decides the final/],
  [{ semiFinals: true }, /semi-finals and a final/],
])('explains double elimination with the options %o', (options, expected) => {
  expect(getCardExplanation(t, createDraft('doubleElim', 8, { options }).divisions[0])).toMatch(
    expected,
  );
});

it('tells the knockouts of a crossover apart by their places', () => {
  const titles = listStages(createDraft('crossover', 8)).map((stage) => getStageTitle(t, stage));
  expect(titles).toEqual(['Group stage', 'Places 1–4', 'Places 5–8']);
});

it.each([
  [{ date: null, from: null, until: '10:00' }, /^Before 10:00$/],
  [{ date: null, from: '17:00', until: null }, /^After 17:00$/],
  [{ date: '2027-06-05', from: '12:00', until: '14:00' }, /5 Jun · 12:00–14:00$/],
  [{ date: '2027-06-05', from: null, until: null }, /5 Jun$/],
])('describes the unavailability %o', (period, expected) => {
  expect(getPeriodText(t, 'en', period)).toMatch(expected);
});

it('lists the criteria of an edited ranking rule in order', () => {
  const criteria = [createCriterion('headToHead'), createCriterion('wins')];
  expect(getRankingRuleText(t, { ...RANKING_PRESETS.spec, criteria })).toBe('Head-to-head · Wins');
});
