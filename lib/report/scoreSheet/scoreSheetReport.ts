import type { ScoreSheet } from '@/core/scoreSheet/scoreSheet';
import { getDayInZone } from '@/core/tournament/clock';
import { html } from '../html';
import { createPaper, type PaperSize } from '../paper';
import { report, type Report, type Words } from '../parts';
import { listBeachBlocks } from './beachSheet';
import type { SheetContext } from './context';
import { createExchangeBlocks } from './exchanges';
import { renderHeader } from './header';
import { listIndoorBlocks } from './indoorSheet';
import { paginate } from './pagination';
import { createRosterOverflowBlocks } from './rosters';
import { SHEET_STYLES } from './styles';

const MARGIN_MM = 7;

export type SheetOptions = Pick<SheetContext, 'timeZone'> & { paperSize: PaperSize };

function renderPages(context: SheetContext) {
  const { t, sheet } = context;
  const pages = paginate([
    ...(sheet.format.rotates ? listIndoorBlocks(context) : listBeachBlocks(context)),
    ...createRosterOverflowBlocks(context),
    ...createExchangeBlocks(
      context,
      t('scoreSheet.liberoReplacements'),
      ({ liberoReplacements }) => liberoReplacements,
    ),
  ]);
  return pages.map(
    (blocks, index) =>
      html`<div class="page stack">
        ${renderHeader(context, index + 1, pages.length)}${blocks.map(({ content }) => content)}
      </div>`,
  );
}

/** Builds one document of `sheets`. Each starts on a new page and numbers its own pages. */
export function buildScoreSheets(
  words: Words,
  fileNameParts: string[],
  sheets: readonly ScoreSheet[],
  { paperSize, timeZone }: SheetOptions,
): Report {
  return report(
    words,
    [words.t('scoreSheet.title'), ...fileNameParts],
    SHEET_STYLES,
    sheets.map((sheet) => renderPages({ ...words, sheet, timeZone })),
    createPaper(paperSize, 'landscape', MARGIN_MM),
  );
}

export function buildScoreSheet(words: Words, sheet: ScoreSheet, options: SheetOptions): Report {
  const { teams, date } = sheet;
  const day = date ? getDayInZone(date, options.timeZone) : '';
  return buildScoreSheets(words, [teams.A.name, teams.B.name, day], [sheet], options);
}
