import { useEffect, useMemo, useRef, useState } from 'react';
import { pinSelection, selectExcerpt } from '@/core/public/excerpt';
import type { PublicTournament, Selection, TournamentExcerpt } from '@/core/public/types';
import { getDayInZone } from '@/core/tournament/clock';
import { usePage } from '../pageContext';

/** Today (yyyy-MM-dd) in `timeZone`, by the server's clock. */
export function useToday(timeZone: string) {
  const { now } = usePage();
  return getDayInZone(new Date(now).toISOString(), timeZone);
}

/** Moves the schedule to the new date at midnight in `timeZone`. */
export function useScheduleRollover(timeZone: string) {
  const { chooseRange } = usePage();
  const today = useToday(timeZone);
  const previousToday = useRef(today);
  useEffect(() => {
    if (previousToday.current !== today) chooseRange({ date: today });
    previousToday.current = today;
  }, [today, chooseRange]);
}

/** Returns `details` if the server sent an excerpt, or else selects one from the whole tournament. */
export function useExcerpt(details: PublicTournament | TournamentExcerpt): TournamentExcerpt {
  const { selection, now } = usePage();
  const createPin = (): Record<'requested' | 'pinned', Selection> => ({
    requested: selection,
    pinned: 'selection' in details ? selection : pinSelection(details, selection, now),
  });
  const [{ requested, pinned }, setPin] = useState(createPin);
  if (requested !== selection) setPin(createPin());
  return useMemo(
    () => ('selection' in details ? details : selectExcerpt(details, pinned)),
    [details, pinned],
  );
}

/** Returns `excerpt` with the `divisions` and `status` of its selected division, if it has one. */
export function useSelectedDivision(excerpt: TournamentExcerpt): TournamentExcerpt {
  const division = excerpt.divisions.find(({ id }) => id === excerpt.selection.division);
  const fields = useMemo(
    () => division && { divisions: [division], status: division.status },
    [division],
  );
  return { ...excerpt, ...fields };
}

/** A link may name a team that has since been replaced. */
export function useFollowedTeam({ divisions }: Pick<TournamentExcerpt, 'divisions'>) {
  const { options } = usePage();
  return divisions.flatMap(({ teams }) => teams).find(({ id }) => id === options.team);
}
