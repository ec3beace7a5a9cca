import { useLocalSearchParams } from 'expo-router';
import { WithLog } from '@/components/match/WithLog';
import { Deferred } from '@/components/shell/Deferred';
import { useDraftRecord } from '@/store/draftHooks';

export default function MatchRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const draftRecord = useDraftRecord(id);
  if (draftRecord)
    return <Deferred>{({ DraftSetup }) => <DraftSetup key={id} record={draftRecord} />}</Deferred>;
  return (
    <Deferred>
      {({ MatchScreen }) => (
        <WithLog id={id}>{(log) => <MatchScreen key={id} id={id} log={log} />}</WithLog>
      )}
    </Deferred>
  );
}
