import { PRESETS } from '@/core/match/presets';
import type { Discipline } from '@/core/schemas/format';
import type { StageSettings } from '@/core/schemas/stage';
import type { Division, Tournament } from '@/core/schemas/tournament';
import { getDayInZone } from './clock';
import { deriveId } from './ids';
import { RANKING_PRESETS } from './standings/presets';
import { buildStages } from './templates/buildStages';
import { createWindow } from './timetable/windows';

/** `matchMinutes` includes the time to warm up and change over. */
const MATCH_DEFAULTS = {
  indoor: { matchFormat: PRESETS.indoorBestOfThree, matchMinutes: 75 },
  beach: { matchFormat: PRESETS.beach, matchMinutes: 50 },
  snow: { matchFormat: PRESETS.snow, matchMinutes: 50 },
};

export const DEFAULT_PLANNING: Tournament['planning'] = {
  restMinutes: 0,
  groupsKeepCourts: false,
  matchesPerDate: null,
  hasDuty: false,
};

export const getMatchDefaults = (discipline: Discipline) => ({
  ...MATCH_DEFAULTS[discipline],
  finalsMatchFormat: null,
});

/** An empty round-robin with the match format, match length and ranking rule of `settings`. */
export function createDivision(
  id: string,
  name: string,
  settings: Omit<StageSettings, 'name'>,
): Division {
  const division = {
    id,
    name,
    teams: [],
    format: 'roundRobin' as const,
    options: {},
    courtIds: null,
  };
  return { ...division, stages: buildStages(division, { settings }) };
}

/** A court whose id derives from its tournament and its `number`. */
export const createCourt = (tournamentId: string, number: number) => ({
  id: deriveId(tournamentId, `court/${number}`),
  number,
  name: '',
  address: '',
  isClosed: false,
});

export const getFirstDivisionId = (tournamentId: string) => deriveId(tournamentId, 'division');

interface CreateOptions {
  id: string;
  now: string;
  timeZone: string;
}

/** An indoor draft on two courts, with no name and no teams. */
export const createTournament = ({ id, now, timeZone }: CreateOptions): Tournament => ({
  id,
  name: '',
  discipline: 'indoor',
  timeZone,
  courts: [createCourt(id, 1), createCourt(id, 2)],
  lastCourtNumber: 2,
  windows: [createWindow(getDayInZone(now, timeZone))],
  season: null,
  delays: [],
  planning: DEFAULT_PLANNING,
  divisions: [
    createDivision(getFirstDivisionId(id), '', {
      ...getMatchDefaults('indoor'),
      rankingRule: RANKING_PRESETS.spec,
    }),
  ],
  isDrawn: false,
  isLocked: false,
  discardedMatchIds: [],
  updatedAt: now,
});
