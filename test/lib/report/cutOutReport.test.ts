import { expect, it } from 'vitest';
import { translatorFor } from '@/lib/i18n/catalogues';
import { createCutOutReport } from '@/lib/report/cutOutReport';
import { html } from '@/lib/report/html';
import { PASS_STYLES } from '@/lib/report/tournament/styles';
import { openPrinter } from '@/test/support/pdf';

const printer = openPrinter();
const words = { t: translatorFor('en'), language: 'en' } as const;

it.each([
  { cardCount: 6, pageCount: 1, duplexPageCount: 1 },
  { cardCount: 7, pageCount: 2, duplexPageCount: 3 },
  { cardCount: 18, pageCount: 3, duplexPageCount: 5 },
])(
  'prints $cardCount cards on $pageCount pages, or $duplexPageCount with blank backs',
  async ({ cardCount, pageCount, duplexPageCount }) => {
    const cards = Array(cardCount).fill(html`<div class="pass whole">Card</div>`);
    const report = createCutOutReport(words, ['Cards'], PASS_STYLES, cards);
    expect((await printer.print(report)).pages).toBe(pageCount);
    expect((await printer.print({ ...report, html: report.duplexHtml })).pages).toBe(
      duplexPageCount,
    );
  },
);
