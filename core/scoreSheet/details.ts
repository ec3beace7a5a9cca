import type { MatchDetails } from '@/core/schemas/details';
import type { MatchRecord } from '@/core/schemas/match';
import type { SheetDetails } from '@/core/schemas/scoreSheet';

export type SheetRecord = Pick<MatchRecord, 'court' | 'referee' | 'remarks' | 'scheduledAt'> & {
  details?: MatchDetails;
};

/** The non-empty values that the sheet prints from `record`. */
export function getRecordDetails(record: SheetRecord): SheetDetails {
  const { details, court, referee, remarks, scheduledAt } = record;
  const values = {
    ...details,
    'firstReferee.name': referee,
    court,
    remarks,
    scheduledAt: scheduledAt ?? '',
  };
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value));
}
