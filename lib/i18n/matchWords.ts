import type { MatchViolation } from '@/core/log/violation';
import type { HistoryEntry } from '@/core/match/replay';
import { scoreText, type Side, type Sides } from '@/core/match/sides';
import type { Effect } from '@/core/match/state';
import type { Action } from '@/core/schemas/action';
import type { Correction } from '@/core/schemas/correction';
import type { Person } from '@/core/schemas/playAction';
import { getLengthText } from './formatWords';
import type { Translate } from './translate';

export type Names = Sides<{ name: string }>;

export const getViolationText = (t: Translate, { code, broken, ...values }: MatchViolation) =>
  t(`refusal.${code}`, values);

export const personText = (t: Translate, person: Person) =>
  typeof person === 'number' ? t('person.player', { player: person }) : t(`person.${person}`);

/** The team that an action's text names. */
export function teamNamedBy(action: Action): Side | null {
  if ('team' in action) return action.team;
  if (action.type === 'sideSwitch') return null;
  if (action.type === 'matchStart') return action.payload.opening?.firstServer ?? null;
  const { payload } = action;
  if ('firstServer' in payload) return payload.firstServer;
  if ('loser' in payload) return payload.loser;
  if ('winner' in payload) return payload.winner;
  return 'team' in payload ? payload.team : null;
}

function correctionValues(correction: Correction): Record<string, number> {
  if (correction.kind === 'opening') return { set: correction.set };
  if (correction.kind === 'cancelPoints') return { count: correction.count };
  return correction.kind === 'addPlayer' ? { player: correction.player.number } : {};
}

/** A line of the history. It names players by number only, so public pages can show it. */
export function entryText(
  t: Translate,
  teams: Names,
  { action, event }: { action: Action; event: { set: number } },
): string {
  const side = teamNamedBy(action);
  const team = side ? teams[side].name : '';
  switch (action.type) {
    case 'point':
    case 'timeout':
    case 'sideSwitch':
      return t(`event.${action.type}`, { team });
    case 'matchStart':
    case 'setStart':
      return side ? t('event.setStart', { team, set: event.set }) : t('eventType.matchStart');
    case 'substitution': {
      const { exceptional, ...players } = action.payload;
      return t(exceptional ? 'event.exceptionalSubstitution' : 'event.substitution', {
        ...players,
        team,
      });
    }
    case 'sanction': {
      const sanction = t(`sanction.${action.payload.kind}`);
      if (!('person' in action.payload)) return t('event.delay', { sanction, team });
      return t('event.sanction', { sanction, team, person: personText(t, action.payload.person) });
    }
    case 'libero':
      return t(`event.libero.${action.payload.kind}`, { ...action.payload, team });
    case 'shortHanded':
      return t(`event.shortHanded.${action.payload.kind}`, { player: action.payload.player, team });
    case 'clock':
      return t(`event.clock.${action.payload.kind}`);
    case 'lengthChange':
      return t('event.lengthChange', { format: getLengthText(t, action.payload) });
    case 'setEnd':
      return t(`event.setEnd.${action.payload.kind}`, { team });
    case 'result':
      return t(`event.result.${action.payload.kind}`, { team });
    case 'correction':
      return t(`event.correction.${action.payload.kind}`, {
        ...correctionValues(action.payload),
        team,
      });
  }
}

export function effectText(t: Translate, teams: Names, effect: Effect): string {
  if (effect.kind === 'setDrawn')
    return t('effect.setDrawn', { set: effect.set, score: scoreText(effect.score) });
  if (!('team' in effect)) return t(`effect.${effect.kind}`);
  const team = teams[effect.team].name;
  if (effect.kind === 'liberoOff') return t('effect.liberoOff', { ...effect, team });
  if (effect.kind !== 'setWon') return t(`effect.${effect.kind}`, { team });
  return t('effect.setWon', { team, set: effect.set, score: scoreText(effect.score, effect.team) });
}

/** What followed from an entry, a line each. A rally's own point goes without saying. */
export const consequenceTexts = (
  t: Translate,
  teams: Names,
  { effects }: Pick<HistoryEntry, 'effects'>,
): string[] =>
  effects
    .filter((effect) => effect.kind !== 'point' || !effect.serve)
    .map((effect) => effectText(t, teams, effect));
