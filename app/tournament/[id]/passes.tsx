import { PassesScreen } from '@/components/pass/PassesScreen';
import { OrganizerRoute } from '@/components/tournament/OrganizerRoute';

export default function PassesRoute() {
  return (
    <OrganizerRoute>
      <PassesScreen />
    </OrganizerRoute>
  );
}
