import { describe, expect, it } from 'vitest';
import { tournamentSettingsSchema } from '@/core/schemas/tournament';
import { getFinishTime } from '@/core/tournament/view/queries';
import { isAfterLastDay, minutesAfter } from '@/core/tournament/clock';
import { createDraft, organize } from '@/test/support/tournaments';

const createDraft = (endDate) => createDraft('roundRobin', 4, { startDate: '2027-06-05', endDate });

describe('a tournament in Berlin that starts on 2027-06-05', () => {
  it.each([
    [null, true],
    ['2027-06-05', true],
    ['2027-06-04', false],
  ])('with endDate %s is valid: %s', (endDate, expected) => {
    expect(tournamentSettingsSchema.safeParse(createDraft(endDate)).success).toBe(expected);
  });

  it.each([
    [null, '2027-06-05T21:59:00.000Z', false],
    [null, '2027-06-05T22:01:00.000Z', true],
    ['2027-06-06', '2027-06-05T22:01:00.000Z', false],
  ])('with endDate %s is overrun at %s: %s', (endDate, instant, expected) => {
    expect(isAfterLastDay(createDraft(endDate), instant)).toBe(expected);
  });
});

it('excludes a second final from the finish time', () => {
  const { tournament, view } = organize('doubleElim', 5, { options: { secondFinal: true } });
  const final = view.fixtures.find(({ stage }) => stage === 'final');
  const expected = minutesAfter(final.time, tournament.matchMinutes);
  expect(getFinishTime(tournament, view.fixtures)).toBe(expected);
});
