import { OrganizerRoute } from '@/components/tournament/OrganizerRoute';
import { Deferred } from '@/components/shell/Deferred';

export default function DashboardLayout() {
  return (
    <OrganizerRoute>
      <Deferred>{({ Dashboard }) => <Dashboard />}</Deferred>
    </OrganizerRoute>
  );
}
