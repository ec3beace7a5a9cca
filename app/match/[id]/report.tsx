import { useLocalSearchParams } from 'expo-router';
import { WithLog } from '@/components/match/WithLog';
import type { MatchDocument } from '@/components/report/MatchReportScreen';
import { Deferred } from '@/components/shell/Deferred';

export default function MatchReportRoute() {
  const { id, document } = useLocalSearchParams<{ id: string; document?: MatchDocument }>();
  return (
    <WithLog id={id}>
      {(log) => (
        <Deferred>
          {({ MatchReportScreen }) => (
            <MatchReportScreen id={id} log={log} initialDocument={document} />
          )}
        </Deferred>
      )}
    </WithLog>
  );
}
