import { likelyOpening } from '@/core/match/lineup';
import { PRESETS, type PresetName } from '@/core/match/presets';
import { teamForMatch } from '@/core/match/roster';
import { SIDES } from '@/core/match/sides';
import { unstartedMatch, type MatchState } from '@/core/match/state';
import type { MatchLog } from '@/core/schemas/event';
import type { MatchFormat } from '@/core/schemas/format';
import type { Team } from '@/core/schemas/team';
import { createSeededRandom } from '@/core/tournament/random';
import { Table } from '@/test/support/table';

/** The browser in the pictures is this device, so that it is not asked to take matches over. */
export const DEVICE_ID = '5c02e2b0-0000-4000-8000-000000000001';
const LIBERO = 14;

export function begin(preset: PresetName | MatchFormat, [a, b]: Team[], matchId?: string) {
  if (!a || !b) throw new Error('A match takes two teams');
  const format = typeof preset === 'string' ? PRESETS[preset] : preset;
  const setup = { format, teams: { A: teamForMatch(a, format), B: teamForMatch(b, format) } };
  const payload = { ...setup, opening: likelyOpening(unstartedMatch(setup)) };
  return new Table([], DEVICE_ID, matchId).press({ type: 'matchStart', payload });
}

const isOver = ({ phase }: MatchState) => phase === 'over';

/** Rallies that look real, and are the same in every run. */
export function playOn(table: Table, seed: number, isFarEnough = isOver) {
  const random = createSeededRandom(seed);
  while (!isFarEnough(table.state)) {
    table =
      table.state.phase === 'beforeSet' ? table.nextSet() : table.play(random() < 0.52 ? 'A' : 'B');
  }
  return table;
}

/** One set all, and 18–16 with both liberos on. */
export function intoThirdSet(begun: Table) {
  const level = begun.playTo(25, 21).nextSet().playTo(23, 25).nextSet();
  let table = level.play('AABAAABBABBBB').timeout('A').sub('A', 9, 2);
  table = table.play('BBABAABAAAA').timeout('B').play('BABBAABAB');
  for (const side of SIDES) table = table.libero(side, LIBERO, table.court(side).at(-1) ?? 0);
  return table.play('A');
}

/** The same log, as if its last press was made at this time. */
export function endingAt(log: MatchLog, time: number): MatchLog {
  const shift = time - Date.parse(log.at(-1)?.createdAt ?? '');
  return log.map((event) => ({
    ...event,
    createdAt: new Date(Date.parse(event.createdAt) + shift).toISOString(),
  }));
}
