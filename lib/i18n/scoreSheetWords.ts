import type { Sides } from '@/core/match/sides';
import type { Signer } from '@/core/schemas/scoreSheet';
import type { Translate } from './translate';

/** "Scorer", or "Captain, Northside". */
export function getSignerText(t: Translate, teams: Sides<{ name: string }>, signer: Signer) {
  switch (signer) {
    case 'A.captain':
      return t('report.captainOf', { team: teams.A.name });
    case 'B.captain':
      return t('report.captainOf', { team: teams.B.name });
    case 'A.coach':
      return `${t('person.coach')}, ${teams.A.name}`;
    case 'B.coach':
      return `${t('person.coach')}, ${teams.B.name}`;
    default:
      return t(`official.${signer}`);
  }
}
