import { randomUUID } from 'node:crypto';
import { applyAction, type LogAction } from '@/core/log/applyAction';
import { placesOf, serverOf } from '@/core/match/court';
import { PRESETS } from '@/core/match/presets';
import { replay, type Match } from '@/core/match/replay';
import { teamForMatch } from '@/core/match/roster';
import { bySide, scoreText, SIDES, type Side, type Sides } from '@/core/match/sides';
import { setScores, type MatchState } from '@/core/match/state';
import type { MatchLog } from '@/core/schemas/event';
import type { MatchSetup, SetOpening } from '@/core/schemas/setup';
import { createScoreSheet } from '@/core/scoreSheet/scoreSheet';
import { getViolationText } from '@/lib/i18n/matchWords';
import { translatorFor } from '@/lib/i18n/catalogues';
import { readRallyOrder } from './matchesServiceRounds';
import type { RecordedMatch, RecordedRally, RecordedSet } from './recordedMatch';

const rotationOf = (set: RecordedSet, side: Side) => [
  ...set.lineups[side],
  ...set.actions.flatMap((action) =>
    'in' in action && action.substitution === side ? action.in : [],
  ),
];

const liberosOf = ({ liberos }: RecordedMatch, side: Side) => [...new Set(liberos?.[side])];

/** A record lists whoever was libero at any time; one who plays in a set's rotation is none in that set. */
const liberosIn = (recorded: RecordedMatch, set: RecordedSet, side: Side) =>
  liberosOf(recorded, side).filter((player) => !rotationOf(set, side).includes(player));

function setupOf(recorded: RecordedMatch): MatchSetup {
  const isCollege = recorded.discipline === 'indoor' && recorded.fivbSubstitutions === false;
  const preset = PRESETS[isCollege ? 'usCollege' : recorded.discipline];
  const format = { ...preset, liberosEachSet: true, ...recorded.format };
  const teams = bySide((side) => {
    const listed =
      recorded.players?.[side] ?? recorded.sets.flatMap((set) => rotationOf(set, side));
    const players = [...new Set([...listed, ...liberosOf(recorded, side)])].map((number) => ({
      number,
      name: '',
      role: 'player' as const,
    }));
    return teamForMatch({ id: randomUUID(), name: side, colour: '#000000', players }, format);
  });
  return { format, teams, opening: null };
}

function openingOf(recorded: RecordedMatch, set: RecordedSet, maxLiberos: number): SetOpening {
  const lineups = bySide((side) => ({
    positions: set.lineups[side],
    liberos: liberosIn(recorded, set, side).slice(0, maxLiberos),
  }));
  return { lineups, firstServer: set.firstServer, left: 'A' };
}

function pressOf(action: RecordedSet['actions'][number]): LogAction {
  if ('point' in action) return { type: 'point', team: action.point };
  if ('timeout' in action) return { type: 'timeout', team: action.timeout };
  return {
    type: 'substitution',
    team: action.substitution,
    payload: { playerIn: action.in, playerOut: action.out },
  };
}

function compare(what: string, ours: unknown, recorded: unknown) {
  if (String(ours) !== String(recorded))
    throw new Error(`${what} is ${ours}, recorded as ${recorded}`);
}

function compareRally(
  state: MatchState,
  { servedBy, court }: RecordedRally,
  liberos: Sides<number[]>,
) {
  if (servedBy) {
    const [team, player] = servedBy;
    compare('the serving team', state.serving, team);
    // Records hold no libero replacements, so a serving libero stands for the player in I.
    if (player !== null && !(state.format.liberoServes && liberos[team].includes(player)))
      compare('the server', serverOf(state), player);
  }
  for (const side of SIDES) {
    const rotation = placesOf(state, side).map(({ regular }) => regular);
    if (court?.[side]) compare(`the court of ${side}`, rotation, court[side]);
  }
}

function compareScoreSheet(match: Match, recorded: RecordedMatch) {
  const { sets } = createScoreSheet(match, {
    court: '',
    referee: '',
    remarks: '',
    scheduledAt: null,
  });
  for (const [index, { actions }] of recorded.sets.entries()) {
    const rallyOrder = actions
      .flatMap((action) => ('point' in action ? action.point : []))
      .join('');
    const figures = sets[index];
    compare(
      `the order of rallies in set ${index + 1}`,
      figures && readRallyOrder(figures),
      rallyOrder,
    );
  }
}

function getMatch(log: MatchLog): Match {
  const { match } = replay(log);
  if (!match) throw new Error('the match did not start');
  return match;
}

export function firstDifference(recorded: RecordedMatch): string | null {
  const ids = { matchId: randomUUID(), deviceId: randomUUID() };
  let log: MatchLog = [];
  let place = 'the start';

  function enter(pressed: LogAction): MatchState {
    const next = applyAction(log, pressed, { ...ids, id: randomUUID(), now: Date.now() });
    if (!next.ok)
      throw new Error(
        `${pressed.type} refused: ${getViolationText(translatorFor('en'), next.error)}`,
      );
    log = next.value;
    return getMatch(log).state;
  }

  try {
    let state = enter({ type: 'matchStart', payload: setupOf(recorded) });
    for (const [setIndex, set] of recorded.sets.entries()) {
      place = `the start of set ${setIndex + 1}`;
      state = enter({
        type: 'setStart',
        payload: openingOf(recorded, set, state.format.maxLiberos),
      });
      const liberos = bySide((side) => liberosIn(recorded, set, side));
      const score = () => scoreText(setScores(state)[setIndex] ?? state.score);
      for (const [index, action] of set.actions.entries()) {
        place = `set ${setIndex + 1}, action ${index + 1}`;
        if (state.phase !== 'playing') throw new Error(`the set has ended at ${score()}`);
        if ('point' in action) compareRally(state, action, liberos);
        state = enter(pressOf(action));
        if ('point' in action && action.score)
          compare('the score', score(), action.score.join('–'));
      }
      place = `the end of set ${setIndex + 1}`;
      if (set.score) compare('the set', score(), set.score.join('–'));
      // Only a match with no winner can break off, and only in its last set.
      if (state.phase === 'playing' && (recorded.winner || set !== recorded.sets.at(-1)))
        throw new Error(`the set is unfinished at ${score()}`);
    }
    if (recorded.winner !== undefined) compare('the winner', state.winner, recorded.winner);
    place = 'the score sheet';
    compareScoreSheet(getMatch(log), recorded);
    return null;
  } catch (error) {
    return `${place}: ${(error as Error).message}`;
  }
}
