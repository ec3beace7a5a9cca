import type { EVENT_FIELDS } from '@/core/schemas/details';
import { formatDate } from '@/lib/i18n/format';
import { scoringText } from '@/lib/i18n/formatWords';
import { dotted } from '@/lib/i18n/text';
import { renderBox, renderField, renderRow } from './cells';
import { formatSheetTime, getTeamOrder, renderTeamName, type SheetContext } from './context';

const ROW_HEIGHT = 28;

export const HEADER_HEIGHT = 2 * ROW_HEIGHT;

/** Identifies the match at the top of every page. `page` counts from 1. */
export function renderHeader(context: SheetContext, page: number, pageCount: number) {
  const { t, language, timeZone, sheet } = context;
  const { details, format, date } = sheet;
  const renderDetail = (width: number, key: (typeof EVENT_FIELDS)[number]) =>
    renderField(width, ROW_HEIGHT, t(`details.${key}`), details[key]);
  const brand = dotted(t('common.appName'), t(`report.sport.${format.discipline}`));

  return renderBox(
    'header',
    renderRow(
      renderField(130, ROW_HEIGHT, brand, t('scoreSheet.title')),
      renderDetail(290, 'competition'),
      renderDetail(160, 'phase'),
      renderField(150, ROW_HEIGHT, t('format.title'), scoringText(t, format)),
      renderDetail(70, 'matchNumber'),
      renderField(100, ROW_HEIGHT, t('report.date'), date && formatDate(language, date, timeZone)),
      renderField(
        55,
        ROW_HEIGHT,
        t('scoreSheet.time'),
        formatSheetTime(context, details.scheduledAt),
      ),
      renderField(45, ROW_HEIGHT, t('scoreSheet.page'), `${page} / ${pageCount}`),
    ),
    renderRow(
      renderDetail(130, 'city'),
      renderDetail(170, 'hall'),
      renderField(80, ROW_HEIGHT, t('setup.court'), details.court),
      renderDetail(120, 'division'),
      renderDetail(80, 'ageGroup'),
      getTeamOrder(sheet).map((side) => renderTeamName(context, 210, ROW_HEIGHT, side)),
    ),
  );
}
