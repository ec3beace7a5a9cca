import { useState } from 'react';
import { Badge, Button, Divider, Icon, List, ListRow, Sheet, Text } from '@/components/ui';
import type { Season } from '@/core/schemas/calendar';
import { listTeams } from '@/core/tournament/record';
import { listSeasonDates } from '@/core/tournament/timetable/season';
import { formatDay } from '@/lib/i18n/format';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { toggleItem } from '../listEdits';
import { useDraft } from '../useDraft';

/** Opens the season's dates, where a tap skips a date or restores it. */
export function SkippedDatesRow({ season }: { season: Season }) {
  const { t, language } = useWords();
  const { draft, applyEdits } = useDraft();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const dates = listSeasonDates(season, listTeams(draft));
  const isSkipped = (date: string) => season.skippedDates.includes(date);
  const skippedCount = dates.filter(isSkipped).length;
  const summary = dotted(
    t('editor.season.dateCount', { count: dates.length - skippedCount }),
    skippedCount > 0 && t('editor.season.skippedCount', { number: skippedCount }),
  );

  function toggleDate(date: string) {
    const skippedDates = toggleItem(season.skippedDates, date).sort();
    applyEdits({ type: 'setSeason', season: { ...season, skippedDates } });
  }

  const renderItem = ({ item: date }: { item: string }) => (
    <ListRow
      role="checkbox"
      aria-checked={!isSkipped(date)}
      title={formatDay(language, date)}
      tone={isSkipped(date) ? 'muted' : 'text'}
      leading={
        isSkipped(date) ? (
          <Icon name="square-outline" size={24} tone="muted" />
        ) : (
          <Icon name="checkbox" size={24} tone="accent" />
        )
      }
      trailing={isSkipped(date) ? <Badge label={t('editor.season.skipped')} /> : null}
      onPress={() => toggleDate(date)}
    />
  );

  return (
    <>
      <ListRow
        icon="calendar-outline"
        title={t('editor.season.skipDates')}
        subtitle={summary}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        open={isOpen}
        onClose={close}
        scroll={false}
        title={t('editor.season.skipDates')}
        subtitle={summary}
        footer={<Button variant="primary" label={t('common.done')} onPress={close} />}
      >
        <List
          data={dates}
          keyExtractor={(date) => date}
          renderItem={renderItem}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <Text tone="muted">
              {t(season.usesHomeHalls ? 'editor.season.homeHallsHint' : 'editor.season.noWeekday')}
            </Text>
          }
        />
      </Sheet>
    </>
  );
}
