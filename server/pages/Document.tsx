import type { ReactNode } from 'react';
import { renderToStaticMarkup, renderToString } from 'react-dom/server';
import { PALETTES, TONES, washOf } from '@/constants/colours';
import { dotted } from '@/lib/i18n/text';
import { translatorFor } from '@/lib/i18n/catalogues';
import { addressOf } from '@/web/address';
import { LivePage, type PageData } from '@/web/LivePage';
import { pageHeading, pageSubheading, pageTitle } from '@/web/words';
import { pageStrings } from './pageStrings';

export const ASSETS = '/pages';

const SCHEMES = ['light', 'dark'] as const;

const THEME = SCHEMES.map((scheme) => {
  const palette = PALETTES[scheme];
  const washes = TONES.map((tone) => [`${tone}-wash`, washOf(palette, tone)]);
  const colours = [...Object.entries(palette), ...washes].map(
    ([name, value]) => `--${name}:${value}`,
  );
  const rule = `:root{color-scheme:${scheme};${colours.join(';')}}`;
  return scheme === 'dark' ? `@media (prefers-color-scheme:dark){${rule}}` : rule;
}).join('');

interface Props {
  url: URL;
  data: PageData;
}

/** It names no score, since chats keep a preview long after it was made. */
function LinkPreview({ url, data: { view, language } }: Props) {
  if (!view) return null;
  const t = translatorFor(language);
  const offer = view.details.kind === 'match' ? 'matchPreview' : 'tournamentPreview';
  const description = dotted(pageSubheading(t, view), t(`spectator.${offer}`));
  return (
    <>
      <meta name="description" content={description} />
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content={t('common.appName')} />
      <meta property="og:title" content={pageHeading(t, view)} />
      <meta property="og:description" content={description} />
      <meta property="og:url" content={url.href} />
      <meta property="og:image" content={`${url.origin}${ASSETS}/icon.png`} />
      <meta name="twitter:card" content="summary" />
    </>
  );
}

export function Head({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <head>
      <meta charSet="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="robots" content="noindex" />
      {SCHEMES.map((scheme) => (
        <meta
          key={scheme}
          name="theme-color"
          media={`(prefers-color-scheme: ${scheme})`}
          content={PALETTES[scheme].background}
        />
      ))}
      <title>{title}</title>
      <link rel="icon" href={`${ASSETS}/favicon.png`} />
      <style>{THEME}</style>
      <link rel="stylesheet" href={`${ASSETS}/main.css`} />
      {children}
    </head>
  );
}

function Document({ url, data }: Props) {
  const address = addressOf(url.pathname);
  const page = renderToString(<LivePage address={address} data={data} />);
  const json = JSON.stringify(data).replaceAll('<', '\\u003c');
  return (
    <html lang={data.language} data-layout={address.layout}>
      <Head title={pageTitle(translatorFor(data.language), data.view)}>
        <LinkPreview url={url} data={data} />
        <script defer src={`${ASSETS}/main.js`} />
      </Head>
      <body>
        <div id="root" dangerouslySetInnerHTML={{ __html: page }} />
        <script id="data" type="application/json" dangerouslySetInnerHTML={{ __html: json }} />
      </body>
    </html>
  );
}

export function renderPage(url: URL, data: Omit<PageData, 'strings'>): Buffer {
  const document = <Document url={url} data={{ ...data, strings: pageStrings(data.language) }} />;
  return Buffer.from(`<!doctype html>${renderToStaticMarkup(document)}`);
}
