import { BALL_PATH } from '@/constants/ball';
import { EMPTY } from '@/lib/i18n/statisticsWords';
import type { Translate, Words } from '@/lib/i18n/translate';
import { html, type Content, type Html } from './html';
import { PAPER, type Paper } from './paper';
import { renderPageStyles } from './styles';

export type { Words };

/** A document that loads nothing and runs no script. Its file name has no extension. */
export type Report = {
  html: string;
  /** For cards that are cut apart: `html` with a blank page on the back of each page. */
  duplexHtml?: string;
  fileName: string;
  paper: Paper;
};

/** Two such parts and a date stay within a file name's 255 bytes in any script. */
const LONGEST_PART = 28;

export const createFileName = (parts: string[]) =>
  parts
    .map((part) => [...part].slice(0, LONGEST_PART).join(''))
    .flatMap((part) => part.match(/[\p{L}\p{M}\p{N}]+/gu)?.join('-') ?? [])
    .join('_');

export function report(
  { language }: Words,
  name: string[],
  styles: Html,
  body: Content,
  paper = PAPER,
): Report {
  const fileName = createFileName(name);
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <meta name="viewport" content="width=${paper.pixels.width}" />
        <title>${fileName}</title>
        ${renderPageStyles(paper)}${styles}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return { html: page.markup, fileName, paper };
}

export const masthead = (t: Translate, kind: string, title: string, aside?: Content) =>
  html`<header>
    <div class="grow">
      <p class="brand">
        <svg viewBox="0 0 24 24" fill="none" stroke="#000" stroke-width="2">
          <path d="${BALL_PATH}" />
        </svg>
        ${t('common.appName')} · ${kind}
      </p>
      <h1>${title}</h1>
    </div>
    ${aside}
  </header>`;

export const facts = (pairs: [label: string, value: Content][]) =>
  html`<dl>
    ${pairs.map(
      ([label, value]) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${value || EMPTY}</dd>
        </div>`,
    )}
  </dl>`;

/** Left out when it has nothing to list. Its title stays on the page of its first block. */
export const section = (title: string, [first, ...rest]: Content[]) =>
  first &&
  html`<section>
    <div class="whole">
      <h2>${title}</h2>
      ${first}
    </div>
    ${rest}
  </section>`;

type Column = { heading: string; kind: 'words' | 'figure' };

export const words = (heading: string): Column => ({ heading, kind: 'words' });

/** A narrow, centred column. */
export const figure = (heading: string): Column => ({ heading, kind: 'figure' });

/** A cell with nothing in it shows a dash, as does every column of a table with no rows. */
export function table(columns: Column[], rows: Content[][]) {
  const heading = ({ heading, kind }: Column) => html`<th class="${kind}">${heading}</th>`;
  const cells = (row: Content[]) =>
    columns.map(({ kind }, index) => {
      const content = html`${row[index]}`;
      return html`<td class="${kind}">${content.markup ? content : EMPTY}</td>`;
    });
  return html`<table>
    <thead>
      <tr>
        ${columns.map(heading)}
      </tr>
    </thead>
    ${(rows.length > 0 ? rows : [[]]).map(
      (row) =>
        html`<tr>
          ${cells(row)}
        </tr>`,
    )}
  </table>`;
}

export const boldIf = (bold: boolean, content: Content) =>
  bold ? html`<b>${content}</b>` : content;
