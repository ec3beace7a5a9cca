import type { Pass } from '@/core/schemas/pass';
import type { Tournament } from '@/core/schemas/tournament';
import { shortenName } from '@/core/team/shortNames/shortenName';
import { passLink } from '@/lib/account/passLink';
import { formatDateTime } from '@/lib/i18n/format';
import { getTargetDivisionName, getTargetName } from '@/lib/i18n/passWords';
import { dotted } from '@/lib/i18n/text';
import { createCutOutReport } from '../cutOutReport';
import { html } from '../html';
import type { Words } from '../parts';
import { qrCode } from './qrCode';
import { PASS_STYLES } from './styles';

/** A longer name is set smaller, so that six cards always fit on a page. */
const MAX_LARGE_TITLE_LENGTH = 16;
/** The room of `h1.long`, which is bold. */
const LONG_TITLE_BOX = { typeface: 'print', width: 19, lineCount: 2 } as const;

/** A card for each of `passes`, six to a page, to be cut out along the dashes. */
export function passSheet(
  wording: Words,
  tournament: Tournament,
  passes: Pass[],
  serverUrl: string | null,
) {
  const { t, language } = wording;
  const { name, windows, timeZone } = tournament;
  const titles = passes.map((pass) => getTargetName(t, tournament, pass));
  const cards = passes.map((pass) => {
    const title = shortenName(getTargetName(t, tournament, pass), titles, LONG_TITLE_BOX);
    const time = formatDateTime(language, pass.expiresAt, timeZone);
    return html`<div class="pass whole">
      <p class="brand">${dotted(t('common.appName'), t(`pass.kind.${pass.kind}`))}</p>
      <h1 class="${title.length > MAX_LARGE_TITLE_LENGTH ? 'long' : ''}">${title}</h1>
      <b>${dotted(getTargetDivisionName(tournament, pass), name)}</b>
      ${qrCode(passLink(serverUrl, pass.secret))}
      <p>${t(`pass.printedHint.${pass.kind}`)}</p>
      <small>${t('report.passWarning', { time })}</small>
    </div>`;
  });
  const kindName = passes[0] ? t(`pass.tab.${passes[0].kind}`) : '';
  return createCutOutReport(
    wording,
    [name, t('pass.title'), kindName, windows[0]?.date ?? ''],
    PASS_STYLES,
    cards,
  );
}
