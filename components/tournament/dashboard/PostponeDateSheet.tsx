import { useState } from 'react';
import { Button, DateTimeField, Segmented, Select } from '@/components/ui';
import { dateSchema } from '@/core/schemas/calendar';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';
import { addDaysToDate } from '@/core/tournament/clock';
import { useWords } from '@/lib/i18n/useWords';
import { EditSheet } from '../edits/EditSheet';
import { useUpcomingDate } from './useUpcomingDate';

/** Moves a date's unplayed matches to the same times on another date, or to no date yet. */
export function PostponeDateSheet({ onClose }: { onClose: () => void }) {
  const { t } = useWords();
  const { date, selectProps } = useUpcomingDate();
  const [hasNewDate, setHasNewDate] = useState(true);
  const [typedDate, setTypedDate] = useState<string>();
  const newDate = typedDate ?? (date ? addDaysToDate(date, 1) : '');
  const dateError =
    hasNewDate && !dateSchema.safeParse(newDate).success ? t('field.invalid') : undefined;
  const edit: TournamentEdit | null =
    date && !dateError ? { type: 'postponeDate', date, toDate: hasNewDate ? newDate : null } : null;

  return (
    <EditSheet
      title={t('dashboard.postponeDate')}
      edit={edit}
      renderFooter={(saveEdit) => (
        <Button
          variant="primary"
          label={t('fixture.postpone')}
          disabledReason={dateError}
          onPress={saveEdit}
        />
      )}
      onClose={onClose}
    >
      <Select {...selectProps} />
      <Segmented
        label={t('fixture.postpone')}
        options={[
          { value: true, label: t('dashboard.newDate') },
          { value: false, label: t('fixture.noDate') },
        ]}
        value={hasNewDate}
        onChange={setHasNewDate}
      />
      {hasNewDate && !!newDate && (
        <DateTimeField
          mode="date"
          hideLabel
          label={t('dashboard.newDate')}
          error={dateError}
          value={newDate}
          onChange={setTypedDate}
        />
      )}
    </EditSheet>
  );
}
