import { OrganizerRoute } from '@/components/tournament/OrganizerRoute';
import { Deferred } from '@/components/shell/Deferred';

export default function PreviewRoute() {
  return (
    <OrganizerRoute>
      <Deferred>{({ PlannerScreen }) => <PlannerScreen />}</Deferred>
    </OrganizerRoute>
  );
}
