import { selectDivision } from '@/core/tournament/view/queries';
import { Matters } from '../matters/Matters';
import { useScope } from '../scope';
import { WinnerCard } from './WinnerCard';

/** What heads the schedule: the winners, and the matters to decide. */
export function ScheduleNotices() {
  const { view, divisionId } = useScope();
  return (
    <>
      <Matters />
      {selectDivision(view, divisionId).divisions.map((division) => (
        <WinnerCard key={division.id} division={division} />
      ))}
    </>
  );
}
