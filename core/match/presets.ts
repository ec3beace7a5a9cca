import type { Discipline, MatchFormat } from '@/core/schemas/format';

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
};

const snow: MatchFormat = {
  ...beach,
  discipline: 'snow',
  playersOnCourt: 3,
  subsPerSet: 2,
  technicalTimeoutAt: null,
};

/** Each discipline's default stands under the discipline's own name. */
export const PRESETS = {
  indoor,
  indoorBestOfThree: { ...indoor, setsToWin: 2 },
  indoorSingleSet: { ...indoor, setsToWin: 1 },
  usCollege: {
    ...indoor,
    subsPerSet: 15,
    pairedSubs: false,
    liberoServes: true,
    liberosEachSet: true,
  },
  beach,
  beachSingleSet: { ...beach, setsToWin: 1 },
  snow,
  snowFivb: { ...snow, pointsPerSet: 15, sideSwitchEvery: 5 },
  snowSingleSet: { ...snow, setsToWin: 1 },
} satisfies Record<string, MatchFormat>;

export type PresetName = keyof typeof PRESETS;

const PRESET_NAMES = Object.keys(PRESETS) as PresetName[];
const FIELDS = Object.keys(indoor) as (keyof MatchFormat)[];

export const presetsOf = (discipline: Discipline) =>
  PRESET_NAMES.filter((name) => PRESETS[name].discipline === discipline);

/** Null for a format with edited values. */
export const presetNameOf = (format: MatchFormat) =>
  PRESET_NAMES.find((name) => FIELDS.every((field) => PRESETS[name][field] === format[field])) ??
  null;
