import { OrganizerRoute } from '@/components/tournament/OrganizerRoute';
import { PreviewScreen } from '@/components/tournament/preview/PreviewScreen';

export default function PreviewRoute() {
  return (
    <OrganizerRoute>
      <PreviewScreen />
    </OrganizerRoute>
  );
}
