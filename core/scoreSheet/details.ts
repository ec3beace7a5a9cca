import { SIDES, type Side } from '@/core/match/sides';
import type { MatchRecord } from '@/core/schemas/match';
import type { SheetDetails } from '@/core/schemas/scoreSheet';

export type SheetRecord = Pick<
  MatchRecord,
  'court' | 'referee' | 'remarks' | 'scheduledAt' | 'details'
>;

/** The non-empty entries of `details` whose key passes `isIncluded`. */
export const filterDetails = (
  details: SheetDetails,
  isIncluded: (key: string) => boolean = () => true,
): SheetDetails =>
  Object.fromEntries(Object.entries(details).filter(([key, value]) => value && isIncluded(key)));

/** The team that a key such as `A.coach.name`, or a signer such as `B.captain`, belongs to. */
export const getDetailSide = (key: string): Side | null =>
  SIDES.find((side) => key.startsWith(`${side}.`)) ?? null;

/** Everything that the sheet prints from `record`, as one map. */
export function getRecordDetails(record: SheetRecord): SheetDetails {
  const { details, court, referee, remarks } = record;
  const scheduledAt = record.scheduledAt ?? '';
  return filterDetails({ ...details, 'firstReferee.name': referee, court, remarks, scheduledAt });
}

/** The inverse of `getRecordDetails`. */
export function toSheetRecord(sheetDetails: SheetDetails): SheetRecord {
  const {
    'firstReferee.name': referee = '',
    court = '',
    remarks = '',
    scheduledAt = null,
    ...details
  } = filterDetails(sheetDetails);
  return { referee, court, remarks, scheduledAt, details };
}
