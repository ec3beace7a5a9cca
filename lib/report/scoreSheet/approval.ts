import type { Side } from '@/core/match/sides';
import { LINE_JUDGES, SIGNING_OFFICIALS } from '@/core/schemas/details';
import { renderBox, renderRow, renderText, renderTitle, TITLE_HEIGHT } from './cells';
import { getTeamOrder, type SheetContext } from './context';
import { splitIntoChunks } from './pagination';
import { findSignature, renderSignature } from './signatures';

const WIDTHS = { role: 56, licence: 56, signature: 80, lineJudgeLicence: 34 };
const HEIGHTS = { headings: 9, lineJudge: 15 };
const LINE_JUDGE_ROWS = splitIntoChunks(LINE_JUDGES, 2);

/** The officials and the final signatures. */
export function renderApproval(context: SheetContext, width: number, height: number) {
  const { t, sheet } = context;
  const { details } = sheet;
  const nameWidth = width - WIDTHS.role - WIDTHS.licence - WIDTHS.signature;
  const halfWidth = width / 2 - WIDTHS.role;
  const fixedHeight = TITLE_HEIGHT + HEIGHTS.headings + LINE_JUDGE_ROWS.length * HEIGHTS.lineJudge;
  const rowHeight = (height - fixedHeight) / (SIGNING_OFFICIALS.length + 1);
  const [teamA, teamB] = getTeamOrder(sheet);

  const renderOfficial = (role: (typeof SIGNING_OFFICIALS)[number]) => {
    const name = details[`${role}.name`] ?? findSignature(context, 'final', role)?.name;
    return renderRow(
      renderText(WIDTHS.role, rowHeight, 'label', t(`official.${role}`)),
      renderText(nameWidth, rowHeight, 'text', name),
      renderText(WIDTHS.licence, rowHeight, 'text', details[`${role}.licence`]),
      renderSignature(context, WIDTHS.signature, rowHeight, 'final', role),
    );
  };
  const renderLineJudge = (role: (typeof LINE_JUDGES)[number]) => [
    renderText(WIDTHS.role, HEIGHTS.lineJudge, 'label', t(`official.${role}`)),
    renderText(
      halfWidth - WIDTHS.lineJudgeLicence,
      HEIGHTS.lineJudge,
      'text',
      details[`${role}.name`],
    ),
    renderText(WIDTHS.lineJudgeLicence, HEIGHTS.lineJudge, 'text', details[`${role}.licence`]),
  ];
  const renderCaptain = (side: Side, letter: string) => [
    renderText(WIDTHS.role, rowHeight, 'label', `${t('team.roles.captain')} ${letter}`),
    renderSignature(context, halfWidth, rowHeight, 'final', `${side}.captain`),
  ];

  return renderBox(
    'approval',
    renderTitle(width, t('scoreSheet.approval')),
    renderRow(
      renderText(WIDTHS.role, HEIGHTS.headings, 'label'),
      renderText(nameWidth, HEIGHTS.headings, 'label', t('details.name')),
      renderText(WIDTHS.licence, HEIGHTS.headings, 'label', t('details.licence')),
      renderText(WIDTHS.signature, HEIGHTS.headings, 'label', t('signature.title')),
    ),
    SIGNING_OFFICIALS.map(renderOfficial),
    LINE_JUDGE_ROWS.map((roles) => renderRow(roles.map(renderLineJudge))),
    renderRow(renderCaptain(teamA, 'A'), renderCaptain(teamB, 'B')),
  );
}
