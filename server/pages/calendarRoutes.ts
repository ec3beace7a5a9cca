import { Router } from 'express';
import { getCalendarPath, tournamentPath } from '@/core/public/addresses';
import { listTeams } from '@/core/tournament/record';
import { pickLanguage } from '@/lib/i18n/languages';
import { addressOf } from '@/web/address';
import { translatorFrom } from '@/web/strings';
import type { Context } from '../context';
import type { Rooms } from '../live/rooms';
import { renderCalendarFeed } from './calendarFeed';
import { pageStrings } from './pageStrings';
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
    const { subject, recordVersion, viewVersion } = await rooms.getSubject(slug);
    if (subject?.kind !== 'tournament') return void response.sendStatus(404);
    const team = listTeams(subject.record).find(({ id }) => id === teamId);
    if (teamId && !team) return void response.sendStatus(404);

    const language = pickLanguage(
      typeof query.lang === 'string' ? [query.lang] : request.acceptsLanguages(),
    );
    response.type('ics');
    sendCached(response, JSON.stringify([viewVersion, 'calendar', teamId, language]), () =>
      Buffer.from(
        renderCalendarFeed(translatorFrom(language, pageStrings(language)), {
          ...subject,
          version: recordVersion,
          publicUrl: settings.PUBLIC_URL,
          slug,
          team,
        }),
      ),
    );
  });
}
