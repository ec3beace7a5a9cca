import type { Source } from '@/core/schemas/tournament';
import { BYE, type Heading, type Sheet } from './sheet';

/** The seed (from 0) on each line of a draw padded to a power of 2: 0, 7, 3, 4, 1, 6, 2, 5. */
export function seedLines(entrants: number): number[] {
  let lines = [0];
  while (lines.length < entrants) {
    const last = lines.length * 2 - 1;
    lines = lines.flatMap((seed) => [seed, last - seed]);
  }
  return lines;
}

export const paddedDraw = (seeds: Source[]) =>
  seedLines(seeds.length).map((seed) => seeds[seed] ?? BYE);

export function addKnockout(sheet: Sheet, field: Source[], thirdPlace: boolean, round = 1) {
  if (field.length < 2) return;
  const stage = 'knockout';
  const { winners, losers } = sheet.addRound(
    { stage, round, places: [1, field.length / 2 + 1] },
    field,
  );
  if (thirdPlace && field.length === 4) {
    sheet.add({ stage, round: round + 1, places: [3, 4] }, losers);
  }
  addKnockout(sheet, winners, thirdPlace, round + 1);
}

/** Winners and losers both play on, until every place from `best` down has a team. */
export function addPlacement(sheet: Sheet, heading: Heading, field: Source[], best: number) {
  if (field.length < 2) return;
  const lower = best + field.length / 2;
  const { winners, losers } = sheet.addRound({ ...heading, places: [best, lower] }, field);
  const next = { ...heading, round: heading.round + 1 };
  addPlacement(sheet, next, losers, lower);
  addPlacement(sheet, next, winners, best);
}
