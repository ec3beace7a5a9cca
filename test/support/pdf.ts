import { chromium, type Browser, type Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { extractText, getDocumentProxy } from 'unpdf';
import { afterAll, beforeAll } from 'vitest';
import type { Report } from '@/lib/report/parts';
import { chromiumPath } from './chromium';

/** An offline Chromium for the tests of one file. */
export function openPrinter() {
  let browser: Browser;
  let page: Page;
  beforeAll(async () => {
    browser = await chromium.launch({ executablePath: chromiumPath });
    page = await browser.newPage({ offline: true, deviceScaleFactor: 2 });
  });
  afterAll(() => browser.close());

  return {
    /** Makes a real PDF and reads it back. In `text`, any white space is one space. */
    async print({ html }: Report) {
      await page.setContent(html);
      const pdf = await getDocumentProxy(
        new Uint8Array(await page.pdf({ preferCSSPageSize: true })),
      );
      const { totalPages, text } = await extractText(pdf, { mergePages: true });
      return {
        pages: totalPages,
        text,
        paper: (await pdf.getPage(1)).view.slice(2).map(Math.round),
      };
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
