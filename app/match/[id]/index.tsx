import { useLocalSearchParams } from 'expo-router';
import { Deferred } from '@/components/shell/Deferred';
import { WithLog } from '@/components/match/WithLog';
import { useDraftRecord } from '@/store/draftHooks';

export default function MatchRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const draftRecord = useDraftRecord(id);
  if (draftRecord)
    return <Deferred>{({ DraftSetup }) => <DraftSetup key={id} record={draftRecord} />}</Deferred>;
  return (
    <WithLog id={id}>
      {(log) => (
        <Deferred>{({ MatchScreen }) => <MatchScreen key={id} id={id} log={log} />}</Deferred>
      )}
    </WithLog>
  );
}
