import { ok } from '@/core/result';
import type { Court, Tournament } from '@/core/schemas/tournament';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';
import { range } from '../lists';
import { listOpenCourts } from '../record';
import type { TournamentResult } from '../violation';
import { editDraft } from './editDraft';

export type CourtDetails = Pick<Court, 'id' | 'name' | 'address'>;

const includesCourt = (courts: CourtDetails[], { id }: CourtDetails) =>
  courts.some((court) => court.id === id);

/** Gives each court of `draft` the number that it will have once `draft` is saved over `saved`. */
function renumberCourts(draft: Tournament, saved: Tournament): Tournament {
  const savedNumbers = new Map(saved.courts.map(({ id, number }) => [id, number]));
  let { lastCourtNumber } = saved;
  const courts = draft.courts
    .map((court) => ({ ...court, number: savedNumbers.get(court.id) ?? ++lastCourtNumber }))
    .sort((a, b) => a.number - b.number);
  return { ...draft, courts, lastCourtNumber };
}

/** Makes `courts` the open courts of `draft`, which is an edited copy of `saved`. */
export function setOpenCourts(
  draft: Tournament,
  saved: Tournament,
  courts: CourtDetails[],
): TournamentResult<Tournament> {
  const result = editDraft(draft, [
    ...courts.flatMap(({ id, name, address }): TournamentEdit[] => [
      { type: 'addCourt', court: { id, name, address } },
      { type: 'editCourt', courtId: id, fields: { name, address } },
      { type: 'reopenCourt', courtId: id },
    ]),
    ...listOpenCourts(draft)
      .filter((court) => !includesCourt(courts, court))
      .map(({ id }): TournamentEdit => ({ type: 'removeCourt', courtId: id })),
  ]);
  return result.ok ? ok(renumberCourts(result.value, saved)) : result;
}

/** Removes the last courts, or adds courts: first those of `saved` that are removed or closed. */
export function setCourtCount(
  draft: Tournament,
  saved: Tournament,
  { count, newId }: { count: number; newId: () => string },
) {
  const openCourts = listOpenCourts(draft);
  const spareCourts = saved.courts.filter((court) => !includesCourt(openCourts, court));
  const knownCourts = [...openCourts, ...spareCourts];
  const courts = range(count).map(
    (index) => knownCourts[index] ?? { id: newId(), name: '', address: '' },
  );
  return setOpenCourts(draft, saved, courts);
}

/** For a draft that was never stored: no address or pass has used the number of a removed court. */
export const releaseCourtNumbers = (draft: Tournament): Tournament => ({
  ...draft,
  lastCourtNumber: Math.max(...draft.courts.map(({ number }) => number)),
});
