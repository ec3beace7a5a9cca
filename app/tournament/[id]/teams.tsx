import { OrganizerRoute } from '@/components/tournament/OrganizerRoute';
import { Deferred } from '@/components/shell/Deferred';

export default function EntrantsRoute() {
  return (
    <OrganizerRoute>
      <Deferred>{({ EntrantsScreen }) => <EntrantsScreen />}</Deferred>
    </OrganizerRoute>
  );
}
