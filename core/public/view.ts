import type { MatchRecord } from '@/core/schemas/match';
import type { TeamBadge } from '@/core/schemas/team';
import type { Tournament } from '@/core/schemas/tournament';
import { listTeams } from '@/core/tournament/record';
import { getCourtStatus, isContest } from '@/core/tournament/view/queries';
import type { TournamentView } from '@/core/tournament/view/types';
import { toPublicDraft } from './draft';
import { selectExcerpt } from './excerpt';
import type {
  Details,
  Play,
  PublicTournament,
  PublicView,
  Selection,
  TournamentHeading,
} from './types';

/** What a slug stands for. */
export type Subject =
  | { kind: 'match'; record: MatchRecord }
  | { kind: 'tournament'; record: Tournament; view: TournamentView };

/** One court, one match or one excerpt of a tournament. With none, the whole subject. */
export interface Part {
  court?: number;
  matchId?: string;
  selection?: Selection;
}

function onCourt({ fixtures }: TournamentView, court: number) {
  const { live, last, next } = getCourtStatus(fixtures, court);
  return { fixture: live ?? last, next };
}

const fixtureOf = ({ fixtures }: TournamentView, matchId: string) =>
  fixtures.find((fixture) => fixture.matchId === matchId && isContest(fixture));

/** The id of the match whose play `publicView` needs, if any. */
export function matchShown(subject: Subject, { court, matchId }: Part): string | undefined {
  if (subject.kind === 'match') return subject.record.id;
  if (court !== undefined) return onCourt(subject.view, court).fixture?.matchId;
  return matchId && fixtureOf(subject.view, matchId)?.matchId;
}

/** In a tournament the organizer's name for `team` applies, whatever the scorer has renamed it to. */
export const getPublicTeamName = (subject: Subject, team: Pick<TeamBadge, 'id' | 'name'>) =>
  (subject.kind === 'tournament' &&
    listTeams(subject.record).find(({ id }) => id === team.id)?.name) ||
  team.name;

const getHeading = ({ name, discipline, timeZone, courts }: Tournament): TournamentHeading => ({
  name,
  discipline,
  timeZone,
  courts: courts.map(({ number, name, address, isClosed }) => ({
    number,
    name,
    address,
    isClosed,
  })),
});

export function toPublicTournament(record: Tournament, view: TournamentView): PublicTournament {
  const { status, progress, divisions, fixtures, tables } = view;
  return {
    kind: 'tournament',
    ...getHeading(record),
    status,
    progress,
    divisions,
    fixtures,
    tables,
  };
}

function detailsOf(subject: Subject, part: Part, play: Omit<Play, 'board'>): Details | undefined {
  if (subject.kind === 'match') {
    if (part.court !== undefined || part.matchId) return undefined;
    const draft = toPublicDraft(subject.record);
    return { kind: 'match', court: subject.record.court, draft, partOf: null, ...play };
  }
  const { record, view } = subject;
  const { divisions } = view;
  const tournament = getHeading(record);

  if (part.matchId) {
    const fixture = fixtureOf(view, part.matchId);
    return (
      fixture && {
        kind: 'match',
        court: '',
        partOf: { tournament, fixture, divisions: divisions.map(({ id, name }) => ({ id, name })) },
        ...play,
      }
    );
  }
  if (part.court !== undefined) {
    const court = tournament.courts.find(({ number }) => number === part.court);
    return court && { kind: 'court', tournament, court, divisions, ...onCourt(view, court.number) };
  }
  const whole = toPublicTournament(record, view);
  return part.selection ? selectExcerpt(whole, part.selection) : whole;
}

/**
 * All that leaves the server for a spectator, or null where there is no such part. Fields are
 * picked by name, so one that is added to a record stays private until it is added here.
 */
export function publicView(
  subject: Subject,
  part: Part,
  { board, ...play }: Play,
): PublicView | null {
  const details = detailsOf(subject, part, play);
  return details ? { state: board, details } : null;
}
