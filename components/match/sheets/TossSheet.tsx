import { TossFields } from '@/components/lineup/TossFields';
import { Button, Sheet } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import type { Desk } from '../desk';
import { UndoButton } from '../UndoButton';
import { useNextSetDraft } from '../useNextSetDraft';
import { ButtonPair } from './ButtonPair';
import { finish } from './finish';

/** The toss before a set whose lineups are complete. */
export function TossSheet(desk: Desk) {
  const { t } = useWords();
  const { state, log } = desk.match;
  const { draft, startActions } = useNextSetDraft(desk.id, state);
  const { set } = state;
  return (
    <Sheet
      open
      onClose={desk.close}
      title={t('toss.title')}
      subtitle={t('stats.set', { set })}
      footer={
        <ButtonPair>
          <UndoButton grow log={log} onPress={() => finish(desk, { type: 'undo' })} />
          <Button
            grow
            variant="primary"
            label={t('lineup.start', { set })}
            disabledReason={draft.validationError}
            onPress={() => finish(desk, startActions)}
          />
        </ButtonPair>
      }
    >
      <TossFields draft={draft} />
    </Sheet>
  );
}
