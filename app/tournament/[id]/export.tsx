import { CsvExportScreen } from '@/components/report/CsvExportScreen';
import { OrganizerRoute } from '@/components/tournament/OrganizerRoute';

export default function ExportRoute() {
  return (
    <OrganizerRoute>
      <CsvExportScreen />
    </OrganizerRoute>
  );
}
