import { OFFICIAL_ROLES, type OfficialRole } from '@/core/schemas/details';
import type { MatchRecord } from '@/core/schemas/match';
import type { SheetDetails } from '@/core/schemas/scoreSheet';
import { filterDetails, getRecordDetails } from './details';

const pickOfficials = (details: SheetDetails, roles: readonly OfficialRole[]) =>
  filterDetails(details, (key) => roles.some((role) => key.startsWith(`${role}.`)));

export const listOfficialNames = (details: SheetDetails) =>
  OFFICIAL_ROLES.flatMap((role) => details[`${role}.name`] || []);

/** The officials of the most recently edited of `records` that names any. */
export function findLastOfficials(records: readonly MatchRecord[]): SheetDetails {
  const newestFirst = [...records].sort(
    (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
  );
  const last = newestFirst.find((record) => listOfficialNames(getRecordDetails(record)).length > 0);
  return last ? pickOfficials(getRecordDetails(last), OFFICIAL_ROLES) : {};
}

/** Those of `officials` whose role has no name in `details`, and whom `details` does not name. */
export function getOfficialsForEmptyRoles(officials: SheetDetails, details: SheetDetails) {
  const names = listOfficialNames(details);
  const roles = OFFICIAL_ROLES.filter(
    (role) => !details[`${role}.name`] && !names.includes(officials[`${role}.name`] ?? ''),
  );
  return pickOfficials(officials, roles);
}
