import { dequal } from 'dequal';
import { matchFormatSchema, type Discipline, type MatchFormat } from '@/core/schemas/format';
import { MAX_POINTS } from '@/core/schemas/formatLimits';

const indoor: MatchFormat = {
  discipline: 'indoor',
  playersOnCourt: 6,
  rotates: true,
  setsToWin: 3,
  pointsPerSet: 25,
  decidingSetPoints: 15,
  winBy: 2,
  timeoutsPerSet: 2,
  timeoutSeconds: 30,
  intervalSeconds: 180,
  subsPerSet: 6,
  pairedSubs: true,
  sideSwitchEvery: null,
  decidingSideSwitchEvery: null,
  technicalTimeoutAt: null,
  maxLiberos: 2,
  liberoServes: false,
  liberosEachSet: false,
  tossEverySet: false,
  penaltiesAllowed: 1,
  sanctionScope: 'match',
};

const smallSided: MatchFormat = {
  ...indoor,
  setsToWin: 2,
  pairedSubs: false,
  maxLiberos: 0,
};

const unitedStates: MatchFormat = {
  ...indoor,
  pairedSubs: false,
  reentryKeepsPosition: true,
  liberoServes: true,
  liberosEachSet: true,
};

const beach: MatchFormat = {
  ...indoor,
  discipline: 'beach',
  playersOnCourt: 2,
  rotates: false,
  setsToWin: 2,
  pointsPerSet: 21,
  timeoutsPerSet: 1,
  intervalSeconds: 60,
  subsPerSet: null,
  pairedSubs: false,
  sideSwitchEvery: 7,
  decidingSideSwitchEvery: 5,
  technicalTimeoutAt: 21,
  maxLiberos: 0,
  tossEverySet: true,
  penaltiesAllowed: 2,
  sanctionScope: 'set',
  samePlayersEverySet: true,
};

const snow: MatchFormat = {
  ...beach,
  discipline: 'snow',
  playersOnCourt: 3,
  subsPerSet: 2,
  technicalTimeoutAt: null,
  samePlayersEverySet: false,
};

/** Each discipline's default stands under the discipline's own name. */
export const PRESETS = {
  indoor,
  indoorBestOfThree: { ...indoor, setsToWin: 2 },
  indoorSingleSet: { ...indoor, setsToWin: 1 },
  indoorTwoSets: { ...indoor, setsToWin: 2, fixedSets: 2, decidingSetPoints: 25 },
  indoorThreeSets: { ...indoor, setsToWin: 2, fixedSets: 3, decidingSetPoints: 25 },
  indoorTimed: {
    ...indoor,
    setsToWin: 1,
    pointsPerSet: MAX_POINTS,
    timeoutsPerSet: 0,
    timeLimit: { scope: 'match', minutes: 15, allowsDraw: true },
    keepsSidesInLastSet: true,
  },
  fourASide: { ...smallSided, playersOnCourt: 4 },
  mini: { ...smallSided, playersOnCourt: 3, serveLimit: { serves: 3, outcome: 'rotate' } },
  usHighSchool: { ...unitedStates, subsPerSet: 18, timeoutSeconds: 60, keepsSidesInLastSet: true },
  usClub: { ...unitedStates, setsToWin: 2, subsPerSet: 15 },
  usCollege: { ...unitedStates, subsPerSet: 15, timeoutSeconds: 75 },
  usCollegeLowerDivisions: { ...unitedStates, subsPerSet: 18, timeoutSeconds: 75 },
  beach,
  beachSingleSet: { ...beach, setsToWin: 1 },
  snow,
  snowFivb: { ...snow, pointsPerSet: 15, sideSwitchEvery: 5 },
  snowSingleSet: { ...snow, setsToWin: 1 },
} satisfies Record<string, MatchFormat>;

export type PresetName = keyof typeof PRESETS;

const PRESET_NAMES = Object.keys(PRESETS) as PresetName[];
const RULE_FIELDS = matchFormatSchema.omit({ scoreOnly: true }).keyof().options;

export const presetsOf = (discipline: Discipline) =>
  PRESET_NAMES.filter((name) => PRESETS[name].discipline === discipline);

/** Ignores `scoreOnly`, and treats an absent field as equal to `false`. */
export const hasSameRules = (a: MatchFormat, b: MatchFormat) =>
  RULE_FIELDS.every((field) => dequal(a[field] ?? false, b[field] ?? false));

/** Null for a format with edited values. */
export const presetNameOf = (format: MatchFormat) =>
  PRESET_NAMES.find((name) => hasSameRules(PRESETS[name], format)) ?? null;
