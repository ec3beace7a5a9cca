import { err, ok } from '@/core/result';
import type { TeamBadge } from '@/core/schemas/team';
import type { Entrant, Tournament } from '@/core/schemas/tournament';
import { toEntrant } from './entrants';
import { teamSource } from './draw/sheet';
import { refusalIfBegun, refusalToChange } from './guards';
import { hasBegun, listedFixtures } from './queries';
import { type Decision } from './refusal';
import { changeFixtures } from './schedule';
import type { TournamentView } from './types';

const changeTeam = (tournament: Tournament, teamId: string, change: Partial<Entrant>) => ({
  ...tournament,
  teams: tournament.teams.map((team) => (team.id === teamId ? { ...team, ...change } : team)),
});

const scoredFor = (view: TournamentView, teamId: string) =>
  view.fixtures.filter(({ score }) => score?.teams.some(({ id }) => id === teamId));

/** Its results stand, and its remaining opponents win by default. */
export const withdrawTeam = (tournament: Tournament, teamId: string, now: string): Tournament =>
  changeTeam(tournament, teamId, { withdrawnAt: now });

/** Takes back a withdrawal, and with it the defaults that it gave. */
export function reinstateTeam(
  tournament: Tournament,
  view: TournamentView,
  teamId: string,
): Decision<Tournament> {
  const withdrawn = tournament.teams.some(({ id, withdrawnAt }) => id === teamId && withdrawnAt);
  const defaults = scoredFor(view, teamId).filter((fixture) => withdrawn && !hasBegun(fixture));
  const missedHeats = listedFixtures(view.fixtures, { teamId }).filter(
    ({ stage, score }) => stage === 'heat' && !score?.teams.some(({ id }) => id === teamId),
  );
  const refusal =
    refusalIfBegun(missedHeats) ??
    refusalToChange(tournament, view, ...defaults.map(({ id }) => id));
  return refusal ? err(refusal) : ok(changeTeam(tournament, teamId, { withdrawnAt: null }));
}

/** The newcomer takes the seed and the fixtures of a team that has not played, lock or no lock. */
export function replaceTeam(
  tournament: Tournament,
  view: TournamentView,
  teamId: string,
  newcomer: TeamBadge,
): Decision<Tournament> {
  const team = tournament.teams.find(({ id }) => id === teamId);
  if (!team) return err({ code: 'gone' });
  if (scoredFor(view, teamId).some(hasBegun)) return err({ code: 'hasPlayed', team: team.name });
  if (tournament.teams.some(({ id }) => id === newcomer.id)) {
    return err({ code: 'alreadyEntered', team: newcomer.name });
  }
  const reinstated = reinstateTeam(tournament, view, teamId);
  if (!reinstated.ok) return reinstated;

  return ok(
    changeFixtures(changeTeam(tournament, teamId, toEntrant(newcomer)), ({ sides }) => ({
      sides: sides.map((side) =>
        side.kind === 'team' && side.teamId === teamId ? teamSource(newcomer) : side,
      ),
    })),
  );
}

/** Lets a match between the wrong teams stand, by making them the fixture's sides. */
export function acceptRecordedTeams(
  tournament: Tournament,
  view: TournamentView,
  fixtureId: string,
): Decision<Tournament> {
  const fixture = view.fixtures.find(({ id }) => id === fixtureId);
  if (!fixture?.score) return err({ code: 'gone' });

  const table = view.tables.find(({ group }) => group === fixture.group);
  const eligible = table?.lines.map(({ team }) => team) ?? tournament.teams;
  const recorded = fixture.score.teams;
  if (!recorded.every(({ id }) => eligible.some((team) => team.id === id))) {
    return err({ code: 'outsiders' });
  }
  const sides = recorded.map(teamSource);
  return ok(changeFixtures(tournament, ({ id }) => id === fixtureId && { sides }));
}
