import { Deferred } from '@/components/shell/Deferred';
import { OrganizerRoute } from '@/components/tournament/OrganizerRoute';

export default function PassesRoute() {
  return (
    <OrganizerRoute>
      <Deferred>{({ PassesScreen }) => <PassesScreen />}</Deferred>
    </OrganizerRoute>
  );
}
