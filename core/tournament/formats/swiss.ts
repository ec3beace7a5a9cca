import type { Source } from '@/core/schemas/tournament';
import { BYE } from '../draw/sheet';
import { between } from './choices';
import type { FormatRules } from './types';

export const UNPAIRED: Source = { kind: 'unpaired' };

/** Beyond this many rounds, a pairing without repeats may not exist. */
const safeRounds = (teamCount: number) => 2 * Math.floor(Math.ceil(teamCount / 2) / 2) + 1;

/** Every round has its courts and times from the start, and gets its teams when the last is over. */
export const swiss: FormatRules = {
  minTeams: 3,
  openTable: 'swiss',
  choices: (teamCount) => ({
    swissRounds: between(1, safeRounds(teamCount), Math.max(3, Math.ceil(Math.log2(teamCount)))),
  }),
  draw(sheet, seeds, { swissRounds }) {
    const half = Math.floor(seeds.length / 2);
    const opening = seeds.slice(0, half).flatMap((seed, at) => [seed, seeds[half + at] ?? BYE]);
    const bye = seeds.length % 2 === 1 ? [BYE] : [];
    for (let round = 1; round <= swissRounds; round++) {
      const field =
        round === 1 ? [...opening, ...seeds.slice(half * 2)] : seeds.map(() => UNPAIRED);
      sheet.addRound({ stage: 'swiss', group: 0, round }, [...field, ...bye]);
    }
  },
};
