import { useLocalSearchParams } from 'expo-router';
import { MatchScreen } from '@/components/match/MatchScreen';
import { WithLog } from '@/components/match/WithLog';
import { DraftSetup } from '@/components/setup/DraftSetup';
import { useDraftRecord } from '@/store/draftHooks';

export default function MatchRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const draftRecord = useDraftRecord(id);
  if (draftRecord) return <DraftSetup key={id} record={draftRecord} />;
  return <WithLog id={id}>{(log) => <MatchScreen key={id} id={id} log={log} />}</WithLog>;
}
