import { Redirect, useLocalSearchParams } from 'expo-router';
import { WithLog } from '@/components/match/WithLog';
import { ResultScreen } from '@/components/result/ResultScreen';
import { replay } from '@/core/match/replay';

export default function ResultRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithLog id={id}>
      {(log) => {
        const { match } = replay(log);
        if (match?.state.phase !== 'over') return <Redirect href={`/match/${id}`} />;
        return <ResultScreen key={id} id={id} match={match} />;
      }}
    </WithLog>
  );
}
