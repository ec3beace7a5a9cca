import { randomUUID } from 'node:crypto';
import { addMinutes, format, roundToNearestMinutes, subMinutes } from 'date-fns';
import type { Team } from '@/core/schemas/team';
import type { Tournament } from '@/core/schemas/tournament';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';
import { applyEdits } from '@/core/tournament/commands/applyCommand';
import { createDivision, createTournament } from '@/core/tournament/defaults';

const MATCH_MINUTES = 25;
const MORNING_MINUTES = 7 * MATCH_MINUTES;
const LUNCH_MINUTES = 45;
const AFTERNOON_MINUTES = 18 * MATCH_MINUTES;
/** Nine slots are played, and the tenth is about half over. */
const ELAPSED_MINUTES = 9 * MATCH_MINUTES + LUNCH_MINUTES + 8;

const toBadge = ({ id, name, code, colour }: Team) => ({ id, name, code, colour });

/**
 * Two beach divisions on four courts, with groups, gold and silver, duty, a lunch break, a pair that
 * misses the first hour and a late entry. Its times are set so that half of it is over at `now`.
 */
export function createSampleWeekend(men: Team[], women: Team[], now: Date): Tournament {
  const at = now.toISOString();
  const start = roundToNearestMinutes(subMinutes(now, ELAPSED_MINUTES), { nearestTo: 5 });
  const createWindow = (offsetMinutes: number, minutes: number) => ({
    date: format(addMinutes(start, offsetMinutes), 'yyyy-MM-dd'),
    firstStart: format(addMinutes(start, offsetMinutes), 'HH:mm'),
    lastStart: format(addMinutes(start, offsetMinutes + minutes - MATCH_MINUTES), 'HH:mm'),
    courtIds: null,
  });
  const morning = createWindow(0, MORNING_MINUTES);
  const afternoon = createWindow(MORNING_MINUTES + LUNCH_MINUTES, AFTERNOON_MINUTES);
  const firstHour = {
    date: morning.date,
    from: null,
    until: format(addMinutes(start, 60), 'HH:mm'),
  };

  function applyOrThrow(tournament: Tournament, edits: TournamentEdit[]) {
    const result = applyEdits(tournament, edits, { at, getSummary: () => null });
    if (!result.ok) throw new Error(`The sample tournament was refused: ${result.error.code}`);
    return result.value;
  }

  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const draft = applyOrThrow(createTournament({ id: randomUUID(), now: at, timeZone }), [
    { type: 'editDetails', fields: { name: 'Harbour Beach Open' } },
    { type: 'setDiscipline', discipline: 'beach' },
    { type: 'setWindows', windows: [morning, afternoon] },
    { type: 'editPlanning', fields: { hasDuty: true, groupsKeepCourts: true } },
  ]);
  const [defaultDivision] = draft.divisions;
  if (!defaultDivision) throw new Error('createTournament returned no division');
  const { matchFormat, rankingRule } = defaultDivision.stages[0];
  const settings = {
    matchFormat: { ...matchFormat, setsToWin: 1 },
    finalsMatchFormat: null,
    matchMinutes: MATCH_MINUTES,
    rankingRule,
  };
  const listDivisionEdits = (
    divisionId: string,
    name: string,
    teams: Team[],
    groupCount: number,
  ): TournamentEdit[] => [
    { type: 'addDivision', division: createDivision(divisionId, name, settings) },
    { type: 'addTeams', divisionId, teams: teams.map(toBadge) },
    {
      type: 'setFormat',
      divisionId,
      format: 'playoffs',
      options: { groupCount, advancePerGroup: 2, knockoutCount: 2 },
    },
  ];
  const womenId = randomUUID();

  return applyOrThrow(draft, [
    ...Array.from({ length: 4 - draft.courts.length }, (): TournamentEdit => {
      return { type: 'addCourt', court: { id: randomUUID(), name: '', address: '' } };
    }),
    ...listDivisionEdits(randomUUID(), 'Men', men, 4),
    ...listDivisionEdits(womenId, 'Women', women.slice(0, -1), 3),
    { type: 'removeDivision', divisionId: defaultDivision.id },
    ...men.slice(0, 1).map(({ id }): TournamentEdit => {
      return { type: 'editTeam', teamId: id, fields: { unavailable: [firstHour] } };
    }),
    { type: 'generateSchedule' },
    { type: 'addTeams', divisionId: womenId, teams: women.slice(-1).map(toBadge) },
  ]);
}
