import { bySide } from '@/core/match/sides';
import type { Action, ActionOf, HeatAction } from '@/core/schemas/action';
import { editableActionSchema, type Correction } from '@/core/schemas/correction';
import type { MatchFormat } from '@/core/schemas/format';
import type { MatchResult } from '@/core/schemas/matchResult';
import type { Sanction } from '@/core/schemas/playAction';
import type { MatchSetup, SetOpening } from '@/core/schemas/setup';
import { pickFields } from './pickFields';

// The allow-list of action types, payload kinds and payload fields. Each function returns null for
// a type or kind that it does not name.

type LiberoChange = ActionOf<'libero'>['payload'];
type SetEnd = ActionOf<'setEnd'>['payload'];

const LENGTH_FIELDS = [
  'setsToWin',
  'fixedSets',
  'pointsPerSet',
  'decidingSetPoints',
  'pointCap',
  'decidingSetCap',
] as const;

const FORMAT_FIELDS = [
  ...LENGTH_FIELDS,
  'discipline',
  'playersOnCourt',
  'rotates',
  'winBy',
  'timeoutsPerSet',
  'timeoutSeconds',
  'intervalSeconds',
  'subsPerSet',
  'pairedSubs',
  'sideSwitchEvery',
  'decidingSideSwitchEvery',
  'technicalTimeoutAt',
  'maxLiberos',
  'liberoServes',
  'liberosEachSet',
  'tossEverySet',
  'penaltiesAllowed',
  'sanctionScope',
  'startingScore',
  'minPlayersOnCourt',
  'reentryKeepsPosition',
  'samePlayersEverySet',
  'keepsSidesInLastSet',
  'scoreOnly',
] as const;

const CONSEQUENCE_FIELDS = ['strike', 'restore', 'missingRallies'] as const;

/** Shared by the histories of all matches, to save the server's memory. */
const POINT_ACTIONS = bySide((team): Action => ({ type: 'point', team }));

const toPublicOpening = (opening: SetOpening): SetOpening => ({
  ...pickFields(opening, ['firstServer', 'left']),
  lineups: bySide((side) => pickFields(opening.lineups[side], ['positions', 'liberos'])),
});

const toPublicFormat = ({ timeLimit, serveLimit, ...format }: MatchFormat): MatchFormat => ({
  ...pickFields(format, FORMAT_FIELDS),
  ...(timeLimit && { timeLimit: pickFields(timeLimit, ['scope', 'minutes', 'allowsDraw']) }),
  ...(serveLimit && { serveLimit: pickFields(serveLimit, ['serves', 'outcome']) }),
});

const toPublicSetup = ({ format, teams, opening }: MatchSetup): MatchSetup => ({
  format: toPublicFormat(format),
  teams: bySide((side) => ({
    ...pickFields(teams[side], ['id', 'name', 'colour', 'captain']),
    players: [],
  })),
  opening: opening && toPublicOpening(opening),
});

function toPublicSanction(sanction: Sanction): Sanction | null {
  switch (sanction.kind) {
    case 'warning':
    case 'penalty':
    case 'expulsion':
    case 'disqualification':
      return pickFields(sanction, ['kind', 'person']);
    case 'delayWarning':
    case 'delayPenalty':
      return { kind: sanction.kind };
    default:
      return null;
  }
}

function toPublicLiberoChange(change: LiberoChange): LiberoChange | null {
  switch (change.kind) {
    case 'replace':
      return pickFields(change, ['kind', 'playerIn', 'playerOut']);
    case 'injury':
    case 'designate':
      return pickFields(change, ['kind', 'player']);
    default:
      return null;
  }
}

function toPublicSetEnd(setEnd: SetEnd): SetEnd | null {
  switch (setEnd.kind) {
    case 'time':
      return { kind: setEnd.kind };
    case 'incomplete':
      return pickFields(setEnd, ['kind', 'loser']);
    default:
      return null;
  }
}

function toPublicResult(result: MatchResult): MatchResult | null {
  switch (result.kind) {
    case 'typed':
      return { kind: result.kind, sets: result.sets.map((score) => pickFields(score, ['A', 'B'])) };
    case 'default':
    case 'incomplete':
    case 'awarded':
      return pickFields(result, ['kind', 'loser']);
    case 'time':
    case 'abandoned':
    case 'void':
    case 'doubleDefault':
      return { kind: result.kind };
    default:
      return null;
  }
}

