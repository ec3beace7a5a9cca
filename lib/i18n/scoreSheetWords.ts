import type { Signer } from '@/core/schemas/scoreSheet';
import { getDetailSide } from '@/core/scoreSheet/details';
import type { Names } from './matchWords';
import type { Translate } from './translate';

export function getSignerRoleText(t: Translate, signer: Signer) {
  if (signer === 'A.captain' || signer === 'B.captain') return t('team.roles.captain');
  if (signer === 'A.coach' || signer === 'B.coach') return t('person.coach');
  return t(`official.${signer}`);
}

/** "Scorer", or "Captain, Northside". */
export function getSignerText(t: Translate, teams: Names, signer: Signer) {
  const role = getSignerRoleText(t, signer);
  const side = getDetailSide(signer);
  return side ? `${role}, ${teams[side].name}` : role;
}
