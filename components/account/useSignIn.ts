import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import type { Stores } from '@/store/openStores';
import { useStores } from '@/store/StoresProvider';

type SignInOutcome = Awaited<ReturnType<Stores['account']['signIn']>>;

/** One sign-in, begun by the button or coming back from the provider in the route's query. */
export function useSignIn() {
  const { account } = useStores();
  const { state, code, error, returnTo } = useLocalSearchParams<{
    state?: string;
    code?: string;
    error?: string;
    returnTo?: string;
  }>();
  const [outcome, setOutcome] = useState<SignInOutcome>();
  const [hasBegun, setHasBegun] = useState(false);

  useEffect(() => {
    if (state) void account.finishSignIn({ state, code, error }).then(setOutcome);
  }, [account, state, code, error]);

  async function begin() {
    setHasBegun(true);
    setOutcome(undefined);
    setOutcome(await account.signIn(returnTo));
  }

  return { outcome, isWaiting: !outcome && (hasBegun || !!state), begin };
}
