import { useLocalSearchParams } from 'expo-router';
import { NextSetLineups } from '@/components/match/NextSetLineups';
import { WithLog } from '@/components/match/WithLog';

export default function LineupRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithLog id={id}>{(log) => <NextSetLineups id={id} log={log} />}</WithLog>;
}
