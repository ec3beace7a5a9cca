import { PRESETS } from '@/core/match/presets';
import type { Discipline } from '@/core/schemas/format';
import type { Tournament } from '@/core/schemas/tournament';
import { getDayInZone } from './clock';

/** With time to warm up and change over. */
const USUAL_MATCH = {
  indoor: { matchFormat: PRESETS.indoorBestOfThree, matchMinutes: 75 },
  beach: { matchFormat: PRESETS.beach, matchMinutes: 50 },
  snow: { matchFormat: PRESETS.snow, matchMinutes: 50 },
};

export const USUAL_LAST_START = '20:00';

export const getDisciplineDefaults = (discipline: Discipline) => ({
  discipline,
  laterMatchFormat: null,
  ...USUAL_MATCH[discipline],
});

interface CreateOptions {
  id: string;
  now: string;
  timeZone: string;
}

/** An indoor draft with default settings, no name and no teams. */
export const createTournament = ({ id, now, timeZone }: CreateOptions): Tournament => ({
  id,
  name: '',
  ...getDisciplineDefaults('indoor'),
  startDate: getDayInZone(now, timeZone),
  endDate: null,
  startTime: '09:00',
  lastStart: USUAL_LAST_START,
  timeZone,
  standingsRule: 'spec',
  format: 'roundRobin',
  options: {},
  teams: [],
  courts: [1, 2].map((court) => ({ id: court, name: '' })),
  schedule: null,
  updatedAt: now,
});
