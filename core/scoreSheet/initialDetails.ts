import { bySide, SIDES, type Sides } from '@/core/match/sides';
import type { MatchDetails } from '@/core/schemas/details';
import { matchSetupSchema, type MatchTeam, type RosterEntry } from '@/core/schemas/setup';
import type { Team } from '@/core/schemas/team';
import { filterDetails, getDetailSide } from './details';

/** An action or an event. */
type Entry = { type: string; payload?: unknown };

interface MatchStart {
  /** The actions that start the match. */
  actions: readonly Entry[];
  /** What the setup or the fixture gives. It overrides the rest, and an empty string clears a value. */
  entered?: MatchDetails;
  /** The log and details that the match already has, as after a reset. */
  previous: { log: readonly Entry[]; details?: MatchDetails };
  findSavedTeam: (id: string) => Team | undefined;
}

const findTeams = (entries: readonly Entry[]) =>
  matchSetupSchema.safeParse(entries.findLast(({ type }) => type === 'matchStart')?.payload).data
    ?.teams;

/** Matches by name, because a player can wear another number in one match. */
function findLicence({ players }: Team, { name, number }: RosterEntry) {
  const namesakes = players.filter((player) => player.name === name);
  const isUnique = name !== '' && namesakes.length === 1;
  return namesakes.find((player) => isUnique || player.number === number)?.licence;
}

/** The staff of `savedTeams`, and their licences for the players of `teams`. */
export function getTeamDetails(
  teams: Sides<Pick<MatchTeam, 'players'>>,
  savedTeams: Sides<Team | undefined>,
): MatchDetails {
  const entries = SIDES.flatMap((side) => {
    const saved = savedTeams[side];
    if (!saved) return [];
    return [
      ...Object.entries(saved.staff ?? {}).map(([key, value]) => [`${side}.${key}`, value]),
      ...teams[side].players.map((player) => [
        `${side}.${player.number}.licence`,
        findLicence(saved, player),
      ]),
    ];
  });
  return Object.fromEntries(entries);
}

/**
 * The details with which a match starts, or undefined if there are none: the saved teams' staff and
 * licences, the previous details less those of a team that has been replaced, and `entered`.
 */
export function getInitialDetails({
  actions,
  entered,
  previous,
  findSavedTeam,
}: MatchStart): MatchDetails | undefined {
  const teams = findTeams(actions);
  const previousTeams = findTeams(previous.log);
  const teamDetails =
    teams &&
    getTeamDetails(
      teams,
      bySide((side) => findSavedTeam(teams[side].id)),
    );
  const keptDetails = filterDetails(previous.details ?? {}, (key) => {
    const side = getDetailSide(key);
    return !side || !teams || !previousTeams || teams[side].id === previousTeams[side].id;
  });
  const details = filterDetails({
    ...teamDetails,
    ...keptDetails,
    ...entered,
  });
  return Object.keys(details).length > 0 ? details : undefined;
}
