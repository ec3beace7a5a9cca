import { teamForMatch } from '@/core/match/roster';
import { bySide, SIDES } from '@/core/match/sides';
import { MAX_NAME_LENGTH } from '@/core/schemas/common';
import type { MatchDetails } from '@/core/schemas/details';
import type { MatchFormat } from '@/core/schemas/format';
import type { Team } from '@/core/schemas/team';
import type { Tournament } from '@/core/schemas/tournament';
import { filterDetails } from '@/core/scoreSheet/details';
import { getTeamDetails } from '@/core/scoreSheet/initialDetails';
import { createBlankScoreSheet, type SheetTeam } from '@/core/scoreSheet/scoreSheet';
import { getFixtureMatchFormat } from '@/core/tournament/matchSetup';
import type { FixtureView, SideView } from '@/core/tournament/view/types';
import { dotted } from '@/lib/i18n/text';
import { getCourtName, getRoundName, getSideName, getStageName } from '@/lib/i18n/tournamentWords';
import type { Translate } from '@/lib/i18n/translate';

type TeamLookup = (id: string) => Team | undefined;

/** The first of `texts` that is short enough for a detail. */
const pickFittingText = (...texts: (string | undefined)[]) =>
  texts.find((text) => text && text.length <= MAX_NAME_LENGTH);

/** What `tournament` knows of the header of the score sheet of `fixture`. */
export function getFixtureDetails(
  t: Translate,
  tournament: Tournament,
  fixture: FixtureView,
): MatchDetails {
  const round = getRoundName(t, fixture.name);
  return filterDetails({
    competition: tournament.name,
    matchNumber: fixture.number?.toString(),
    division: tournament.divisions.find(({ id }) => id === fixture.divisionId)?.name,
    phase: pickFittingText(dotted(getStageName(t, fixture.stageLabel), round), round),
    hall: pickFittingText(
      tournament.courts.find(({ number }) => number === fixture.court)?.address,
    ),
  });
}

/** A team without a saved roster gets empty rows, not the numbered players that a match would give it. */
function getSheetTeam(name: string, saved: Team | undefined, format: MatchFormat): SheetTeam {
  if (!saved?.players.length) return { name, players: [], captain: null };
  return teamForMatch({ ...saved, name }, { ...format, scoreOnly: false });
}

export function createFixtureSheet(
  t: Translate,
  tournament: Tournament,
  fixture: FixtureView,
  findSavedTeam: TeamLookup,
) {
  const format = getFixtureMatchFormat(tournament, fixture);
  const views = bySide(
    (side): SideView => fixture.sides[SIDES.indexOf(side)] ?? { kind: 'undecided' },
  );
  const savedTeams = bySide((side) => {
    const view = views[side];
    return view.kind === 'team' ? findSavedTeam(view.team.id) : undefined;
  });
  const teams = bySide((side) =>
    getSheetTeam(getSideName(t, views[side]), savedTeams[side], format),
  );
  const details = filterDetails({
    ...getTeamDetails(teams, savedTeams),
    ...getFixtureDetails(t, tournament, fixture),
    court: getCourtName(t, tournament.courts, fixture.court),
    scheduledAt: fixture.time ?? undefined,
  });
  return createBlankScoreSheet({ format, teams }, details);
}
