import { SIDES, type Side, type Sides } from '@/core/match/sides';
import { OFFICIAL_ROLES, type MatchDetails } from '@/core/schemas/details';
import type { MatchRecord } from '@/core/schemas/match';
import type { SheetDetails } from '@/core/schemas/scoreSheet';
import type { MatchTeam, RosterEntry } from '@/core/schemas/setup';
import type { Team } from '@/core/schemas/team';

export type SheetRecord = Pick<
  MatchRecord,
  'court' | 'referee' | 'remarks' | 'scheduledAt' | 'details'
>;

export type SavedTeam = Pick<Team, 'players' | 'staff'>;

/** The non-empty entries of `details` whose key passes `isIncluded`. */
export const filterDetails = (
  details: SheetDetails,
  isIncluded: (key: string) => boolean = () => true,
): SheetDetails =>
  Object.fromEntries(Object.entries(details).filter(([key, value]) => value && isIncluded(key)));

/** The team that a key such as `A.coach.name`, or a signer such as `B.captain`, belongs to. */
export const getDetailSide = (key: string): Side | null =>
  SIDES.find((side) => key.startsWith(`${side}.`)) ?? null;

export const isOfficialKey = (key: string) =>
  OFFICIAL_ROLES.some((role) => key.startsWith(`${role}.`));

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

/** Matches by name, because a player can wear another number in one match. */
function findLicence({ players }: SavedTeam, { name, number }: RosterEntry) {
  const namesakes = players.filter((player) => player.name === name);
  const isUnique = name !== '' && namesakes.length === 1;
  return namesakes.find((player) => isUnique || player.number === number)?.licence;
}

/** The staff and licences that the saved teams behind `teams` contribute to a match's details. */
export function getTeamDetails(
  teams: Sides<MatchTeam>,
  findSavedTeam: (id: string) => SavedTeam | undefined,
): MatchDetails {
  const entries = SIDES.flatMap((side) => {
    const saved = findSavedTeam(teams[side].id);
    if (!saved) return [];
    return [
      ...Object.entries(saved.staff ?? {}).map(([key, value]) => [`${side}.${key}`, value]),
      ...teams[side].players.map((player) => [
        `${side}.${player.number}.licence`,
        findLicence(saved, player),
      ]),
    ];
  });
  return filterDetails(Object.fromEntries(entries));
}
