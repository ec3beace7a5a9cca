import type { Court, Tournament } from '@/core/schemas/tournament';
import { formatDateTime } from '@/lib/i18n/format';
import { dotted } from '@/lib/i18n/text';
import { getCourtLabel } from '@/lib/i18n/tournamentWords';
import { createCutOutReport } from '../cutOutReport';
import { html } from '../html';
import type { Words } from '../parts';
import { qrCode } from './qrCode';
import { PASS_STYLES } from './styles';

export type PrintedPass = { court: Court; link: string; expiresAt: string };

/** A card for each court, six to a page, to be cut out along the dashes. */
export function passSheet(wording: Words, tournament: Tournament, passes: PrintedPass[]) {
  const { t, language } = wording;
  const { name, windows, timeZone } = tournament;
  const cards = passes.map(({ court, link, expiresAt }) => {
    const time = formatDateTime(language, expiresAt, timeZone);
    return html`<div class="pass whole">
      <p class="brand">${dotted(t('common.appName'), t('report.pass'))}</p>
      <h1>${getCourtLabel(t, court)}</h1>
      <b>${name}</b>${qrCode(link)}
      <p>${t('report.passHint')}</p>
      <small>${t('report.passWarning', { time })}</small>
    </div>`;
  });
  return createCutOutReport(
    wording,
    [name, t('report.passes'), windows[0]?.date ?? ''],
    PASS_STYLES,
    cards,
  );
}
