import { useState } from 'react';
import { Button, Column, ControlRow, List, ListRow, SectionTitle, Sheet } from '@/components/ui';
import type { PlayWindow } from '@/core/schemas/calendar';
import { addDaysToDate } from '@/core/tournament/clock';
import { findDailyHours, getDateRange } from '@/core/tournament/draft/calendar';
import { createWindow } from '@/core/tournament/timetable/windows';
import { getCourtChoiceText, getHoursText, getWindowsText } from '@/lib/i18n/editorWords';
import { formatDay } from '@/lib/i18n/format';
import { useWords } from '@/lib/i18n/useWords';
import { putItem, removeItem } from '../listEdits';
import { useDraft } from '../useDraft';
import { BreakSheet } from './BreakSheet';
import { WindowSheet } from './WindowSheet';

export function WindowsRow() {
  const { t, language } = useWords();
  const { windows } = useDraft().draft;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="cafe-outline"
        title={t('editor.windows.title')}
        subtitle={findDailyHours(windows) ? undefined : getWindowsText(language, windows)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <WindowsSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

function WindowsSheet({ onClose }: { onClose: () => void }) {
  const { t, language } = useWords();
  const { draft, applyEdits } = useDraft();
  const { windows } = draft;
  // An index past the last window stands for a new one.
  const [editedIndex, setEditedIndex] = useState<number>();
  const [isAddingBreak, setIsAddingBreak] = useState(false);
  const nextDate = addDaysToDate(getDateRange(draft).lastDate, 1);

  function saveWindows(edited: PlayWindow[]) {
    if (!applyEdits({ type: 'setWindows', windows: edited })) return;
    setEditedIndex(undefined);
    setIsAddingBreak(false);
  }

  const renderItem = ({ item, index }: { item: PlayWindow; index: number }) => (
    <Column gap="xs">
      {item.date !== windows[index - 1]?.date && (
        <SectionTitle title={formatDay(language, item.date)} />
      )}
      <ListRow
        icon="time-outline"
        title={getHoursText(item)}
        subtitle={getCourtChoiceText(t, draft, item.courtIds)}
        onPress={() => setEditedIndex(index)}
      />
    </Column>
  );

  const footer = (
    <>
      <ControlRow>
        <Button
          grow
          icon="cafe-outline"
          label={t('editor.windows.addBreak')}
          onPress={() => setIsAddingBreak(true)}
        />
        <Button
          grow
          icon="add"
          label={t('editor.windows.add')}
          onPress={() => setEditedIndex(windows.length)}
        />
      </ControlRow>
      <Button variant="primary" label={t('common.done')} onPress={onClose} />
    </>
  );

  return (
    <Sheet
      open
      onClose={onClose}
      scroll={false}
      title={t('editor.windows.title')}
      subtitle={t('editor.windows.hint')}
      footer={footer}
    >
      <List data={windows} renderItem={renderItem} ItemSeparatorComponent={null} />
      {editedIndex !== undefined && (
        <WindowSheet
          playWindow={windows[editedIndex] ?? createWindow(nextDate)}
          onSave={(edited) => saveWindows(putItem(windows, editedIndex, edited))}
          onRemove={
            windows.length > 1 && editedIndex < windows.length
              ? () => saveWindows(removeItem(windows, editedIndex))
              : undefined
          }
          onClose={() => setEditedIndex(undefined)}
        />
      )}
      {isAddingBreak && <BreakSheet onSave={saveWindows} onClose={() => setIsAddingBreak(false)} />}
    </Sheet>
  );
}
