import { useLocalSearchParams } from 'expo-router';
import { JoinCourt } from '@/components/pass/JoinCourt';
import { PassScreen } from '@/components/pass/PassScreen';

export default function PassRoute() {
  const { '#': secret } = useLocalSearchParams<{ '#'?: string }>();
  return secret ? <JoinCourt key={secret} secret={secret} /> : <PassScreen />;
}
