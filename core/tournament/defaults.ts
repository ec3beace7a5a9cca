import { formatInTimeZone } from 'date-fns-tz';
import { PRESETS } from '@/core/match/presets';
import type { Discipline } from '@/core/schemas/format';
import type { TeamBadge } from '@/core/schemas/team';
import type { Entrant, Tournament } from '@/core/schemas/tournament';

/** With time to warm up and change over. */
const USUAL_MATCH = {
  indoor: { matchFormat: PRESETS.indoorBestOfThree, matchMinutes: 75 },
  beach: { matchFormat: PRESETS.beach, matchMinutes: 50 },
  snow: { matchFormat: PRESETS.snow, matchMinutes: 50 },
};

export const USUAL_LAST_START = '20:00';

const playOf = (discipline: Discipline) => ({
  discipline,
  laterMatchFormat: null,
  ...USUAL_MATCH[discipline],
});

interface Origin {
  id: string;
  now: string;
  timeZone: string;
  discipline?: Discipline;
}

/** All that it lacks is a name and teams. */
export const newTournament = ({
  id,
  now,
  timeZone,
  discipline = 'indoor',
}: Origin): Tournament => ({
  id,
  name: '',
  ...playOf(discipline),
  startDate: formatInTimeZone(now, timeZone, 'yyyy-MM-dd'),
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

export const withDiscipline = (tournament: Tournament, discipline: Discipline): Tournament =>
  discipline === tournament.discipline ? tournament : { ...tournament, ...playOf(discipline) };

export function addCourt(tournament: Tournament): Tournament {
  const id = Math.max(0, ...tournament.courts.map((court) => court.id)) + 1;
  return { ...tournament, courts: [...tournament.courts, { id, name: '' }] };
}

export const toEntrant = ({ id, name, colour }: TeamBadge): Entrant => ({
  id,
  name,
  colour,
  withdrawnAt: null,
});

/** `random` gives numbers from 0 up to 1. */
export const shuffleSeeding = <T>(teams: T[], random: () => number): T[] =>
  teams
    .map((team) => ({ team, lot: random() }))
    .sort((a, b) => a.lot - b.lot)
    .map(({ team }) => team);
