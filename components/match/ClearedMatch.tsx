import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Loading, Screen, toast } from '@/components/ui';
import { isLogCorrection } from '@/core/log/log';
import type { MatchLog } from '@/core/schemas/event';
import { useWords } from '@/lib/i18n/useWords';
import { useMatchItem } from '@/store/matchHooks';
import { useIsByPass } from '@/store/tournamentHooks';
import { useDevice } from '@/store/useDevice';

type Props = { id: string; tournamentId: string; log: MatchLog };

/** Returns from a fixture's match that was reset to its schedule, and says so if another device did it. */
export function ClearedMatch({ id, tournamentId, log }: Props) {
  const { t } = useWords();
  const { deviceId } = useDevice();
  const byPass = useIsByPass(tournamentId);
  // It has been started again elsewhere, and those events are on their way.
  const isRestarted = !!useMatchItem(id)?.summary;
  const reset = log.findLast((event) => isLogCorrection(event, 'reset'));
  const wasClearedElsewhere = !!reset && reset.deviceId !== deviceId;

  useFocusEffect(
    useCallback(() => {
      if (isRestarted) return;
      if (byPass) return router.dismissTo(wasClearedElsewhere ? '/pass?notice=cleared' : '/pass');
      if (wasClearedElsewhere) toast(t('pass.cleared'), 'warning');
      router.dismissTo(`/tournament/${tournamentId}`);
    }, [isRestarted, byPass, wasClearedElsewhere, tournamentId, t]),
  );

  return (
    <Screen title={t('match.title')}>
      <Loading />
    </Screen>
  );
}
