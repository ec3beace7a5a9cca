import type {
  Dispute,
  FixtureScore,
  FixtureView,
  GroupTable,
  SideView,
  TableLine,
  TeamView,
  TournamentView,
} from './types';

type Stated = Pick<FixtureView, 'state'>;
type Slot = Pick<FixtureView, 'time' | 'court'>;

export const isUnplayed = ({ state }: Stated) => state === 'waiting' || state === 'ready';

export const isDisputed = (fixture: Stated): fixture is { state: Dispute } =>
  fixture.state === 'wrongTeams' || fixture.state === 'conflict' || fixture.state === 'noWinner';

/** Not a bye, nor a second final that proved unnecessary. */
export const isContest = ({ state }: Stated) => state !== 'bye' && state !== 'notNeeded';

/** Nothing more will happen in it, so whatever depends on it can go on. */
export const isSettled = (fixture: Stated) =>
  fixture.state === 'finished' || fixture.state === 'void' || !isContest(fixture);

/** A default that a withdrawal gave, with no match behind it. */
export const isWalkover = ({ score }: FixtureView) => score?.ending === 'withdrawal';

/** It has a match, live or over. */
export const hasBegun = (fixture: FixtureView) => fixture.score !== null && !isWalkover(fixture);

/** Also while it is in dispute: the ball is still in play. */
export const isInPlay = ({ score }: FixtureView) => score !== null && score.ending === null;

export const isByDefault = (fixture: FixtureView) =>
  fixture.score?.ending === 'default' ||
  fixture.score?.ending === 'doubleDefault' ||
  isWalkover(fixture);

/** It is still to be played and has no time: it did not fit, or it is postponed if `isPinned`. */
export const isUnplaced = (fixture: FixtureView) => isUnplayed(fixture) && fixture.time === null;

/** Whether the score alone decided the match, recorded live or typed in. */
export const isRegularEnding = (ending?: FixtureScore['ending']): ending is 'played' | 'typed' =>
  ending === 'played' || ending === 'typed';

/** A second final that the result of the first final can still make unnecessary. */
export const isPendingSecondFinal = ({ section, state }: FixtureView) =>
  section === 'secondFinal' && state === 'waiting';

/** A match or heat that takes place whatever the other results are. */
export const isCertainContest = (fixture: FixtureView) =>
  isContest(fixture) && !isPendingSecondFinal(fixture);

/** Whether the state of `fixture` cannot be inferred from its teams and score. */
export function needsStateLabel(fixture: FixtureView): boolean {
  if (isUnplayed(fixture)) return isPendingSecondFinal(fixture);
  if (fixture.state === 'finished') return !isRegularEnding(fixture.score?.ending);
  return fixture.state !== 'bye';
}

export const listKnownTeams = (sides: SideView[]): TeamView[] =>
  sides.filter((side) => side.kind === 'team').map(({ team }) => team);

/** A heat goes ahead without a pair that has withdrawn. */
export const listTeamsToPlay = ({ sides }: Pick<FixtureView, 'sides'>) =>
  listKnownTeams(sides).filter(({ withdrawnAt }) => !withdrawnAt);

/** Sorts fixtures without a time last. */
export function compareByTimeAndCourt(a: Slot, b: Slot): number {
  if (a.time === b.time) return (a.court ?? 0) - (b.court ?? 0);
  return !b.time || (a.time && a.time < b.time) ? -1 : 1;
}

/** The contests among `fixtures`, for everyone or for one team or court. */
export const filterFixtures = <F extends FixtureView>(
  fixtures: F[],
  { teamId, court }: { teamId?: string | null; court?: number | null } = {},
) =>
  fixtures.filter(
    (fixture) =>
      isContest(fixture) &&
      (!court || fixture.court === court) &&
      (!teamId || listKnownTeams(fixture.sides).some(({ id }) => id === teamId)),
  );

/** `view` with only the division `divisionId`, or whole if that is null. */
export function selectDivision<V extends Pick<TournamentView, 'divisions' | 'fixtures' | 'tables'>>(
  view: V,
  divisionId: string | null,
): V {
  if (!divisionId) return view;
  return {
    ...view,
    divisions: view.divisions.filter(({ id }) => id === divisionId),
    fixtures: view.fixtures.filter((fixture) => fixture.divisionId === divisionId),
    tables: view.tables.filter((table) => table.divisionId === divisionId),
  };
}

/** The fixture with the latest `timestamp` in its score. Ties go to the last one in `fixtures`. */
function findLatest<F extends FixtureView>(fixtures: F[], timestamp: 'lastEventAt' | 'endedAt') {
  const getTimestamp = ({ score }: F) => score?.[timestamp] ?? '';
  let latest: F | null = null;
  for (const fixture of fixtures) {
    if (!latest || getTimestamp(fixture) >= getTimestamp(latest)) latest = fixture;
  }
  return latest;
}

/** Takes the latest action, because a match that was left open, or scored offline, also appears live. */
const findLiveFixture = <F extends FixtureView>(fixtures: F[]) =>
  findLatest(fixtures.filter(isInPlay), 'lastEventAt');

/** The live fixture on `court`, its next unplayed one, and the one that ended most recently. */
export function getCourtStatus<F extends FixtureView>(fixtures: F[], court: number) {
  const listed = filterFixtures(fixtures, { court });
  const ended = listed.filter((fixture) => hasBegun(fixture) && !isInPlay(fixture));
  return {
    live: findLiveFixture(listed),
    next: listed.find(isUnplayed) ?? null,
    last: findLatest(ended, 'endedAt'),
  };
}

/** The live fixture of `teamId`, or else its next unplayed one. */
export function findNextFixture<F extends FixtureView>(fixtures: F[], teamId: string): F | null {
  const listed = filterFixtures(fixtures, { teamId });
  return findLiveFixture(listed) ?? listed.find(isUnplayed) ?? null;
}

export const sortInQualifyingOrder = ({ lines, retired }: GroupTable): readonly TableLine[] =>
  retired.length === 0
    ? lines
    : [...lines].sort(
        (a, b) => Number(retired.includes(a.team.id)) - Number(retired.includes(b.team.id)),
      );

/** As the table stands. */
export const goesThrough = (table: GroupTable, line: TableLine) =>
  table.advancing > 0 && sortInQualifyingOrder(table).indexOf(line) < table.advancing;

/** The label of the stage that `line` goes to as the table stands, such as gold or silver. */
export const getDestination = (table: GroupTable, line: TableLine) =>
  (table.destinations.length > 0 &&
    table.destinations[sortInQualifyingOrder(table).indexOf(line)]) ||
  null;

/** The winner's index among those who played, which in a heat leaves out a withdrawn pair. */
export const getPlayedWinnerIndex = ({ winner, score }: FixtureView) =>
  winner === null ? null : (score?.ranking?.[0] ?? winner);

/** When the last placed match is due to end, excluding a second final that may not be needed. */
export function getFinishTime(fixtures: FixtureView[]): string | null {
  let finish = 0;
  for (const { time, minutes } of fixtures.filter(isCertainContest)) {
    if (time) finish = Math.max(finish, Date.parse(time) + minutes * 60_000);
  }
  return finish > 0 ? new Date(finish).toISOString() : null;
}
