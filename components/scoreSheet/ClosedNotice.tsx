import { useState } from 'react';
import { usePress } from '@/components/match/usePress';
import { Button, Notice } from '@/components/ui';
import type { MatchEvent } from '@/core/schemas/event';
import type { MatchRecord } from '@/core/schemas/match';
import { MAX_NOTE_LENGTH } from '@/core/schemas/scoreSheet';
import { canReopen } from '@/core/scoreSheet/approvals';
import { useWords } from '@/lib/i18n/useWords';
import { useIsByPass } from '@/store/tournamentHooks';
import { useDevice } from '@/store/useDevice';
import { TextSheet } from './TextSheet';

/** Says that `closing` has closed the match, and offers to reopen it. */
export function ClosedNotice({ record, closing }: { record: MatchRecord; closing: MatchEvent }) {
  const { t } = useWords();
  const press = usePress(record.id);
  const { deviceId } = useDevice();
  const isOwner = !useIsByPass(record.tournamentId);
  const [isReopening, setIsReopening] = useState(false);
  return (
    <>
      <Notice icon="lock-closed" title={t('signature.closed')} message={t('signature.closedHint')}>
        <Button
          variant="quiet"
          icon="lock-open-outline"
          label={t('signature.reopen')}
          disabledReason={
            !canReopen(closing, { isOwner, deviceId }) && t('signature.reopenForbidden')
          }
          onPress={() => setIsReopening(true)}
        />
      </Notice>
      {isReopening && (
        <TextSheet
          title={t('signature.reopen')}
          hint={t('signature.reopenHint')}
          label={t('signature.reason')}
          maxLength={MAX_NOTE_LENGTH}
          saveLabel={t('signature.reopen')}
          onSave={(reason) => press({ type: 'reopen', payload: { closingId: closing.id, reason } })}
          onClose={() => setIsReopening(false)}
        />
      )}
    </>
  );
}
