import { range } from '@/core/tournament/lists';
import { html, type Html } from './html';
import { report, type Report, type Words } from './parts';

const CARDS_PER_PAGE = 6;
const BLANK_PAGE = html`&nbsp;`;

const joinPages = (pages: Html[]) =>
  pages.map(
    (page, index) => html`<div style="break-before: ${index > 0 ? 'page' : 'auto'}">${page}</div>`,
  );

/** A report of `cards` that are cut apart, so that no card may be printed on the back of another. */
export function createCutOutReport(
  words: Words,
  name: string[],
  styles: Html,
  cards: Html[],
): Report {
  const pages = range(Math.ceil(cards.length / CARDS_PER_PAGE)).map(
    (index) => html`${cards.slice(index * CARDS_PER_PAGE, (index + 1) * CARDS_PER_PAGE)}`,
  );
  const duplexPages = pages.flatMap((page) => [page, BLANK_PAGE]).slice(0, -1);
  return {
    ...report(words, name, styles, joinPages(pages)),
    duplexHtml: report(words, name, styles, joinPages(duplexPages)).html,
  };
}
