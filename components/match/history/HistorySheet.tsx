import { Button, List, SectionTitle, Sheet } from '@/components/ui';
import { canCorrectHistory } from '@/core/match/corrections/edits';
import { pairingText } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { leftToRight } from '../board/shown';
import type { Desk } from '../desk';
import { ButtonPair } from '../sheets/ButtonPair';
import { UndoButton } from '../UndoButton';
import { useResultLock } from '../useResultLock';
import { historyItems, type HistoryItem } from './historyItems';
import { EntryLine, SkippedLine } from './HistoryLine';

/** Renders a viewport of rows in one layout pass. FlashList's default batch size is 2. */
const LIST_OVERRIDES = { initialDrawBatchSize: 16 };

export function HistorySheet({ id, match, press, open, close }: Desk) {
  const { t } = useWords();
  const lockedReason = useResultLock(id);
  const { state, log } = match;
  const openEntry = canCorrectHistory(match) ? open : undefined;

  function renderItem({ item }: { item: HistoryItem }) {
    if (item.kind === 'set') return <SectionTitle title={t('stats.set', { set: item.set })} />;
    if (item.kind === 'skipped') return <SkippedLine teams={state.teams} {...item.skipped} />;
    return <EntryLine teams={state.teams} left={state.left} entry={item.entry} open={openEntry} />;
  }

  return (
    <Sheet
      open
      onClose={close}
      scroll={false}
      title={t('match.history.title')}
      subtitle={pairingText(leftToRight(state).map((side) => state.teams[side]))}
      footer={
        <ButtonPair>
          <UndoButton
            grow
            log={log}
            lockedReason={lockedReason}
            onPress={() => press({ type: 'undo' })}
          />
          <Button
            grow
            label={t('match.correct.title')}
            onPress={() => open({ kind: 'corrections' })}
          />
        </ButtonPair>
      }
    >
      <List
        data={historyItems(match)}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        ItemSeparatorComponent={null}
        overrideProps={LIST_OVERRIDES}
      />
    </Sheet>
  );
}
