import { useEffect, useState } from 'react';
import { SharedLink } from '@/components/publish/SharedLink';
import { attempt, Button, confirm, Loading, Notice, Sheet } from '@/components/ui';
import type { CourtPass } from '@/core/schemas/account';
import type { Court } from '@/core/schemas/tournament';
import { passLink } from '@/lib/account/passLink';
import { getFailureText } from '@/lib/i18n/failureWords';
import { getCourtLabel } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import type { AppResult } from '@/lib/errors';
import { useStores } from '@/store/StoresProvider';

type Props = { tournamentId: string; court: Court; onClose: () => void };

/** Shows a court's pass, which it makes if there is none. */
export function PassSheet({ tournamentId, court, onClose }: Props) {
  const { t } = useWords();
  const { passes, serverUrl } = useStores();
  const [pass, setPass] = useState<AppResult<CourtPass>>();

  useEffect(
    () => void passes.createPass(tournamentId, court.number).then(setPass),
    [passes, tournamentId, court.number],
  );

  async function revoke() {
    const agreed = await confirm({
      title: t('pass.revokeTitle'),
      message: t('pass.revokeMessage'),
      confirmLabel: t('pass.revoke'),
      destructive: true,
    });
    if (agreed && (await attempt(t, passes.revokePass(tournamentId, court.number)))) onClose();
  }

  return (
    <Sheet open onClose={onClose} title={getCourtLabel(t, court)} subtitle={t('pass.single')}>
      {!pass && <Loading />}
      {pass && !pass.ok && <Notice kind="error" message={getFailureText(t, pass.error)} />}
      {pass?.ok && (
        <>
          <SharedLink link={passLink(serverUrl, pass.value.secret)} />
          <Notice icon="lock-closed" message={t('pass.keepPrivate')} />
          <Button variant="danger" label={t('pass.revoke')} onPress={revoke} />
        </>
      )}
    </Sheet>
  );
}
