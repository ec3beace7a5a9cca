import { OrganizerRoute } from '@/components/tournament/OrganizerRoute';
import { EntrantsScreen } from '@/components/tournament/teams/EntrantsScreen';

export default function EntrantsRoute() {
  return (
    <OrganizerRoute>
      <EntrantsScreen />
    </OrganizerRoute>
  );
}
