import { Router } from 'express';
import ical from 'ical-generator';
import { getCalendarPath, tournamentPath } from '@/core/public/addresses';
import { listTeams } from '@/core/tournament/record';
import { translatorFor } from '@/lib/i18n/catalogues';
import { pickLanguage } from '@/lib/i18n/languages';
import { addressOf } from '@/web/address';
import type { Context } from '../context';
import type { Rooms } from '../live/rooms';
import { buildCalendarData } from './calendarFeed';
import type { sharedReplies } from './replies';

export function createCalendarRoutes(
  { settings }: Context,
  rooms: Rooms,
  sendCached: ReturnType<typeof sharedReplies>,
) {
  const paths = [getCalendarPath(':slug'), getCalendarPath(':slug', ':teamId')];
  return Router().get(paths, async (request, response) => {
    const { params, query } = request;
    const { slug } = addressOf(tournamentPath(String(params.slug)));
    const teamId = params.teamId && String(params.teamId).toLowerCase();
    const { subject, recordVersion } = await rooms.getSubject(slug);
    if (subject?.kind !== 'tournament') return void response.sendStatus(404);
    const team = listTeams(subject.record).find(({ id }) => id === teamId);
    if (teamId && !team) return void response.sendStatus(404);

    const language = pickLanguage(
      typeof query.lang === 'string' ? [query.lang] : request.acceptsLanguages(),
    );
    const calendarData = buildCalendarData(translatorFor(language), {
      ...subject,
      version: recordVersion,
      publicUrl: settings.PUBLIC_URL,
      slug,
      team,
    });
    response.type('ics');
    // Keyed by content, because most changes of the view are points, which leave the feed as it is.
    await sendCached(response, JSON.stringify(calendarData), () =>
      Buffer.from(ical(calendarData).toString()),
    );
  });
}
