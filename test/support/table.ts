import { randomUUID } from 'node:crypto';
import { applyAction, type LogAction } from '@/core/log/applyAction';
import type { MatchViolation } from '@/core/log/violation';
import { placesOf, serverOf } from '@/core/match/court';
import { likelyOpening } from '@/core/match/lineup';
import { PRESETS, type PresetName } from '@/core/match/presets';
import { replay, type Match } from '@/core/match/replay';
import { teamForMatch } from '@/core/match/roster';
import { bySide, scoreText, type Side } from '@/core/match/sides';
import { unstartedMatch } from '@/core/match/state';
import type { Correction } from '@/core/schemas/correction';
import type { MatchResult } from '@/core/schemas/matchResult';
import type { Misconduct, Person } from '@/core/schemas/playAction';
import type { MatchLog } from '@/core/schemas/event';
import type { MatchFormat } from '@/core/schemas/format';
import type { MatchSetup, SetOpening } from '@/core/schemas/setup';

const FIRST_WHISTLE = Date.UTC(2027, 0, 9, 18);
const MS_A_PRESS = 25_000;

const BADGES = {
  A: { name: 'Harbour City', colour: '#1F66E0' },
  B: { name: 'Northside', colour: '#CF3238' },
};

interface SetupOptions {
  format?: Partial<MatchFormat>;
  opening?: Partial<SetOpening>;
  /** Both rosters are numbered from 1 to this. */
  rosterSize?: number;
  liberos?: number[];
}

export function setupFor(preset: PresetName = 'indoor', options: SetupOptions = {}): MatchSetup {
  const { liberos = [], rosterSize = Math.max(0, ...liberos) } = options;
  const format = { ...PRESETS[preset], ...options.format };
  const players = Array.from({ length: rosterSize }, (_, index) => ({
    number: index + 1,
    name: `Player ${index + 1}`,
    role: liberos.includes(index + 1) ? ('libero' as const) : ('player' as const),
  }));
  const teams = bySide((side) =>
    teamForMatch({ id: randomUUID(), ...BADGES[side], players }, format),
  );
  return {
    format,
    teams,
    opening: { ...likelyOpening(unstartedMatch({ format, teams })), ...options.opening },
  };
}

/** A scorer's table in one line: `start('beach').play('AABAB').undo()`. A refused press throws. */
export class Table {
  constructor(
    readonly log: MatchLog = [],
    readonly deviceId: string = randomUUID(),
    readonly matchId: string = log[0]?.matchId ?? randomUUID(),
  ) {}

  get match(): Match {
    const { match } = replay(this.log);
    if (!match) throw new Error('The log holds no match');
    return match;
  }

  get state() {
    return this.match.state;
  }

  get score() {
    return scoreText(this.state.score);
  }

  /** As "B2": the serving team and shirt number. */
  get server() {
    return `${this.state.serving}${serverOf(this.state)}`;
  }

  court(side: Side) {
    return placesOf(this.state, side).map(({ player }) => player);
  }

  private attempt(pressed: LogAction) {
    const { log, matchId, deviceId } = this;
    return applyAction(log, pressed, {
      id: randomUUID(),
      matchId,
      deviceId,
      now: FIRST_WHISTLE + log.length * MS_A_PRESS,
    });
  }

  checkAction(pressed: LogAction): MatchViolation | null {
    const result = this.attempt(pressed);
    return result.ok ? null : result.error;
  }

  press(pressed: LogAction): Table {
    const result = this.attempt(pressed);
    if (!result.ok) throw new Error(result.error.code);
    return new Table(result.value, this.deviceId);
  }

  /** Each letter is the winner of one rally. */
  play(winners: string): Table {
    return [...winners].reduce<Table>(
      (table, team) => table.press({ type: 'point', team: team as Side }),
      this,
    );
  }

  /** Trades rallies, then lets the leader run on to this score. */
  playTo(a: number, b: number): Table {
    const [needA, needB] = [a - this.state.score.A, b - this.state.score.B];
    const traded = Math.min(needA, needB);
    return this.play('BA'.repeat(traded) + 'A'.repeat(needA - traded) + 'B'.repeat(needB - traded));
  }

  nextSet(opening: Partial<SetOpening> = {}) {
    return this.press({ type: 'setStart', payload: { ...likelyOpening(this.state), ...opening } });
  }

  /** Each letter is the winner of one set, who takes every rally. Ends in the interval. */
  winSets(winners: string): Table {
    return [...winners].reduce<Table>((before, team) => {
      let table = before.state.phase === 'beforeSet' ? before.nextSet() : before;
      while (table.state.phase === 'playing') table = table.play(team);
      return table;
    }, this);
  }

  undo(times = 1): Table {
    return times === 0 ? this : this.press({ type: 'undo' }).undo(times - 1);
  }

  timeout(team: Side) {
    return this.press({ type: 'timeout', team });
  }

  sub(team: Side, playerIn: number, playerOut: number, exceptional?: true) {
    return this.press({
      type: 'substitution',
      team,
      payload: { playerIn, playerOut, ...(exceptional && { exceptional }) },
    });
  }

  libero(team: Side, playerIn: number, playerOut: number) {
    return this.press({ type: 'libero', team, payload: { kind: 'replace', playerIn, playerOut } });
  }

  card(kind: Misconduct, team: Side, person: Person) {
    return this.press({ type: 'sanction', team, payload: { kind, person } });
  }

  correct(payload: Correction) {
    return this.press({ type: 'correction', payload });
  }

  result(payload: MatchResult) {
    return this.press({ type: 'result', payload });
  }
}

export const start = (preset?: PresetName, options?: SetupOptions) =>
  new Table().press({ type: 'matchStart', payload: setupFor(preset, options) });

/** A finished five-set match of 300 events, with timeouts, substitutions, liberos and cards. */
export function fiveSetMatch(table = start('indoor', { liberos: [13, 14] })): Table {
  for (const [index, winner] of (['A', 'B', 'A', 'B', 'A'] as const).entries()) {
    if (index > 0) table = table.nextSet();
    table = table
      .libero('A', 13, 5)
      .libero('B', 14, 6)
      .play('AABBBAABAB')
      .timeout('A')
      .timeout('B');
    for (const team of ['A', 'B'] as const) {
      table = table
        .sub(team, 7, 1)
        .sub(team, 8, 2)
        .play('BAAB')
        .sub(team, 1, 7)
        .sub(team, 9, 3)
        .timeout(team);
    }
    if (index === 1) table = table.card('warning', 'A', 4).card('penalty', 'B', 'coach');
    const level = [23, 24, 24, 23, 13][index] ?? 0;
    table = table.playTo(level, level).play(winner + winner);
  }
  return table;
}
