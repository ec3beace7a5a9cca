import assert from 'node:assert/strict';
import { summarize } from '@/core/log/summary';
import { publicPlay } from '@/core/public/play';
import type { MatchLog } from '@/core/schemas/event';
import { createCorrectionFlood, FLOOD_CORRECTIONS } from './correctionFlood';

const EVENT_COUNT = 10_000;
const SHORT_LOG_COUNT = 20;
/** Linear replay gives a ratio near 1, and a scan of all steps for each correction about 5. */
const MAX_COST_RATIO = 2.5;
const ATTEMPT_COUNT = 2;

/** Returns the least CPU milliseconds needed to derive what a server derives from the logs. */
function measureReplay(createLogs: () => MatchLog[]): number {
  const durations = Array.from({ length: ATTEMPT_COUNT }, () => {
    const logs = createLogs();
    const startUsage = process.cpuUsage();
    for (const log of logs) {
      assert.ok(summarize(log));
      assert.ok(publicPlay(log, false, Date.parse).board);
    }
    const { user, system } = process.cpuUsage(startUsage);
    return (user + system) / 1000;
  });
  return Math.min(...durations);
}

function checkReplayIsLinear() {
  for (const [kind, createCorrection] of Object.entries(FLOOD_CORRECTIONS)) {
    const createLogs = (logCount: number) => () =>
      Array.from({ length: logCount }, () =>
        createCorrectionFlood(EVENT_COUNT / logCount, createCorrection),
      );
    const shortLogsMs = measureReplay(createLogs(SHORT_LOG_COUNT));
    const longLogMs = measureReplay(createLogs(1));
    assert.ok(
      longLogMs < MAX_COST_RATIO * shortLogsMs,
      `${kind}: ${EVENT_COUNT} events took ${longLogMs} ms in one log, and ${shortLogsMs} ms in ${SHORT_LOG_COUNT} logs`,
    );
  }
  return Promise.resolve();
}

export const CORRECTION_CHECKS = {
  'a log of many corrections replays in linear time': checkReplayIsLinear,
};
