import { randomUUID } from 'node:crypto';
import { applyAction, type LogAction } from '@/core/log/applyAction';
import { likelyOpening } from '@/core/match/lineup';
import { replay } from '@/core/match/replay';
import { unstartedMatch } from '@/core/match/state';
import type { MatchLog } from '@/core/schemas/event';
import type { MatchSetup } from '@/core/schemas/setup';

const MS_A_PRESS = 25_000;
const TIMEOUT_CHANCE = 0.04;

function nextPress(log: MatchLog, setup: Omit<MatchSetup, 'opening'>): LogAction {
  const state = replay(log).match?.state;
  if (!state)
    return {
      type: 'matchStart',
      payload: { ...setup, opening: likelyOpening(unstartedMatch(setup)) },
    };
  if (state.phase === 'beforeSet') return { type: 'setStart', payload: likelyOpening(state) };
  return {
    type: Math.random() < TIMEOUT_CHANCE ? 'timeout' : 'point',
    team: Math.random() < 0.54 ? 'A' : 'B',
  };
}

/** Plays random rallies from the timestamp `from` until the match ends or `until` is reached. */
export function playBetween(
  matchId: string,
  setup: Omit<MatchSetup, 'opening'>,
  from: number,
  until: number,
) {
  const deviceId = randomUUID();
  let log: MatchLog = [];
  for (let now = from; now < until && !replay(log).match?.state.ending; now += MS_A_PRESS) {
    const next = applyAction(log, nextPress(log, setup), {
      id: randomUUID(),
      matchId,
      deviceId,
      now,
    });
    if (next.ok) log = next.value;
  }
  return log;
}
