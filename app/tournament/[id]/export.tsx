import { Deferred } from '@/components/shell/Deferred';
import { OrganizerRoute } from '@/components/tournament/OrganizerRoute';

export default function ExportRoute() {
  return (
    <OrganizerRoute>
      <Deferred>{({ CsvExportScreen }) => <CsvExportScreen />}</Deferred>
    </OrganizerRoute>
  );
}
