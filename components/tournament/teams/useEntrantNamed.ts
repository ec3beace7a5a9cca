import { teamColourAt } from '@/constants/colours';
import { fold } from '@/core/team/fold';
import { toEntrant } from '@/core/tournament/entrants';
import { useStores } from '@/store/StoresProvider';
import { useSavedTeams } from '@/store/teamHooks';

/** A typed name stands for the saved team of that name, roster and all, or else for a new one. */
export function useEntrantNamed() {
  const { newId } = useStores();
  const saved = new Map(useSavedTeams().map((team) => [fold(team.name), team]));
  return (name: string, seed: number, entered: readonly { id: string }[]) => {
    const known = saved.get(fold(name));
    const isFree = known && !entered.some(({ id }) => id === known.id);
    return toEntrant(isFree ? known : { id: newId(), name, colour: teamColourAt(seed) });
  };
}
