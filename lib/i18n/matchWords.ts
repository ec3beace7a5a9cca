import type { MatchViolation } from '@/core/log/violation';
import type { Pause } from '@/core/match/prompts';
import type { HistoryEntry } from '@/core/match/replay';
import { scoreText, type Side, type Sides } from '@/core/match/sides';
import type { Effect } from '@/core/match/state';
import type { Action } from '@/core/schemas/action';
import type { Correction } from '@/core/schemas/correction';
import type { Person } from '@/core/schemas/playAction';
import { getLengthText } from './formatWords';
import type { Translate } from './translate';

export type Names = Sides<{ name: string }>;

export const getViolationText = (
  t: Translate,
  { code, broken, score, ...values }: MatchViolation,
) => t(`refusal.${code}`, values);

export const personText = (t: Translate, person: Person) =>
  typeof person === 'number' ? t('person.player', { player: person }) : t(`person.${person}`);

/** The team that an action's text names. */
export function teamNamedBy(action: Action): Side | null {
  if ('team' in action) return action.team;
  if (action.type === 'sideSwitch') return null;
  if (action.type === 'matchStart') return action.payload.opening?.firstServer ?? null;
  const { payload } = action;
  if ('action' in payload && payload.action) return teamNamedBy(payload.action);
  if ('firstServer' in payload) return payload.firstServer;
  if ('loser' in payload) return payload.loser;
  if ('winner' in payload) return payload.winner;
  return 'team' in payload ? payload.team : null;
}

function getCorrectionText(
  t: Translate,
  teams: Names,
  team: string,
  correction: Correction,
): string {
  switch (correction.kind) {
    case 'change':
    case 'insert':
    case 'remove': {
      const { kind, set, action } = correction;
      if (!action) return t('event.correction.removeEntry', { set });
      return t(`event.correction.${kind}`, {
        set,
        action: entryText(t, teams, { action, event: { set } }),
      });
    }
    case 'opening':
    case 'reverse':
      return t(`event.correction.${correction.kind}`, { set: correction.set });
    case 'rotationFault':
      return t('event.correction.rotationFault', { team, points: correction.count });
    case 'cancelPoints':
      return t('event.correction.cancelPoints', { team, count: correction.count });
    case 'addPlayer':
      return t('event.correction.addPlayer', { team, player: correction.player.number });
    default:
      return t(`event.correction.${correction.kind}`, { team });
  }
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
    case 'note':
      return t(`note.line.${action.payload.kind}`, { ...action.payload, team });
    case 'clock':
      return t(`event.clock.${action.payload.kind}`);
    case 'lengthChange':
      return t('event.lengthChange', { format: getLengthText(t, action.payload) });
    case 'setEnd':
      return t(`event.setEnd.${action.payload.kind}`, { team });
    case 'result':
      return t(`event.result.${action.payload.kind}`, { team });
    case 'correction':
      return getCorrectionText(t, teams, team, action.payload);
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

export function getPauseText(t: Translate, teams: Names, { kind, team: side, player }: Pause) {
  const team = side ? teams[side].name : '';
  if (kind === 'timeout') return t('event.timeout', { team });
  if (kind === 'technicalTimeout') return t('effect.technicalTimeout');
  if (kind === 'interval') return t('match.interval.name');
  return t(`note.line.${kind}`, { team, player: player ?? '' });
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
