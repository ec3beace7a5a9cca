import { useState } from 'react';
import { View } from 'react-native';
import { Button, ListRow, Sheet } from '@/components/ui';
import { getStatesAround, swapTeam } from '@/core/match/corrections/edits';
import type { HistoryEntry } from '@/core/match/replay';
import { teamNamedBy } from '@/lib/i18n/matchWords';
import { useWords } from '@/lib/i18n/useWords';
import type { Desk } from '../desk';
import { createDraft, listInsertableTypes } from './actionDraft';
import {
  ChangeDetailsSheet,
  ChangePlayerSheet,
  ChangeEntrySheet,
  isOnePlayerAction,
} from './ChangeEntrySheet';
import { EntryLine } from './HistoryLine';
import { InsertEntrySheet } from './InsertEntrySheet';
import { RemoveEntrySheet } from './RemoveEntrySheet';

type Operation = 'swapTeam' | 'change' | 'remove' | 'insert';

/** Offers the corrections that apply to one entry of the history. */
export function EntrySheet({ entry, ...desk }: Desk & { entry: HistoryEntry }) {
  const { t } = useWords();
  const [operation, setOperation] = useState<Operation | null>(null);
  const { state } = desk.match;
  const { action, set } = entry;

  const swappedAction = swapTeam(action);
  const otherTeam = swappedAction && teamNamedBy(swappedAction);
  const swapTitle = otherTeam && t('match.entry.giveTo', { team: state.teams[otherTeam].name });
  const draft = createDraft(action);
  const insertableTypes = listInsertableTypes(getStatesAround(desk.match, entry).after);
  const props = { desk, entry, onBack: () => setOperation(null) };

  if (operation === 'swapTeam' && swapTitle)
    return <ChangeEntrySheet {...props} action={swappedAction} />;
  if (operation === 'change' && draft)
    return <ChangeDetailsSheet {...props} initialDraft={draft} />;
  if (operation === 'change' && isOnePlayerAction(action))
    return <ChangePlayerSheet {...props} initialAction={action} />;
  if (operation === 'remove') return <RemoveEntrySheet {...props} />;
  if (operation === 'insert') return <InsertEntrySheet {...props} />;

  return (
    <Sheet
      open
      onClose={desk.close}
      title={t('match.correct.title')}
      subtitle={t('stats.set', { set })}
      footer={
        <Button
          icon="chevron-back"
          label={t('match.history.title')}
          onPress={() => desk.open({ kind: 'history' })}
        />
      }
    >
      <EntryLine teams={state.teams} left={state.left} entry={entry} />
      <View>
        {(action.type === 'matchStart' || action.type === 'setStart') && set in state.openings && (
          <ListRow
            icon="people-outline"
            title={t('match.opening.title')}
            subtitle={t('match.opening.hint')}
            onPress={() => desk.open({ kind: 'opening', set })}
          />
        )}
        {!!swapTitle && (
          <ListRow
            icon="swap-horizontal"
            title={swapTitle}
            onPress={() => setOperation('swapTeam')}
          />
        )}
        {(!!draft || isOnePlayerAction(action)) && (
          <ListRow
            icon="create-outline"
            title={t('match.entry.change')}
            onPress={() => setOperation('change')}
          />
        )}
        {action.type === 'correction' && (
          <ListRow
            icon="arrow-undo-outline"
            title={t('match.entry.reverse')}
            subtitle={t('match.entry.reverseHint')}
            onPress={() => setOperation('remove')}
          />
        )}
        {action.type !== 'correction' && action.type !== 'matchStart' && (
          <ListRow
            icon="remove-circle-outline"
            title={t('match.entry.remove')}
            subtitle={t('match.entry.removeHint')}
            onPress={() => setOperation('remove')}
          />
        )}
        {insertableTypes.length > 0 && (
          <ListRow
            icon="add-circle-outline"
            title={t('match.entry.insert')}
            onPress={() => setOperation('insert')}
          />
        )}
      </View>
    </Sheet>
  );
}
