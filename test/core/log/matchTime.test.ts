import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { applyAction } from '@/core/log/applyAction';
import { isLateChange } from '@/core/log/lateChange';
import { getDeviceTime, getMatchTime } from '@/core/log/matchTime';
import { replay } from '@/core/match/replay';
import { statisticsOf } from '@/core/match/statistics';
import { start } from '@/test/support/table';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const POINT = { type: 'point', team: 'A' };

const getLastTime = (log) => Date.parse(log.at(-1).createdAt);

/** Applies `actions` a minute apart, on a device whose clock is `shiftMs` ahead of the log's. */
function applyEachMinute(
  initialLog,
  actions,
  { shiftMs, deviceId = initialLog[0].deviceId, elapsedMs = MINUTE_MS },
) {
  return actions.reduce((log, action, index) => {
    const now = getLastTime(initialLog) + (index + 1) * MINUTE_MS + shiftMs;
    return applyAction(log, action, {
      id: randomUUID(),
      matchId: log[0].matchId,
      deviceId,
      now,
      elapsedMs,
    }).value;
  }, initialLog);
}

describe('three rallies a minute apart', () => {
  const { log, deviceId } = start().play('AB');
  const playRallies = (options) => applyEachMinute(log, [POINT, POINT, POINT], options);
  const countMinutes = (options) =>
    Math.round((getLastTime(playRallies(options)) - getLastTime(log)) / MINUTE_MS);

  test.each([
    ['back an hour', -HOUR_MS],
    ['back seven minutes', -7 * MINUTE_MS],
    ['forward an hour', HOUR_MS],
    ['forward a year', 365 * DAY_MS + 7 * MINUTE_MS],
  ])('take three minutes after the clock is set %s', (_, shiftMs) => {
    expect(countMinutes({ shiftMs })).toBe(3);
  });

  test('take three minutes after a handover from a fast phone', () => {
    expect(countMinutes({ shiftMs: -10 * MINUTE_MS, deviceId: randomUUID() })).toBe(3);
  });

  test('lose only the first minute if no monotonic time is known, as after a restart', () => {
    expect(countMinutes({ shiftMs: -HOUR_MS, elapsedMs: 0 })).toBe(2);
  });

  test('include an interruption during which the device slept', () => {
    expect(countMinutes({ shiftMs: 40 * MINUTE_MS })).toBe(43);
  });

  test('keep the time of the device beside the match time', () => {
    const deviceTime = getDeviceTime(playRallies({ shiftMs: -HOUR_MS }).at(-1));
    expect(Date.parse(deviceTime)).toBe(getLastTime(log) + 3 * MINUTE_MS - HOUR_MS);
  });

  test('are followed by a countdown that runs, after the clock is set back', () => {
    const played = playRallies({ shiftMs: -HOUR_MS });
    const now = getLastTime(played) - HOUR_MS + 10_000;
    expect(getMatchTime(played, { deviceId, now }) - getLastTime(played)).toBe(10_000);
  });
});

describe('a finished match', () => {
  const { log, match } = start('beach').winSets('AA');
  const rescore = (shiftMs) =>
    replay(applyEachMinute(log, [{ type: 'undo' }, POINT], { shiftMs })).match;

  test.each([
    [10 * MINUTE_MS, false],
    [2 * DAY_MS, true],
  ])('changed %i ms after its end is a late change: %s', (delayMs, expected) => {
    expect(isLateChange(match, getLastTime(log) + delayMs)).toBe(expected);
  });

  test.each([90 * MINUTE_MS, 2 * DAY_MS])(
    'keeps its times when the last point is scored again after %i ms',
    (shiftMs) => {
      const rescored = rescore(shiftMs);
      expect([rescored.endedAt, statisticsOf(rescored)]).toEqual([
        match.endedAt,
        statisticsOf(match),
      ]);
    },
  );

  test('ends later when play resumes at once', () => {
    expect(Date.parse(rescore(0).endedAt)).toBe(getLastTime(log) + 2 * MINUTE_MS);
  });
});
