import { useLocalSearchParams } from 'expo-router';
import { Deferred } from '@/components/shell/Deferred';
import { WithMatch } from '@/components/scoreSheet/WithMatch';

export default function DetailsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithMatch id={id}>
      {(props) => <Deferred>{({ DetailsScreen }) => <DetailsScreen {...props} />}</Deferred>}
    </WithMatch>
  );
}
