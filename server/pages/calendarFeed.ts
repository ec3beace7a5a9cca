import type { ICalCalendarData } from 'ical-generator';
import { fixturePath } from '@/core/public/addresses';
import type { Tournament } from '@/core/schemas/tournament';
import { minutesAfter } from '@/core/tournament/clock';
import { filterFixtures, isSettled } from '@/core/tournament/view/queries';
import { isDutyOf, listTeamSchedule } from '@/core/tournament/view/teamSchedule';
import type { FixtureView, TeamView, TournamentView } from '@/core/tournament/view/types';
import { getDutyText, getRoundPath } from '@/lib/i18n/divisionWords';
import { getSidesText } from '@/lib/i18n/scheduleWords';
import { dotted } from '@/lib/i18n/text';
import { getCourtLabel, getFixtureTitle } from '@/lib/i18n/tournamentWords';
import type { Translate } from '@/lib/i18n/translate';

const REFRESH_SECONDS = 3600;

/** ical-generator blocks the event loop for about 0.5 ms per event. */
const MAX_EVENTS = 500;

interface FeedSource {
  record: Tournament;
  view: TournamentView;
  /** The stored version of `record`. It rises with every edit, so it serves as each event's SEQUENCE. */
  version: number;
  publicUrl: string;
  slug: string;
  /** Limits the feed to the fixtures that this team plays or referees. */
  team?: TeamView;
}

/** The timed `fixtures`, or the `MAX_EVENTS` of them from the first unsettled one. */
function selectFeedFixtures(fixtures: FixtureView[]) {
  const timed = fixtures.filter(
    (fixture): fixture is FixtureView & { time: string } => fixture.time !== null,
  );
  const unsettledIndex = timed.findIndex((fixture) => !isSettled(fixture));
  const endIndex = unsettledIndex === -1 ? timed.length : unsettledIndex + MAX_EVENTS;
  return timed.slice(0, endIndex).slice(-MAX_EVENTS);
}

/** A calendar with one event in UTC for each fixture that has a time. */
export function buildCalendarData(
  t: Translate,
  { record, view, version, publicUrl, slug, team }: FeedSource,
): ICalCalendarData {
  const fixtures = team ? listTeamSchedule(view.fixtures, team.id) : filterFixtures(view.fixtures);
  const events = selectFeedFixtures(fixtures).map((fixture) => {
    const court = record.courts.find(({ number }) => number === fixture.court);
    const duty = getDutyText(t, fixture);
    return {
      id: fixture.id,
      sequence: version,
      stamp: new Date(record.updatedAt),
      start: new Date(fixture.time),
      end: new Date(minutesAfter(fixture.time, fixture.minutes)),
      summary: dotted(isDutyOf(fixture, team?.id) && duty, getSidesText(t, fixture)),
      description: dotted(
        record.name,
        getFixtureTitle(t, fixture),
        getRoundPath(t, view.divisions, fixture),
        duty,
      ),
      location: court && [getCourtLabel(t, court), court.address].filter(Boolean).join(', '),
      url: publicUrl + fixturePath(slug, fixture.matchId),
    };
  });
  return {
    name: dotted(team?.name, record.name),
    prodId: { company: 'Rallybook', product: 'Schedule' },
    ttl: REFRESH_SECONDS,
    events,
  };
}
