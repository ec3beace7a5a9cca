import express, { Router, type Request } from 'express';
import { toString as drawQrCode } from 'qrcode';
import { qrCodePath, tournamentPath } from '@/core/public/addresses';
import { CLOCK_HEADER } from '@/core/public/messages';
import { pickLanguage } from '@/lib/i18n/languages';
import { addressOf, toSelection, viewAt } from '@/web/address';
import { OPTION_NAMES, type PageOptions } from '@/web/pageContext';
import type { Context } from '../context';
import { parseFeedRequest } from '../live/feedRequest';
import type { Rooms } from '../live/rooms';
import { createCalendarRoutes } from './calendarRoutes';
import { ASSETS, renderPage } from './Document';
import { sharedReplies } from './replies';
import { signInPageRoutes } from './signInPages';

function optionsIn({ query }: Request): PageOptions {
  const options: PageOptions = {};
  for (const name of OPTION_NAMES) {
    const value = query[name];
    // A bare `?mirror` means yes.
    if (typeof value === 'string') options[name] = value.slice(0, 36).toLowerCase() || '1';
  }
  return options;
}

export function publicRoutes(context: Context, rooms: Rooms) {
  const { settings, folders } = context;
  const send = sharedReplies();
  const router = Router();

  router.use(
    `${ASSETS}/fonts`,
    express.static(`${folders.pages}/fonts`, { immutable: true, maxAge: '1y' }),
  );
  router.use(ASSETS, express.static(folders.pages));
  router.use(signInPageRoutes(context));
  router.use(createCalendarRoutes(context, rooms, send));

  router.get(/^\/live\//i, async ({ url }, response) => {
    const { topic, since } = parseFeedRequest(url);
    const channel = await rooms.channelOf(topic);
    const view = channel.getView();
    response.status(view ? 200 : 404).type('json');
    response.set(CLOCK_HEADER, String(Date.now()));
    const changes = channel.encodeChangesSince(since);
    if (changes) response.set('Cache-Control', 'no-cache').send(changes);
    else await send(response, view?.version ?? 'unavailable', () => channel.snapshot());
  });

  // It holds only the address that it was asked with, so it gives nothing away.
  router.get(qrCodePath(':slug'), async ({ params }, response) => {
    const { slug } = addressOf(tournamentPath(String(params.slug)));
    const link = settings.PUBLIC_URL + tournamentPath(slug);
    response.type('svg').send(await drawQrCode(link, { type: 'svg', margin: 3 }));
  });

  router.get(/^\/[mt]\//i, async (request, response) => {
    const address = addressOf(request.path);
    const options = optionsIn(request);
    const selection = address.kind === 'tournament' ? toSelection(address, options) : undefined;
    // Even with the database down it is a page, which shows no error on air and recovers by itself.
    const channel = await rooms.channelOf({ ...address, selection }).catch(() => undefined);
    const view = viewAt(address, channel?.getView() ?? null);
    const language = pickLanguage(request.acceptsLanguages());
    if (!view) response.status(channel ? 404 : 503);
    response.type('html').vary('Accept-Language');
    const key = JSON.stringify([
      response.statusCode,
      view?.version,
      request.path,
      language,
      options,
    ]);
    await send(response, key, () =>
      renderPage(new URL(request.path, settings.PUBLIC_URL), {
        view,
        stale: !channel,
        // Without a view the body stays the same for every unavailable slug.
        serverTime: view ? Date.now() : 0,
        language,
        options,
      }),
    );
  });

  return router;
}
