import { SIDES, type Side } from '@/core/match/sides';
import { STAFF_ROLES, type StaffRole } from '@/core/schemas/details';
import type { RosterEntry } from '@/core/schemas/setup';
import type { ScoreSheet } from '@/core/scoreSheet/scoreSheet';
import { listTeamSigners } from '@/core/scoreSheet/signers';
import { getSignerRoleText } from '@/lib/i18n/scoreSheetWords';
import {
  circleIf,
  createRange,
  renderBox,
  renderCell,
  renderLabelled,
  renderRow,
  renderText,
  renderTitle,
  TITLE_HEIGHT,
} from './cells';
import { getTeamOrder, renderTeamName, SHEET_SIZE, type Block, type SheetContext } from './context';
import { renderSignature } from './signatures';

export const ROSTERS_WIDTH = 314;

/** The international codes, which are the same in every language. */
export const STAFF_CODES: Record<StaffRole, string> = {
  coach: 'C',
  assistantCoach: 'AC1',
  secondAssistant: 'AC2',
  doctor: 'M',
  therapist: 'T',
};

const HEIGHTS = { team: 22, label: 9, signatures: 34, continuedRow: 16 };
const NUMBER_WIDTH = 19;
const LICENCE_SHARE = 0.27;
/** Rows for players, liberos included. */
const ROW_COUNTS = { indoor: 14, beach: 6 };

type RowSize = { width: number; height: number };

function getColumnWidths(width: number) {
  const licence = Math.round(width * LICENCE_SHARE);
  return { licence, name: width - NUMBER_WIDTH - licence };
}

/** Divides the roster of `side` between the players' rows, the liberos' rows and a further page. */
function splitRoster({ format, teams, liberos }: ScoreSheet, side: Side) {
  const { players } = teams[side];
  const rowCount = format.rotates ? ROW_COUNTS.indoor : ROW_COUNTS.beach;
  const listedLiberos = players
    .filter(({ number }) => liberos[side].includes(number))
    .slice(0, format.maxLiberos);
  const regulars = players.filter((player) => !listedLiberos.includes(player));
  const spareLiberoRowCount = Math.min(format.maxLiberos, rowCount - regulars.length);
  const liberoRowCount = Math.max(listedLiberos.length, spareLiberoRowCount);
  const regularRowCount = rowCount - liberoRowCount;
  return {
    regularRows: createRange(regularRowCount).map((index) => regulars[index]),
    liberoRows: createRange(liberoRowCount).map((index) => listedLiberos[index]),
    overflow: regulars.slice(regularRowCount),
  };
}

function renderPerson({ width, height }: RowSize, name?: string, licence?: string) {
  const widths = getColumnWidths(width);
  return [
    renderText(widths.name, height, 'text', name),
    renderText(widths.licence, height, 'text', licence),
  ];
}

function renderPlayer({ sheet }: SheetContext, size: RowSize, side: Side, player?: RosterEntry) {
  const isCaptain = player?.number === sheet.teams[side].captain;
  return renderRow(
    renderCell(NUMBER_WIDTH, size.height, 'number', circleIf(isCaptain, player?.number)),
    renderPerson(size, player?.name, player && sheet.details[`${side}.${player.number}.licence`]),
  );
}

function renderRoster(context: SheetContext, side: Side, height: number) {
  const { t, sheet } = context;
  const { details, format } = sheet;
  const width = ROSTERS_WIDTH / 2;
  const widths = getColumnWidths(width);
  const { regularRows, liberoRows, overflow } = splitRoster(sheet, side);
  const labels = {
    overflow: overflow.length > 0 && t('scoreSheet.seeFurther'),
    liberos: liberoRows.length > 0 && t('lineup.liberos'),
    staff: t('details.staff'),
  };
  const labelsHeight = (1 + Object.values(labels).filter(Boolean).length) * HEIGHTS.label;
  const rowsHeight = height - HEIGHTS.team - HEIGHTS.signatures - labelsHeight;
  const rowCount = regularRows.length + liberoRows.length + STAFF_ROLES.length;
  const size = { width, height: rowsHeight / rowCount };
  const renderLabel = (text: string | false) =>
    text && renderText(width, HEIGHTS.label, 'label', text);
  const signers = listTeamSigners(format, side);
  const signatureWidth = width / signers.length;

  return renderBox(
    'roster',
    renderTeamName(context, width, HEIGHTS.team, side),
    renderRow(
      renderText(NUMBER_WIDTH, HEIGHTS.label, 'label', t('report.number')),
      renderText(widths.name, HEIGHTS.label, 'label', t('details.name')),
      renderText(widths.licence, HEIGHTS.label, 'label', t('details.licence')),
    ),
    regularRows.map((player) => renderPlayer(context, size, side, player)),
    renderLabel(labels.overflow),
    renderLabel(labels.liberos),
    liberoRows.map((player) => renderPlayer(context, size, side, player)),
    renderLabel(labels.staff),
    STAFF_ROLES.map((role) =>
      renderRow(
        renderCell(NUMBER_WIDTH, size.height, 'label', STAFF_CODES[role]),
        renderPerson(size, details[`${side}.${role}.name`], details[`${side}.${role}.licence`]),
      ),
    ),
    renderRow(
      signers.map((signer) => {
        const label = getSignerRoleText(t, signer);
        return renderLabelled(signatureWidth, HEIGHTS.signatures, label, (signatureHeight) =>
          renderSignature(context, signatureWidth, signatureHeight, 'preMatch', signer),
        );
      }),
    ),
  );
}

/** Both teams' players and staff, with the signatures made before the match. */
export const renderRosters = (context: SheetContext, height: number) =>
  renderRow(getTeamOrder(context.sheet).map((side) => renderRoster(context, side, height)));

/** The players for whom `renderRosters` has no row. Empty if there are none. */
export function createRosterOverflowBlocks(context: SheetContext): Block[] {
  const { t, sheet } = context;
  const rowCount = Math.max(...SIDES.map((side) => splitRoster(sheet, side).overflow.length));
  if (rowCount === 0) return [];
  const size = { width: SHEET_SIZE.width / 2, height: HEIGHTS.continuedRow };
  const rosters = getTeamOrder(sheet).map((side) => {
    const { overflow } = splitRoster(sheet, side);
    return renderBox(
      'roster',
      renderTeamName(context, size.width, HEIGHTS.team, side),
      createRange(rowCount).map((index) => renderPlayer(context, size, side, overflow[index])),
    );
  });
  const title = t('scoreSheet.continued', { title: t('scoreSheet.rosters') });
  return [
    {
      height: TITLE_HEIGHT + HEIGHTS.team + rowCount * size.height,
      content: renderBox('rosters', renderTitle(SHEET_SIZE.width, title), renderRow(rosters)),
    },
  ];
}
