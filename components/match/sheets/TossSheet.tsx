import { TossFields } from '@/components/lineup/TossFields';
import { useOpeningDraft } from '@/components/lineup/useOpeningDraft';
import { Button, Sheet } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import type { Desk } from '../desk';
import { UndoButton } from '../UndoButton';
import { ButtonPair } from './ButtonPair';
import { finish } from './finish';

/** The toss before a set whose lineups stay as they were. */
export function TossSheet(desk: Desk) {
  const { t } = useWords();
  const { state, log } = desk.match;
  const draft = useOpeningDraft(state);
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
            onPress={() => finish(desk, { type: 'setStart', payload: draft.opening })}
          />
        </ButtonPair>
      }
    >
      <TossFields draft={draft} />
    </Sheet>
  );
}
