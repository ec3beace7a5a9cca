import type { Tournament } from '@/core/schemas/tournament';
import { listOpenCourts, listTeams } from '@/core/tournament/record';
import { dotted } from '@/lib/i18n/text';
import type { Translate } from '@/lib/i18n/translate';

/** Beach · 8 teams · 2 courts */
export const sizeText = (t: Translate, tournament: Tournament) =>
  dotted(
    t(`discipline.${tournament.discipline}`),
    t('organizer.teamCount', { count: listTeams(tournament).length }),
    t('organizer.courtCount', { count: listOpenCourts(tournament).length }),
  );
