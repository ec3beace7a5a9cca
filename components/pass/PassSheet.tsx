import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { SharedLink } from '@/components/publish/SharedLink';
import { useScope } from '@/components/tournament/scope';
import { attempt, Button, confirm, Loading, Notice, Sheet } from '@/components/ui';
import type { Pass, PassTarget } from '@/core/schemas/pass';
import { passLink } from '@/lib/account/passLink';
import { getTargetDivisionName, getTargetName } from '@/lib/i18n/passWords';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import type { AppResult } from '@/lib/errors';
import { useStores } from '@/store/StoresProvider';
import { PassFailureNotice } from './PassFailureNotice';

/** Shows the pass of `target`, which it makes if there is none. */
export function PassSheet({ target, onClose }: { target: PassTarget; onClose: () => void }) {
  const { t } = useWords();
  const { passes, serverUrl } = useStores();
  const { tournament } = useScope();
  const { id } = tournament;
  const [pass, setPass] = useState<AppResult<Pass>>();

  const loadPass = useCallback(
    () => void passes.createPass(id, target).then(setPass),
    [passes, id, target],
  );
  useFocusEffect(loadPass);

  async function revokePass() {
    const isConfirmed = await confirm({
      title: t('pass.revokeTitle'),
      message: t('pass.revokeMessage'),
      confirmLabel: t('pass.revoke'),
      destructive: true,
    });
    if (isConfirmed && (await attempt(t, passes.revokePass(id, target)))) onClose();
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={getTargetName(t, tournament, target)}
      subtitle={dotted(t(`pass.kind.${target.kind}`), getTargetDivisionName(tournament, target))}
    >
      {!pass && <Loading />}
      {pass && !pass.ok && (
        <PassFailureNotice error={pass.error} tournamentId={id} onRetry={loadPass} />
      )}
      {pass?.ok && (
        <>
          <SharedLink link={passLink(serverUrl, pass.value.secret)} />
          <Notice icon="lock-closed" message={t('pass.private')} />
          <Button variant="danger" label={t('pass.revoke')} onPress={revokePass} />
        </>
      )}
    </Sheet>
  );
}
