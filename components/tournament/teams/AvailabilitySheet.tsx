import { dequal } from 'dequal';
import { useState } from 'react';
import { Button, Sheet, Text } from '@/components/ui';
import { MAX_UNAVAILABILITIES } from '@/core/schemas/tournament';
import { useWords } from '@/lib/i18n/useWords';
import { putItem, removeItem } from '../editor/listEdits';
import { PeriodFields } from './PeriodFields';
import { createPeriod, isEmptyPeriod } from './periods';
import type { SchedulingProps } from './types';

export function AvailabilitySheet({
  tournament,
  team,
  onSave,
  onClose,
}: SchedulingProps & { onClose: () => void }) {
  const { t } = useWords();
  const [periods, setPeriods] = useState(team.unavailable);
  const isDirty = !dequal(periods, team.unavailable);
  const newPeriod = createPeriod(tournament, tournament.season ? 'allDay' : 'before', null);

  async function save() {
    const fields = { unavailable: periods };
    if (!isDirty || (await onSave([{ type: 'editTeam', teamId: team.id, fields }]))) onClose();
  }

  return (
    <Sheet
      open
      onClose={onClose}
      dirty={isDirty}
      title={t('entrant.unavailable.title')}
      subtitle={team.name}
      footer={
        <Button
          variant="primary"
          label={t('common.done')}
          disabledReason={periods.some(isEmptyPeriod) && t('editor.endsBeforeFrom')}
          onPress={save}
        />
      }
    >
      <Text tone="muted">{t('entrant.unavailable.hint')}</Text>
      {periods.map((period, index) => (
        <PeriodFields
          key={index}
          tournament={tournament}
          value={period}
          onChange={(edited) => setPeriods(putItem(periods, index, edited))}
          onRemove={() => setPeriods(removeItem(periods, index))}
        />
      ))}
      {periods.length < MAX_UNAVAILABILITIES && (
        <Button
          icon="add"
          label={t('entrant.unavailable.add')}
          onPress={() => setPeriods([...periods, newPeriod])}
        />
      )}
    </Sheet>
  );
}
