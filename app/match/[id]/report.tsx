import { useLocalSearchParams } from 'expo-router';
import { WithLog } from '@/components/match/WithLog';
import { MatchReportScreen } from '@/components/report/MatchReportScreen';

export default function MatchReportRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithLog id={id}>{(log) => <MatchReportScreen id={id} log={log} />}</WithLog>;
}
