import type { RosterEntry } from '@/core/schemas/setup';
import type { Side } from '../sides';
import { isCounted, type Step } from './step';

interface LatePlayer {
  step: Step;
  team: Side;
  player: RosterEntry;
}

/** Drops the leading steps that no longer count, so that no later call visits them again. */
function findFirstCounted(queue: Step[] = []): Step | undefined {
  while (queue[0] && !isCounted(queue[0])) queue.shift();
  return queue[0];
}

/** The steps read so far. Every lookup takes amortized constant time, which keeps replay linear. */
export class StepIndex {
  private readonly stepsById = new Map<string, Step>();
  private readonly positions = new Map<Step, number>();
  private readonly matchStarts: Step[] = [];
  private readonly setStarts = new Map<number, Step[]>();
  private latePlayers: LatePlayer[] = [];
  insertedCount = 0;

  add(step: Step) {
    const { event, action } = step;
    this.stepsById.set(event.id, step);
    this.positions.set(step, this.positions.size);
    if (step.edit === 'inserted') this.insertedCount++;
    if (action.type === 'matchStart') this.matchStarts.push(step);
    if (action.type === 'setStart') {
      if (!this.setStarts.has(event.set)) this.setStarts.set(event.set, []);
      this.setStarts.get(event.set)?.push(step);
    }
    if (action.type === 'correction' && action.payload.kind === 'addPlayer')
      this.latePlayers.push({ step, team: action.payload.team, player: action.payload.player });
  }

  findById(id: string | undefined) {
    return id === undefined ? undefined : this.stepsById.get(id);
  }

  findMatchStart() {
    return findFirstCounted(this.matchStarts);
  }

  findSetStart(set: number) {
    return findFirstCounted(this.setStarts.get(set));
  }

  hasSetStartAfter(set: number) {
    return [...this.setStarts.keys()].some((other) => other > set && this.findSetStart(other));
  }

  /** Lists the players who were added to the roster of `team` after the step `since`. */
  listLatePlayers(team: Side, since: Step): RosterEntry[] {
    const getPosition = (step: Step) => this.positions.get(step) ?? 0;
    this.latePlayers = this.latePlayers.filter(({ step }) => isCounted(step));
    return this.latePlayers
      .filter((late) => late.team === team && getPosition(late.step) > getPosition(since))
      .map(({ player }) => player);
  }
}
