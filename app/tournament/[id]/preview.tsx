import { OrganizerRoute } from '@/components/tournament/OrganizerRoute';
import { PlannerScreen } from '@/components/tournament/planner/PlannerScreen';

export default function PreviewRoute() {
  return (
    <OrganizerRoute>
      <PlannerScreen />
    </OrganizerRoute>
  );
}
