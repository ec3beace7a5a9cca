import { useLocalSearchParams } from 'expo-router';
import { JoinPass } from '@/components/pass/JoinPass';
import { PassScreen } from '@/components/pass/PassScreen';

export default function PassRoute() {
  const { '#': secret } = useLocalSearchParams<{ '#'?: string }>();
  return secret ? <JoinPass key={secret} secret={secret} /> : <PassScreen />;
}
