import { useLocalSearchParams } from 'expo-router';
import { DetailsScreen } from '@/components/scoreSheet/DetailsScreen';
import { WithMatch } from '@/components/scoreSheet/WithMatch';

export default function DetailsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithMatch id={id}>{(props) => <DetailsScreen {...props} />}</WithMatch>;
}
