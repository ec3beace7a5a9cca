import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { Deferred } from '@/components/shell/Deferred';
import { GuestOffer } from '@/components/tournament/GuestOffer';
import { createTournament } from '@/core/tournament/defaults';
import { useWords } from '@/lib/i18n/useWords';
import { useAccount } from '@/store/accountHooks';
import { useStores } from '@/store/StoresProvider';

export default function NewTournamentRoute() {
  const { t } = useWords();
  const { newId } = useStores();
  const account = useAccount();
  const [blank] = useState(() =>
    createTournament({
      id: newId(),
      now: new Date().toISOString(),
      timeZone: getCalendars()[0].timeZone ?? 'UTC',
    }),
  );
  if (!account) return <GuestOffer title={t('editor.new')} />;
  return <Deferred>{({ TournamentEditor }) => <TournamentEditor tournament={blank} />}</Deferred>;
}
