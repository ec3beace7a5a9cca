import { useLocalSearchParams } from 'expo-router';
import { Deferred } from '@/components/shell/Deferred';
import { WithLog } from '@/components/match/WithLog';

export default function LineupRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithLog id={id}>
      {(log) => <Deferred>{({ NextSetLineups }) => <NextSetLineups id={id} log={log} />}</Deferred>}
    </WithLog>
  );
}
