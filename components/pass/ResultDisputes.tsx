import { useState } from 'react';
import { TextSheet } from '@/components/scoreSheet/TextSheet';
import { attempt, Button, confirm, Notice } from '@/components/ui';
import { MAX_DISPUTE_LENGTH } from '@/core/schemas/match';
import { isReportedElsewhere } from '@/core/tournament/passCoverage';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { useHasUnsentChanges, useMatchItem } from '@/store/matchHooks';
import { useCoveringPasses } from '@/store/passHooks';
import { useStores } from '@/store/StoresProvider';
import { useDevice } from '@/store/useDevice';
import { useDisputes } from './useDisputes';

/** A captain raises or withdraws a dispute here, and the organizer or the desk settles it. */
export function ResultDisputes({ matchId }: { matchId: string }) {
  const { t } = useWords();
  const { matches } = useStores();
  const { deviceId } = useDevice();
  const { record, summary } = useMatchItem(matchId) ?? {};
  const disputes = useDisputes(record?.tournamentId, matchId);
  const passes = useCoveringPasses(record?.tournamentId, matchId);
  const isUnsent = useHasUnsentChanges(matchId);
  const [isWriting, setIsWriting] = useState(false);

  const teamPass = passes?.find((pass) => pass.kind === 'team');
  const canSettle = !passes || passes.some(({ kind }) => kind === 'desk');
  const canRaise =
    teamPass &&
    isReportedElsewhere(teamPass, summary, deviceId) &&
    disputes.every(({ teamId }) => teamId !== teamPass.teamId);

  async function removeDispute(teamId: string, label: string) {
    const question = { title: label, message: t('dispute.removeMessage'), confirmLabel: label };
    if (await confirm(question)) await attempt(t, matches.setDispute(matchId, teamId, undefined));
  }

  return (
    <>
      {disputes.map(({ teamId, title, reason }) => {
        const isOwn = teamId === teamPass?.teamId;
        const label = t(isOwn ? 'dispute.withdraw' : 'dispute.settle');
        return (
          <Notice
            key={teamId}
            kind="warning"
            icon="hand-left"
            title={dotted(title, isOwn && isUnsent && t('dispute.waiting'))}
            message={reason}
          >
            {(isOwn || canSettle) && (
              <Button label={label} onPress={() => removeDispute(teamId, label)} />
            )}
          </Notice>
        );
      })}
      {canRaise && (
        <Button
          icon="hand-left-outline"
          label={t('dispute.raise')}
          onPress={() => setIsWriting(true)}
        />
      )}
      {isWriting && teamPass && (
        <TextSheet
          title={t('dispute.raise')}
          hint={t('dispute.hint')}
          label={t('dispute.reason')}
          maxLength={MAX_DISPUTE_LENGTH}
          saveLabel={t('dispute.send')}
          onSave={(reason) => attempt(t, matches.setDispute(matchId, teamPass.teamId, reason))}
          onClose={() => setIsWriting(false)}
        />
      )}
    </>
  );
}
