import { Redirect, useLocalSearchParams } from 'expo-router';
import { WithLog } from '@/components/match/WithLog';
import { Deferred } from '@/components/shell/Deferred';
import { replay } from '@/core/match/replay';

export default function ResultRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithLog id={id}>
      {(log) => {
        const { match } = replay(log);
        if (match?.state.phase !== 'over') return <Redirect href={`/match/${id}`} />;
        return (
          <Deferred>
            {({ ResultScreen }) => <ResultScreen key={id} id={id} match={match} />}
          </Deferred>
        );
      }}
    </WithLog>
  );
}
