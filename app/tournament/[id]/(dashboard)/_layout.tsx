import { OrganizerRoute } from '@/components/tournament/OrganizerRoute';
import { Dashboard } from '@/components/tournament/dashboard/Dashboard';

export default function DashboardLayout() {
  return (
    <OrganizerRoute>
      <Dashboard />
    </OrganizerRoute>
  );
}
