import { err, ok } from '@/core/result';
import type { Tournament } from '@/core/schemas/tournament';
import { deriveMatchId } from '../ids';
import {
  findMatchFixture,
  getTakenMatchIds,
  mapFixtures,
  omitUndefined,
  patchFixtures,
} from '../record';
import { getTableKey } from '../sources';
import { checkNotBegun } from '../view/guards';
import { canAttachMatch } from '../view/unattachedMatches';
import type { CommandHandler } from './types';

/** Takes the matches `matchIds` out of `tournament`. Their fixtures get new match ids, and can be played again. */
export function discardMatches(tournament: Tournament, matchIds: readonly string[]): Tournament {
  if (matchIds.length === 0) return tournament;
  const discardedIds = new Set([...tournament.discardedMatchIds, ...matchIds]);
  const takenIds = new Set([...getTakenMatchIds(tournament), ...matchIds]);
  return mapFixtures({ ...tournament, discardedMatchIds: [...discardedIds] }, (fixture) =>
    discardedIds.has(fixture.matchId)
      ? omitUndefined({
          ...fixture,
          matchId: deriveMatchId(fixture.id, takenIds),
          acceptedTeamIds: undefined,
        })
      : fixture,
  );
}

/** Lets a match between the wrong teams stand, by making them the fixture's sides. */
export const acceptRecordedTeams: CommandHandler<'acceptRecordedTeams'> = (
  tournament,
  { fixtureId },
  { getView },
) => {
  const { fixtures, tables, divisions } = getView();
  const fixture = fixtures.find(({ id }) => id === fixtureId);
  if (!fixture?.score) return err({ code: 'gone' });
  if (fixture.state !== 'wrongTeams') return ok(tournament);

  const table = tables.find((each) => getTableKey(each) === getTableKey(fixture));
  const eligible =
    table?.lines.map(({ team }) => team) ??
    divisions.find(({ id }) => id === fixture.divisionId)?.teams;
  const acceptedTeamIds = fixture.score.teams.map(({ id }) => id);
  if (!acceptedTeamIds.every((teamId) => eligible?.some(({ id }) => id === teamId)))
    return err({ code: 'outsiders' });
  return ok(patchFixtures(tournament, new Map([[fixtureId, { acceptedTeamIds }]])));
};

export const attachMatch: CommandHandler<'attachMatch'> = (
  tournament,
  { matchId, fixtureId },
  { getView, getSummary },
) => {
  const fixture = getView().fixtures.find(({ id }) => id === fixtureId);
  const summary = getSummary(matchId);
  if (!fixture || !summary) return err({ code: 'gone' });
  if (fixture.matchId === matchId) return ok(tournament);
  if (getTakenMatchIds(tournament).has(matchId)) return err({ code: 'drawChanged' });
  const violation = checkNotBegun([fixture]);
  if (violation) return err(violation);
  if (!canAttachMatch(fixture, summary)) return err({ code: 'otherTeams' });
  return ok(patchFixtures(tournament, new Map([[fixtureId, { matchId }]])));
};

export const dismissMatch: CommandHandler<'dismissMatch'> = (tournament, { matchId }) =>
  findMatchFixture(tournament, matchId)
    ? err({ code: 'drawChanged' })
    : ok(discardMatches(tournament, [matchId]));
