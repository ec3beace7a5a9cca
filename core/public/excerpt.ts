import { getDayInZone } from '@/core/tournament/clock';
import { groupBy } from '@/core/tournament/lists';
import {
  findNextFixture,
  getCourtStatus,
  isInPlay,
  isSettled,
  isUnplayed,
  selectDivision,
} from '@/core/tournament/view/queries';
import { buildCrossTable, getRecentForm, hasCrossTable } from '@/core/tournament/view/tableResults';
import { findNextDuty, getTeamOutlook } from '@/core/tournament/view/teamSchedule';
import type { FixtureView, GroupTable, TeamView } from '@/core/tournament/view/types';
import { MAX_FIXTURE_COUNT, selectScheduleWindow } from './scheduleWindow';
import type {
  CourtFixture,
  FollowedTeam,
  PublicTournament,
  Selection,
  Standing,
  Tab,
  TournamentExcerpt,
} from './types';

export const TABS: Tab[] = ['schedule', 'standings', 'bracket'];

/** A row of the venue screen's list is taller with a duty line. */
const COMING_MATCH_COUNT = { plain: 5, withDuty: 3 };

/** Whether a page receives an excerpt from the server, instead of selecting it from the whole. */
export const isLargeTournament = ({ fixtures }: Pick<PublicTournament, 'fixtures'>) =>
  fixtures.length > MAX_FIXTURE_COUNT;

export const showsDuty = (fixture: FixtureView) => fixture.duty !== null && !isSettled(fixture);

/** A link can name a division or a team that has since been removed, which selects nothing. */
function applyFilters(tournament: PublicTournament, selection: Selection) {
  const division = tournament.divisions.find(({ id }) => id === selection.division);
  const narrowed = selectDivision(tournament, division?.id ?? null);
  const teams = narrowed.divisions.flatMap((each) => each.teams);
  return { narrowed, team: teams.find(({ id }) => id === selection.team) };
}

/** The open courts, and a closed one until its live match ends. */
function listCourtFixtures({ courts, fixtures }: PublicTournament): CourtFixture[] {
  const fixturesByCourt = groupBy(fixtures, ({ court }) => court);
  return courts.flatMap(({ number, isClosed }) => {
    const { live, next, last } = getCourtStatus(fixturesByCourt.get(number) ?? [], number);
    return isClosed && !live ? [] : { court: number, fixture: live ?? next ?? last };
  });
}

function getFollowedTeam(tournament: PublicTournament, team: TeamView): FollowedTeam {
  const next = findNextFixture(tournament.fixtures, team.id) ?? getTeamOutlook(tournament, team);
  return { next, duty: findNextDuty(tournament.fixtures, team.id) ?? null };
}

const getStanding = (table: GroupTable, fixtures: FixtureView[]): Standing => ({
  table,
  formByTeamId: Object.fromEntries(getRecentForm(table, fixtures)),
  crossTable: hasCrossTable(table)
    ? buildCrossTable(table, fixtures).map(({ cells }) =>
        cells.map((entries) => entries.map(({ score, verdict }) => ({ score, verdict }))),
      )
    : null,
});

function selectVenue({ fixtures }: PublicTournament) {
  const hasDuty = fixtures.some(showsDuty);
  const heats = fixtures.filter((fixture) => fixture.kind === 'heat' && !isSettled(fixture));
  return {
    fixtures: fixtures
      .filter((fixture) => fixture.time && isUnplayed(fixture))
      .slice(0, COMING_MATCH_COUNT[hasDuty ? 'withDuty' : 'plain']),
    tallestCard: { hasDuty, sideCount: Math.max(2, ...heats.map(({ sides }) => sides.length)) },
  };
}

function selectPanel(
  tournament: PublicTournament,
  selection: Selection,
): Pick<TournamentExcerpt, 'fixtures' | 'schedule' | 'standings' | 'tallestCard'> {
  const { fixtures, tables } = tournament;
  switch (selection.panel) {
    case 'schedule':
      return selectScheduleWindow(tournament, selection.team, selection);
    case 'standings':
      return { fixtures: [], standings: tables.map((table) => getStanding(table, fixtures)) };
    case 'bracket':
      return { fixtures: fixtures.filter(({ isInBracket }) => isInBracket) };
    case 'venue':
      return selectVenue(tournament);
  }
}

function listTabs({ fixtures, tables }: PublicTournament): Tab[] {
  const hasContent = {
    schedule: true,
    standings: tables.length > 0,
    bracket: fixtures.some(({ isInBracket }) => isInBracket),
  };
  return TABS.filter((tab) => hasContent[tab]);
}

/** Returns what a tournament's page or venue screen shows for `selection`. */
export function selectExcerpt(
  tournament: PublicTournament,
  selection: Selection,
): TournamentExcerpt {
  const { kind, name, discipline, timeZone, courts, status, progress, divisions } = tournament;
  const { narrowed, team } = applyFilters(tournament, selection);
  const { fixtures } = narrowed;
  const tabs = listTabs(narrowed);
  const hasPanel = selection.panel === 'venue' || tabs.includes(selection.panel);
  const panel = hasPanel ? selection.panel : 'schedule';
  return {
    kind,
    name,
    discipline,
    timeZone,
    courts,
    status,
    progress,
    divisions,
    selection,
    hasFixtures: tournament.fixtures.length > 0,
    courtFixtures: listCourtFixtures(narrowed),
    resumesAt: fixtures.some(isInPlay) ? null : (fixtures.find(isUnplayed)?.time ?? null),
    followed: team ? getFollowedTeam(narrowed, team) : null,
    tabs,
    ...selectPanel(narrowed, { ...selection, panel, team: team?.id }),
  };
}

/**
 * Returns `selection` with the defaults of its schedule range as they are at `now`, so that the list
 * does not move under the reader as matches end.
 */
export function pinSelection(
  tournament: PublicTournament,
  selection: Selection,
  now: number,
): Selection {
  if (selection.panel === 'venue') return selection;
  const { narrowed, team } = applyFilters(tournament, selection);
  const date = selection.date ?? getDayInZone(new Date(now).toISOString(), tournament.timeZone);
  if (selection.panel !== 'schedule') return { ...selection, date };
  const { schedule } = selectScheduleWindow(narrowed, team?.id, { ...selection, date });
  return { ...selection, date, start: schedule.start };
}
