import { MISCONDUCT_KINDS, type Misconduct, type Sanction } from '@/core/schemas/playAction';
import type { SanctionEntry } from '@/core/scoreSheet/scoreSheet';
import { html } from '../html';
import {
  circleIf,
  createRange,
  renderBox,
  renderCell,
  renderCircle,
  renderRow,
  renderText,
  renderTitle,
  renderVerticalText,
  TITLE_HEIGHT,
} from './cells';
import { formatScore, getLetter, getTeamOrder, type SheetContext } from './context';
import { STAFF_CODES } from './rosters';
import { SIDE_BOX_SIZE } from './summary';

const HEIGHTS = { improperRequest: 20, headings: 58, row: 14 };
const WIDTHS = { narrow: 19, score: 36, letter: 24 };
const DELAY_CODE = 'D';

export const SANCTION_ROW_COUNT = 10;

const COLUMN_BY_KIND: Record<Sanction['kind'], Misconduct> = {
  warning: 'warning',
  delayWarning: 'warning',
  penalty: 'penalty',
  delayPenalty: 'penalty',
  expulsion: 'expulsion',
  disqualification: 'disqualification',
};

const CROSS = html`<svg class="cross" viewBox="0 0 10 10">
  <path d="M0 0L10 10M10 0L0 10" stroke="#000" stroke-width=".7" />
</svg>`;

/** Both teams' letters, each crossed if that team has made an improper request. */
export function renderImproperRequests({ t, sheet }: SheetContext, height: number) {
  const labelWidth = SIDE_BOX_SIZE.width - 2 * WIDTHS.letter;
  const [teamA, teamB] = getTeamOrder(sheet);
  return renderRow(
    renderText(labelWidth, height, 'label', t('note.improperRequest')),
    Object.entries({ A: teamA, B: teamB }).map(([letter, side]) => {
      const mark = renderCircle([letter, sheet.improperRequests.includes(side) && CROSS]);
      return renderCell(WIDTHS.letter, height, 'number', mark);
    }),
  );
}

function getSanctionCode(sanction: SanctionEntry) {
  if (!('person' in sanction)) return DELAY_CODE;
  return typeof sanction.person === 'number' ? sanction.person : STAFF_CODES[sanction.person];
}

function renderSanctionRow({ sheet }: SheetContext, sanction?: SanctionEntry) {
  const renderKindCell = (kind: Misconduct) => {
    const code = sanction && COLUMN_BY_KIND[sanction.kind] === kind && getSanctionCode(sanction);
    return typeof code === 'number'
      ? renderCell(WIDTHS.narrow, HEIGHTS.row, 'number', circleIf(sanction?.isOnBench, code))
      : renderText(WIDTHS.narrow, HEIGHTS.row, 'number', code);
  };
  return renderRow(
    MISCONDUCT_KINDS.map(renderKindCell),
    renderCell(WIDTHS.narrow, HEIGHTS.row, 'score', sanction && getLetter(sheet, sanction.team)),
    renderCell(WIDTHS.narrow, HEIGHTS.row, 'score', sanction?.set),
    renderCell(
      WIDTHS.score,
      HEIGHTS.row,
      'score',
      sanction && formatScore(sanction.score, sanction.team),
    ),
  );
}

/** The indoor sheet's box, with the first `SANCTION_ROW_COUNT` sanctions. */
export function renderSanctions(context: SheetContext) {
  const { t, sheet } = context;
  const { width, height } = SIDE_BOX_SIZE;
  const headings = [
    ...MISCONDUCT_KINDS.map((kind) => t(`sanction.${kind}`)),
    t('scoreSheet.team'),
    t('report.set'),
  ];
  const usedHeight =
    TITLE_HEIGHT + HEIGHTS.improperRequest + HEIGHTS.headings + SANCTION_ROW_COUNT * HEIGHTS.row;
  return renderBox(
    'sanctions',
    renderTitle(width, t('stats.sanctions')),
    renderImproperRequests(context, HEIGHTS.improperRequest),
    renderRow(
      headings.map((text) => renderVerticalText(WIDTHS.narrow, HEIGHTS.headings, 'label', text)),
      renderVerticalText(WIDTHS.score, HEIGHTS.headings, 'label', t('report.score')),
    ),
    createRange(SANCTION_ROW_COUNT).map((index) =>
      renderSanctionRow(context, sheet.sanctions[index]),
    ),
    renderText(width, height - usedHeight, 'caption', t('scoreSheet.sanctionKey')),
  );
}
