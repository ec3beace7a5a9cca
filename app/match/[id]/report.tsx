import { useLocalSearchParams } from 'expo-router';
import { WithLog } from '@/components/match/WithLog';
import { MatchReportScreen, type MatchDocument } from '@/components/report/MatchReportScreen';

export default function MatchReportRoute() {
  const { id, document } = useLocalSearchParams<{ id: string; document?: MatchDocument }>();
  return (
    <WithLog id={id}>
      {(log) => <MatchReportScreen id={id} log={log} initialDocument={document} />}
    </WithLog>
  );
}
