import { createRemoval, createReversal } from '@/core/match/corrections/edits';
import { entryText } from '@/lib/i18n/matchWords';
import { useWords } from '@/lib/i18n/useWords';
import { ChangeSheet } from '../sheets/ChangeSheet';
import { getMomentText, type EntryEditProps } from './entryEdit';

/** Removes an entry or, if it is a correction, reverses it. */
export function RemoveEntrySheet({ desk, entry, onBack }: EntryEditProps) {
  const { t } = useWords();
  const { state } = desk.match;
  const payload =
    entry.action.type === 'correction' ? createReversal(desk.match, entry) : createRemoval(entry);
  return (
    <ChangeSheet
      desk={desk}
      title={t('match.correct.title')}
      action={{ type: 'correction', payload }}
      entryChange={{
        label: getMomentText(t, state, entry),
        before: entryText(t, state.teams, entry),
        after: t('match.history.struck'),
      }}
      onBack={onBack}
    />
  );
}
