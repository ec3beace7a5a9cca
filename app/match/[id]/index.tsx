import { useLocalSearchParams } from 'expo-router';
import { MatchScreen } from '@/components/match/MatchScreen';
import { WithLog } from '@/components/match/WithLog';

export default function MatchRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithLog id={id}>{(log) => <MatchScreen key={id} id={id} log={log} />}</WithLog>;
}
