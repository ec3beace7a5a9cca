import type { SkippedEvent } from '@/core/log/violation';
import { actionSchema } from '@/core/schemas/action';
import type { MatchLog } from '@/core/schemas/event';
import { sharedRally } from '../sharedParts';
import { applyCorrection } from './applyCorrection';
import type { Step } from './step';
import { StepIndex } from './stepIndex';

/** What Undo leaves of a typed result or a default. Nothing has begun, so a new start replaces it. */
export function isBareStart([first, second]: readonly Pick<Step, 'action'>[]): boolean {
  return !second && first?.action.type === 'matchStart' && !first.action.payload.opening;
}

/** Visits the newest step first, so that a reversal which is itself reversed has no effect. */
function markReversedCorrections(steps: readonly Step[]) {
  const reversedIds = new Set<string>();
  for (const step of [...steps].reverse()) {
    if (step.action.type !== 'correction') continue;
    const correction = step.action.payload;
    if (reversedIds.has(step.event.id)) step.isRemoved = true;
    else if (correction.kind === 'reverse') reversedIds.add(correction.targetId);
  }
}

/** Lists each step before its `followers`. It is iterative, because they can nest deeply. */
function flattenSteps(roots: readonly Step[]): Step[] {
  const steps: Step[] = [];
  const stack = [...roots].reverse();
  for (let step = stack.pop(); step; step = stack.pop()) {
    steps.push(step);
    for (const follower of step.followers ?? []) stack.push(follower);
  }
  return steps;
}

/** Returns the step after which a rotation fault that reopens its set takes effect. */
const findFaultAnchor = (index: StepIndex, { action }: Step) =>
  action.type === 'correction' && action.payload.kind === 'rotationFault'
    ? index.findById(action.payload.lastPointId)
    : undefined;

/** Parses `events` and applies their corrections. Returns the steps in the order of play. */
export function resolveSteps(events: MatchLog): { steps: Step[]; skipped: SkippedEvent[] } {
  const skipped: SkippedEvent[] = [];
  const parsedSteps: Step[] = [];
  for (const event of events) {
    const action = sharedRally(event) ?? actionSchema.safeParse(event).data;
    if (action) parsedSteps.push({ event, action });
    else skipped.push({ event, violation: { code: 'unreadable' } });
  }
  markReversedCorrections(parsedSteps);

  // Most matches have no correction, and so need no index.
  const hasCorrections = parsedSteps.some(({ action }) => action.type === 'correction');
  let index = new StepIndex();
  let roots: Step[] = [];
  for (const step of parsedSteps) {
    const { event, action } = step;
    if (action.type === 'matchStart' && isBareStart(roots)) {
      index = new StepIndex();
      roots = [];
    }
    const violation = action.type === 'correction' && applyCorrection(index, step, action.payload);
    if (violation) {
      skipped.push({ event, violation });
      continue;
    }
    const anchor = findFaultAnchor(index, step);
    if (anchor) {
      step.event = { ...event, createdAt: anchor.event.createdAt };
      (anchor.followers ??= []).push(step);
    } else roots.push(step);
    if (hasCorrections) index.add(step);
  }
  return { steps: hasCorrections ? flattenSteps(roots) : roots, skipped };
}
