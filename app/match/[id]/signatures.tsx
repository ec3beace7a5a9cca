import { useLocalSearchParams } from 'expo-router';
import { SignaturesScreen } from '@/components/scoreSheet/SignaturesScreen';
import { WithMatch } from '@/components/scoreSheet/WithMatch';

export default function SignaturesRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithMatch id={id}>{(props) => <SignaturesScreen {...props} />}</WithMatch>;
}
