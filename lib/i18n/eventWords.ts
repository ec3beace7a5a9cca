import { actionSchema } from '@/core/schemas/action';
import type { MatchEvent } from '@/core/schemas/event';
import { entryText, type Names } from './matchWords';
import type { Translate } from './translate';

const EVENT_TYPES = [...actionSchema.options.map(({ shape }) => shape.type.value), 'undo' as const];

/** One or two words, as on the Undo button. */
export const eventTypeText = (t: Translate, event: MatchEvent) =>
  t(`eventType.${EVENT_TYPES.find((type) => type === event.type) ?? 'unknown'}`);

/** The history's line for an event outside it: a skipped one, or one side of a conflict. */
export function eventText(t: Translate, teams: Names, event: MatchEvent): string {
  if (event.type === 'signature') return t('signature.title');
  const action = actionSchema.safeParse(event).data;
  return action ? entryText(t, teams, { action, event }) : eventTypeText(t, event);
}
