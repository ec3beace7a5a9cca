import assert from 'node:assert/strict';
import type { Page } from '@playwright/test';
import { summarize } from '@/core/log/summary';
import type { MatchEvent, MatchLog } from '@/core/schemas/event';
import { range } from '@/core/tournament/lists';
import { Scoreboard } from '@/test/e2e/support/scoreboard';
import { startQuickMatch } from '@/test/e2e/support/setup';
import { openTab } from '@/test/e2e/support/shell';
import type { SignedIn } from '@/test/support/signIn';
import { runUntilDead, type Remains } from './death';
import { openPhone, readStorage, waitForScore } from './phone';
import { eventually, PATIENCE_MS, type Checks, type Rig } from './rig';
import { assertOnDevice, assertOnServer, assertSame, matchIdIn } from './views';

/** A match is abandoned after this many events, since its start and end take the most writes. */
const MATCH_LENGTH = 8;

const LOG_KEY_PART = '/log/';

type Move = 'matchStart' | 'A' | 'B' | 'result';

const moveOf = ({ type, team }: MatchEvent) => (type === 'point' ? team : type);
const pointsIn = (log: MatchLog) => log.filter(({ type }) => type === 'point').length;
const isLive = (log: MatchLog) => summarize(log)?.status === 'live';

const nextMoves = ({ below }: Rig, log: MatchLog) =>
  range(MATCH_LENGTH + 1)
    .map((index): Move => {
      if (index === 0) return 'matchStart';
      return index === MATCH_LENGTH ? 'result' : below(2) ? 'A' : 'B';
    })
    .slice(log.length, log.length + 2 + below(4));

async function make(page: Page, move: Move) {
  const board = new Scoreboard(page);
  if (move === 'matchStart') {
    await openTab(page, 'Home');
    await startQuickMatch(page);
  } else if (move === 'result') {
    await board.fromMenu('Abandon match');
    await board.confirm('Abandon');
    await page.waitForURL(/result$/);
  } else {
    await board.half(move).click();
  }
}

/** Whatever was shown is stored, and nothing is stored but the moves made, each once and in order. */
function assertSurvived(before: MatchLog, made: Move[], after: MatchLog, shown: Remains) {
  assertSame('The log before the launch', after.slice(0, before.length), before);
  const added = after.slice(before.length).map(moveOf);
  assertSame('What was saved of the taps', added, made.slice(0, added.length));
  const points = pointsIn(after);
  assert.ok(points >= shown.points, `${shown.points} points were shown, and ${points} saved`);
  if (shown.path.includes('/match/')) assert.ok(after.length > 0, 'A match that was shown is lost');
  if (shown.path.endsWith('/result')) assert.ok(!isLive(after), 'A result that was shown is lost');
}

async function killAgainAndAgain(rig: Rig, session?: SignedIn) {
  const lastPage = await openPhone(rig, session && { session: JSON.stringify(session) });
  const finished: MatchLog[] = [];
  let log: MatchLog = [];
  let path = '/app/';
  let logWriteKillCount = 0;

  for (let kill = 0; kill < (rig.short ? 6 : 100); kill++) {
    const page = await lastPage.context().newPage();
    const [before, moves] = [log, nextMoves(rig, log)];
    // An account's event is written again when the server has it.
    const maxSteps = (moves.length + 1) * (session ? 4 : 2) + 2;
    const fate = {
      // Each move writes the log, so the first kill hits such a write for every seed and timing.
      keyFilter: kill === 0 ? LOG_KEY_PART : '',
      atStep: rig.below(kill === 0 ? moves.length * 2 : maxSteps),
      msAfterFirstTap: kill % 3 === 2 ? rig.below(300) : PATIENCE_MS,
    };
    const remains = await runUntilDead(page, path, fate, async () => {
      if (before.length > 0) await waitForScore(page, before);
      assert.equal(await page.evaluate('pointsShown()'), pointsIn(before));
      for (const move of moves) await make(page, move);
    });
    if (remains.interruptedKey?.includes(LOG_KEY_PART)) logWriteKillCount++;

    const device = await readStorage(remains.stored);
    const { unreadableCount, matchToResume } = device.device.state.getState();
    const [id, ...extra] = device
      .matchIds()
      .filter((each) => !finished.map(matchIdIn).includes(each));
    assert.deepEqual({ unreadableCount, extra }, { unreadableCount: 0, extra: [] });
    log = id ? await device.log(id) : [];
    assertSurvived(before, moves, log, remains);
    for (const each of id ? [...finished, log] : finished)
      await assertOnDevice('the phone', device, each);

    if (id && !isLive(log)) finished.push(log);
    if (!isLive(log)) [log, path] = [[], '/app/teams'];
    else path = matchToResume === id ? '/app/' : `/app/match/${id}`;
  }

  assert.ok(logWriteKillCount > 0, 'No kill hit the write of a match log');
  if (!session) return;
  await lastPage.goto('/app/');
  for (const each of [...finished, log].filter(({ length }) => length > 0)) {
    await eventually(() => assertOnServer(session.api, each));
  }
}

export const KILL_CHECKS: Checks = {
  "a guest's app killed at random moments": (rig) => killAgainAndAgain(rig),
  'a signed-in app killed at random moments': async (rig) =>
    killAgainAndAgain(rig, await rig.server.signIn()),
};