/** Players' names and devices' ids are replaced by empty values. */
function toPublicCorrection(correction: Correction): Correction | null {
  switch (correction.kind) {
    case 'opening':
      return {
        ...pickFields(correction, ['kind', 'set', 'strike']),
        opening: toPublicOpening(correction.opening),
      };
    case 'change':
    case 'insert':
    case 'remove': {
      const fields = pickFields(correction, ['set', 'targetId', ...CONSEQUENCE_FIELDS]);
      const { kind } = correction;
      const action =
        correction.action && editableActionSchema.safeParse(toPublicAction(correction.action)).data;
      if (action) return { kind, ...fields, action };
      return kind === 'remove' ? { kind, ...fields } : null;
    }
    case 'reverse':
      return pickFields(correction, ['kind', 'set', 'targetId', ...CONSEQUENCE_FIELDS]);
    case 'rotationFault':
      return pickFields(correction, [
        'kind',
        'set',
        'team',
        'count',
        'pointToOpponent',
        'pointIds',
        ...CONSEQUENCE_FIELDS,
      ]);
    case 'rally':
      return pickFields(correction, ['kind', 'targetId', 'winner', 'strike']);
    case 'cancelPoints':
      return pickFields(correction, ['kind', 'team', 'count', 'pointToOpponent']);
    case 'addPlayer':
      return {
        ...pickFields(correction, ['kind', 'team']),
        player: { ...pickFields(correction.player, ['number', 'libero']), name: '' },
      };
    case 'names':
      return {
        kind: correction.kind,
        teams: bySide((side) => ({
          ...pickFields(correction.teams[side], ['name', 'colour']),
          players: [],
        })),
      };
    case 'conflict':
      return { ...pickFields(correction, ['kind', 'fromSeq']), seen: {}, drop: [] };
    case 'reset':
      return { kind: correction.kind };
    default:
      return null;
  }
}

/** Returns the public fields of `action`, or null if the whole action is private. */
export function toPublicAction(action: Action): Action | null {
  const { type } = action;
  switch (type) {
    case 'point':
      return POINT_ACTIONS[action.team];
    case 'timeout':
      return { type, team: action.team };
    case 'sideSwitch':
      return { type };
    case 'matchStart':
      return { type, payload: toPublicSetup(action.payload) };
    case 'setStart':
      return { type, payload: toPublicOpening(action.payload) };
    case 'substitution': {
      const payload = pickFields(action.payload, ['playerIn', 'playerOut', 'exceptional']);
      return { type, team: action.team, payload };
    }
    case 'sanction': {
      const payload = toPublicSanction(action.payload);
      return payload && { type, team: action.team, payload };
    }
    case 'libero': {
      const payload = toPublicLiberoChange(action.payload);
      return payload && { type, team: action.team, payload };
    }
    case 'shortHanded':
      return { type, team: action.team, payload: pickFields(action.payload, ['kind', 'player']) };
    case 'clock':
      return { type, payload: pickFields(action.payload, ['kind']) };
    case 'lengthChange':
      return { type, payload: pickFields(action.payload, LENGTH_FIELDS) };
    case 'setEnd': {
      const payload = toPublicSetEnd(action.payload);
      return payload && { type, payload };
    }
    case 'result': {
      const payload = toPublicResult(action.payload);
      return payload && { type, payload };
    }
    case 'correction': {
      const payload = toPublicCorrection(action.payload);
      return payload && { type, payload };
    }
    default:
      return null;
  }
}

/** Covers the actions that only a heat has. Its points and its end on time parse as a match's. */
export function toPublicHeatAction(action: HeatAction): HeatAction | null {
  if (action.type === 'matchStart') {
    const pairs = action.payload.pairs.map((pair) => pickFields(pair, ['id', 'name', 'colour']));
    return { type: action.type, payload: { ...pickFields(action.payload, ['target']), pairs } };
  }
  if (action.type === 'result' && action.payload.kind === 'totals')
    return { type: action.type, payload: pickFields(action.payload, ['kind', 'totals']) };
  return null;
}
