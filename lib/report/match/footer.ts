import { html } from '../html';

/** Escapes every character but ASCII letters and digits, so `text` cannot end a CSS string. */
const escapeCssString = (text: string) =>
  text.replace(/[^A-Za-z0-9]/gu, (character) => `\\${character.codePointAt(0)?.toString(16)} `);

/** Prints `text` and the page number in the bottom margin of every page. */
export function renderFooterStyles(text: string) {
  // prettier-ignore
  const content = html`"${escapeCssString(text)}"`;
  return html`<style>
    @page {
      font:
        8px Roboto,
        Helvetica,
        Arial,
        sans-serif;
      @bottom-left {
        content: ${content};
      }
      @bottom-right {
        content: counter(page) ' / ' counter(pages);
        white-space: nowrap;
      }
    }
  </style>`;
}
