import type { Tournament } from '@/core/schemas/tournament';
import { dotted } from '@/lib/i18n/text';
import type { Translate } from '@/lib/i18n/translate';

/** Beach · 8 teams · 2 courts */
export const sizeText = (t: Translate, { discipline, teams, courts }: Tournament) =>
  dotted(
    t(`discipline.${discipline}`),
    t('organizer.teamCount', { count: teams.length }),
    t('organizer.courtCount', { count: courts.length }),
  );
