import { chromium, type Browser, type Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { extractText, getDocumentProxy } from 'unpdf';
import { afterAll, beforeAll } from 'vitest';
import type { Report } from '@/lib/report/parts';
import { chromiumPath } from './chromium';
import { readPageWords } from './pdfWords';

/** An offline Chromium for the tests of one file. */
export function openPrinter() {
  let browser: Browser;
  let page: Page;
  beforeAll(async () => {
    browser = await chromium.launch({ executablePath: chromiumPath });
    page = await browser.newPage({ offline: true, deviceScaleFactor: 2 });
  });
  afterAll(() => browser.close());

  async function createPdf({ html }: Report) {
    await page.setContent(html);
    return getDocumentProxy(new Uint8Array(await page.pdf({ preferCSSPageSize: true })));
  }

  return {
    /** Makes a real PDF and reads it back. In `text`, any white space is one space. */
    async print(report: Report) {
      const pdf = await createPdf(report);
      const { totalPages, text } = await extractText(pdf, { mergePages: true });
      return {
        pages: totalPages,
        text,
        paper: (await pdf.getPage(1)).view.slice(2).map(Math.round),
      };
    },

    /** Makes a real PDF and returns the text of each page. */
    async printPages(report: Report) {
      const { text } = await extractText(await createPdf(report));
      return text.map((pageText) => pageText.replace(/\s+/g, ' '));
    },

    /** Makes a real PDF and returns the positioned words of page `pageNumber`, counted from 1. */
    async readWords(report: Report, pageNumber = 1) {
      return readPageWords(await (await createPdf(report)).getPage(pageNumber));
    },

    /** The text of each element matching `selector` that extends beyond its parent's box. */
    async listOverflowing({ html }: Report, selector: string) {
      await page.setContent(html);
      return page.locator(selector).evaluateAll((elements) =>
        elements.flatMap((element) => {
          const inner = element.getBoundingClientRect();
          const outer = element.parentElement!.getBoundingClientRect();
          const excess = Math.max(inner.right - outer.right, inner.bottom - outer.bottom);
          return excess > 0.5 ? element.textContent : [];
        }),
      );
    },

    /** What each of the report's QR codes says. */
    async scan({ html }: Report) {
      await page.setContent(html);
      const links = [];
      for (const code of await page.locator('.qr').all()) {
        const { data, width, height } = PNG.sync.read(await code.screenshot());
        links.push(jsQR(new Uint8ClampedArray(data), width, height)?.data);
      }
      return links;
    },
  };
}
