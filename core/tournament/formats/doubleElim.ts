import type { Source } from '@/core/schemas/tournament';
import { paddedDraw } from '../draw/knockout';
import { BYE, type Sheet } from '../draw/sheet';
import type { FormatRules } from './types';

/** Reversed in one round and with its halves exchanged in the next, so that no two drops line up. */
function crosswise(losers: Source[], round: number): Source[] {
  const order = round % 4 < 2 ? losers : [...losers].reverse();
  const half = Math.floor(order.length / 2);
  return round % 4 === 0 || round % 4 === 3
    ? [...order.slice(half), ...order.slice(0, half)]
    : order;
}

/** Takes the losers of each winners' round, and returns the one that survives. */
function addLosersSide(sheet: Sheet, [first = [], ...drops]: Source[][]): Source[] {
  let round = 0;
  let remaining = first.length * 2;
  const play = (field: Source[]) => {
    round += 1;
    remaining -= field.length / 2;
    return sheet.addRound({ stage: 'losers', round, places: [1, remaining + 1] }, field).winners;
  };
  return drops.reduce((alive, losers, index) => {
    const survivors = play(alive);
    return play(crosswise(losers, index + 2).flatMap((loser, at) => [loser, survivors[at] ?? BYE]));
  }, first);
}

export const doubleElim: FormatRules = {
  minTeams: 3,
  laterStage: 'lastRounds',
  choices: () => ({ secondFinal: true }),
  draw(sheet, seeds, { secondFinal }) {
    let unbeaten = paddedDraw(seeds);
    const drops: Source[][] = [];
    while (unbeaten.length > 1) {
      const round = drops.length + 1;
      // Where its losers end if they lose their next match too.
      const exit = (round === 1 ? 0.75 : 1) * unbeaten.length + 1;
      const played = sheet.addRound({ stage: 'winners', round, places: [1, exit] }, unbeaten);
      unbeaten = played.winners;
      drops.push(played.losers);
    }

    const round = drops.length + 1;
    const finalists = [...unbeaten, ...addLosersSide(sheet, drops)];
    const { winner, loser } = sheet.add({ stage: 'final', round, places: [1, 2] }, finalists);
    if (secondFinal) {
      sheet.add({ stage: 'secondFinal', round: round + 1, places: [1, 2] }, [winner, loser]);
    }
  },
};
