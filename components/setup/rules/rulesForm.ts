import type { Control } from 'react-hook-form';
import * as z from 'zod';
import { PRESETS } from '@/core/match/presets';
import { hasDecidingSet } from '@/core/match/setRules';
import { consistentFormatSchema, type MatchFormat } from '@/core/schemas/format';

type OptionalNumberField = 'pointCap' | 'decidingSetCap' | 'startingScore' | 'minPlayersOnCourt';

/** An empty number field holds null. */
type WithNullable<T, Key extends keyof T> = Omit<T, Key> & Record<Key, number | null>;

export type RulesFormValues = Omit<
  WithNullable<MatchFormat, OptionalNumberField | 'decidingSetPoints'>,
  'timeLimit' | 'serveLimit'
> & {
  playsEverySet: boolean;
  fixedSets: number;
  timeLimit: WithNullable<NonNullable<MatchFormat['timeLimit']>, 'minutes'>;
  serveLimit: WithNullable<NonNullable<MatchFormat['serveLimit']>, 'serves'>;
};

export type RulesControl = Control<RulesFormValues, unknown, MatchFormat>;

export const toRulesFormValues = (format: MatchFormat): RulesFormValues => ({
  ...format,
  playsEverySet: !!format.fixedSets,
  fixedSets: format.fixedSets ?? 3,
  // With fixed sets, an empty field means that the last set is like the others.
  decidingSetPoints: format.fixedSets && !hasDecidingSet(format) ? null : format.decidingSetPoints,
  pointCap: format.pointCap ?? null,
  decidingSetCap: format.decidingSetCap ?? null,
  startingScore: format.startingScore ?? null,
  minPlayersOnCourt: format.minPlayersOnCourt ?? null,
  timeLimit: format.timeLimit ?? { minutes: null, scope: 'match', allowsDraw: true },
  serveLimit: format.serveLimit ?? { serves: null, outcome: 'rotate' },
  liberosEachSet: !!format.liberosEachSet,
  reentryKeepsPosition: !!format.reentryKeepsPosition,
  samePlayersEverySet: !!format.samePlayersEverySet,
  keepsSidesInLastSet: !!format.keepsSidesInLastSet,
});

/** Resolves the fields that the form hides for the chosen kind of match, so that none can be invalid. */
function resolveLength(values: RulesFormValues) {
  const { playsEverySet, fixedSets, setsToWin, pointsPerSet, decidingSetPoints, decidingSetCap } =
    values;
  if (playsEverySet) {
    const lastSetPoints = decidingSetPoints ?? pointsPerSet;
    return {
      fixedSets,
      setsToWin: Math.floor(fixedSets / 2) + 1,
      decidingSetPoints: lastSetPoints,
      decidingSetCap: lastSetPoints === pointsPerSet ? null : decidingSetCap,
    };
  }
  if (setsToWin !== 1) return { setsToWin, decidingSetPoints, decidingSetCap };
  return {
    setsToWin,
    decidingSetPoints: PRESETS[values.discipline].decidingSetPoints,
    decidingSetCap: null,
  };
}

const omitNulls = (fields: object) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null));

function toUncheckedFormat(values: RulesFormValues): unknown {
  const { playsEverySet, fixedSets, ...fields } = values;
  const {
    pointCap,
    decidingSetCap,
    startingScore,
    minPlayersOnCourt,
    timeLimit,
    serveLimit,
    ...required
  } = { ...fields, ...resolveLength(values) };
  const optional = {
    pointCap,
    decidingSetCap,
    startingScore,
    minPlayersOnCourt,
    timeLimit: timeLimit.minutes === null ? null : timeLimit,
    serveLimit: serveLimit.serves === null ? null : serveLimit,
  };
  return { ...required, ...omitNulls(optional) };
}

export const rulesFormSchema = z
  .custom<RulesFormValues>()
  .transform(toUncheckedFormat)
  .pipe(consistentFormatSchema);
