import type { MatchViolation } from '@/core/log/violation';
import { err, ok, type Result } from '@/core/result';
import {
  MISCONDUCT_KINDS,
  type Misconduct,
  type Person,
  type Sanction,
} from '@/core/schemas/playAction';
import { whyNotListed } from './eligibility';
import { sendOff } from './libero';
import { awardPoint } from './scoring';
import { opponentOf, type Side } from './sides';
import { updated, type MatchState } from './state';

const teamHad = (state: MatchState, side: Side, kind: Sanction['kind']) =>
  state.sanctions.some((given) => given.team === side && given.kind === kind);

/** The lightest sanction that this person can still get; null once disqualified. */
export function nextSanction(state: MatchState, side: Side, person: Person): Misconduct | null {
  const { sanctionScope, penaltiesAllowed } = state.format;
  const own = state.sanctions.filter(
    (given) => given.team === side && 'person' in given && given.person === person,
  );
  if (own.some(({ kind }) => kind === 'disqualification')) return null;

  const counted = own.filter(({ set }) => sanctionScope === 'match' || set === state.set);
  if (counted.some(({ kind }) => kind === 'expulsion')) return 'disqualification';
  if (counted.filter(({ kind }) => kind === 'penalty').length >= penaltiesAllowed)
    return 'expulsion';
  return own.length > 0 || teamHad(state, side, 'warning') ? 'penalty' : 'warning';
}

export const nextDelaySanction = (state: MatchState, side: Side) =>
  teamHad(state, side, 'delayWarning') ? 'delayPenalty' : 'delayWarning';

function checkSanction(state: MatchState, side: Side, sanction: Sanction): MatchViolation | null {
  if (!('person' in sanction)) {
    if (sanction.kind === nextDelaySanction(state, side)) return null;
    return { code: sanction.kind === 'delayWarning' ? 'alreadyWarned' : 'delayWarningFirst' };
  }
  const { kind, person } = sanction;
  if (kind === 'warning' && teamHad(state, side, kind)) return { code: 'alreadyWarned' };
  const lightest = nextSanction(state, side, person);
  if (!lightest || MISCONDUCT_KINDS.indexOf(kind) < MISCONDUCT_KINDS.indexOf(lightest)) {
    return { code: 'sanctionTooLight' };
  }
  return typeof person === 'number' ? whyNotListed(state, side, person) : null;
}

export function giveSanction(
  state: MatchState,
  team: Side,
  sanction: Sanction,
): Result<MatchState, MatchViolation> {
  const violation = checkSanction(state, team, sanction);
  return violation ? err(violation) : ok(applySanction(state, team, sanction));
}

/** Records `sanction` and applies its consequences, without checking that it is legal. */
export function applySanction(state: MatchState, team: Side, sanction: Sanction): MatchState {
  const { set, score } = state;
  const next = updated(state, {
    sanctions: [...state.sanctions, { ...sanction, team, set, score }],
  });
  switch (sanction.kind) {
    case 'penalty':
    case 'delayPenalty':
      return awardPoint(next, opponentOf(team));
    case 'expulsion':
    case 'disqualification':
      if (typeof sanction.person !== 'number') return next;
      return sendOff(
        next,
        team,
        sanction.person,
        sanction.kind === 'expulsion' ? 'expelled' : 'disqualified',
      );
    default:
      return next;
  }
}
