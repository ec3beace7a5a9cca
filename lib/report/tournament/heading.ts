import type { Tournament } from '@/core/schemas/tournament';
import type { TournamentView } from '@/core/tournament/view/types';
import { getDivisionName } from '@/lib/i18n/divisionWords';
import type { Translate } from '@/lib/i18n/translate';
import { html } from '../html';
import { qrCode } from './qrCode';

/** The name of the division that `view` was narrowed to, or an empty string. */
export function getSelectedDivisionName(tournament: Tournament, { divisions }: TournamentView) {
  const [first, ...others] = divisions;
  return first && others.length === 0 ? getDivisionName(tournament.divisions, first.id) : '';
}

/** `publicLink` is null while the tournament is not published. */
export const renderPublicLink = (t: Translate, publicLink: string | null) =>
  publicLink && [
    html`<p class="follow"><b>${t('report.follow')}</b><br /><small>${publicLink}</small></p>`,
    qrCode(publicLink),
  ];
