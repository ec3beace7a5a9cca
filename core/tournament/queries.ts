import type { Entrant } from '@/core/schemas/tournament';
import type {
  Dispute,
  FixtureScore,
  FixtureView,
  GroupTable,
  SideView,
  TableLine,
  TournamentView,
} from './types';

type Stated = Pick<FixtureView, 'state'>;

export const isUnplayed = ({ state }: Stated) => state === 'waiting' || state === 'ready';

export const isDisputed = (fixture: Stated): fixture is { state: Dispute } =>
  fixture.state === 'wrongTeams' || fixture.state === 'conflict' || fixture.state === 'noWinner';

/** Not a bye, nor a second final that proved unnecessary. */
export const isContest = ({ state }: Stated) => state !== 'bye' && state !== 'notNeeded';

/** Nothing more will happen in it, so whatever depends on it can go on. */
export const isSettled = (fixture: Stated) =>
  fixture.state === 'finished' || fixture.state === 'void' || !isContest(fixture);

/** It has a match, live or over. A default by withdrawal has none. */
export const hasBegun = ({ score }: FixtureView) => score !== null && score.ending !== 'withdrawal';

export const isByDefault = ({ score }: FixtureView) =>
  score?.ending === 'default' || score?.ending === 'withdrawal';

/** Whether the score alone decided the match, recorded live or typed in. */
export const isRegularEnding = (ending?: FixtureScore['ending']): ending is 'played' | 'typed' =>
  ending === 'played' || ending === 'typed';

/** A second final that the result of the first final can still make unnecessary. */
export const isPendingSecondFinal = ({ stage, state }: FixtureView) =>
  stage === 'secondFinal' && state === 'waiting';

/** Whether the state of `fixture` cannot be inferred from its teams and score. */
export function needsStateLabel(fixture: FixtureView): boolean {
  if (isUnplayed(fixture)) return isPendingSecondFinal(fixture);
  if (fixture.state === 'finished') return !isRegularEnding(fixture.score?.ending);
  return fixture.state !== 'bye';
}

export const knownTeams = (sides: SideView[]): Entrant[] =>
  sides.filter((side) => side.kind === 'team').map(({ team }) => team);

/** A heat goes ahead without a pair that has withdrawn. */
export const teamsToPlay = ({ sides }: Pick<FixtureView, 'sides'>) =>
  knownTeams(sides).filter(({ withdrawnAt }) => !withdrawnAt);

/** The schedule as people read it, for everyone or for one team or court. */
export const listedFixtures = <F extends FixtureView>(
  fixtures: F[],
  { teamId, court }: { teamId?: string | null; court?: number | null } = {},
) =>
  fixtures.filter(
    (fixture) =>
      isContest(fixture) &&
      (!court || fixture.court === court) &&
      (!teamId || knownTeams(fixture.sides).some(({ id }) => id === teamId)),
  );

export const upcomingFixtures = <F extends FixtureView>(fixtures: F[]) =>
  fixtures.filter(isUnplayed);

/** Also while it is in dispute: the ball is still in play. */
export const isInPlay = ({ score }: FixtureView) => score !== null && score.ending === null;

/** The fixture with the latest `timestamp` in its score. Ties go to the last one in `fixtures`. */
function findLatest<F extends FixtureView>(fixtures: F[], timestamp: 'startedAt' | 'endedAt') {
  const getTimestamp = ({ score }: F) => score?.[timestamp] ?? '';
  let latest: F | null = null;
  for (const fixture of fixtures) {
    if (!latest || getTimestamp(fixture) >= getTimestamp(latest)) latest = fixture;
  }
  return latest;
}

/** Takes the latest start, because an offline scorer's earlier match can still appear live. */
const findLiveFixture = <F extends FixtureView>(fixtures: F[]) =>
  findLatest(fixtures.filter(isInPlay), 'startedAt');

/** The live fixture on `court`, its next unplayed one, and the one that ended most recently. */
export function getCourtStatus<F extends FixtureView>(fixtures: F[], court: number) {
  const listed = listedFixtures(fixtures, { court });
  const ended = listed.filter((fixture) => hasBegun(fixture) && !isInPlay(fixture));
  return {
    live: findLiveFixture(listed),
    next: listed.find(isUnplayed) ?? null,
    last: findLatest(ended, 'endedAt'),
  };
}

/** The live fixture of `teamId`, or else its next unplayed one. */
export function findNextFixture<F extends FixtureView>(fixtures: F[], teamId: string): F | null {
  const listed = listedFixtures(fixtures, { teamId });
  return findLiveFixture(listed) ?? listed.find(isUnplayed) ?? null;
}

export const inQualifyingOrder = ({ lines, retired }: GroupTable) =>
  [...lines].sort(
    (a, b) => Number(retired.includes(a.team.id)) - Number(retired.includes(b.team.id)),
  );

/** As the table stands. */
export const goesThrough = (table: GroupTable, line: TableLine) =>
  table.advancing > 0 && inQualifyingOrder(table).indexOf(line) < table.advancing;

/** The winner's index among those who played, which in a heat leaves out a withdrawn pair. */
export const winnerAsPlayed = ({ winner, score }: FixtureView) =>
  winner === null ? null : (score?.ranking?.[0] ?? winner);

/** Nobody until the end, nor after a void final. */
export function championOf({ ranking }: Pick<TournamentView, 'ranking'>): Entrant | undefined {
  const [first, second] = ranking ?? [];
  return first?.place === second?.place ? undefined : first?.team;
}
