import { useFieldArray, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { Button, Column, FormText, IconButton, Row, Sheet } from '@/components/ui';
import { MAX_COURTS } from '@/core/schemas/calendar';
import { courtSchema, type Court } from '@/core/schemas/tournament';
import { setOpenCourts } from '@/core/tournament/draft/courts';
import { listOpenCourts } from '@/core/tournament/record';
import { getCourtLabel, getTournamentViolationText } from '@/lib/i18n/tournamentWords';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import { useDraft } from './useDraft';

const schema = z.object({ courts: z.array(courtSchema) });

export function CourtsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useWords();
  const { newId } = useStores();
  const { opened, draft, updateDraft } = useDraft();
  const { control, handleSubmit } = useSchemaForm(schema, { courts: listOpenCourts(draft) });
  const { isDirty } = useFormState({ control });
  const { fields, append, remove } = useFieldArray({ control, name: 'courts', keyName: 'key' });
  const spareCourts = opened.courts.filter(({ id }) => !fields.some((field) => field.id === id));

  const save = handleSubmit(({ courts }) => {
    if (updateDraft((current) => setOpenCourts(current, opened, courts))) onClose();
  });

  function addCourt() {
    const number = Math.max(opened.lastCourtNumber, ...fields.map((court) => court.number)) + 1;
    append({ id: newId(), number, name: '', address: '', isClosed: false });
  }

  function renderCourt({ key, number }: Court & { key: string }, index: number) {
    const label = getCourtLabel(t, { number, name: '' });
    return (
      <Row key={key} gap="xs" style={styles.court}>
        <Column grow gap="xs">
          <FormText
            hideLabel
            control={control}
            name={`courts.${index}.name`}
            label={label}
            placeholder={label}
            autoCapitalize="words"
          />
          {draft.season && (
            <FormText
              hideLabel
              control={control}
              name={`courts.${index}.address`}
              label={`${t('editor.court.address')}: ${label}`}
              placeholder={t('editor.court.address')}
            />
          )}
        </Column>
        <IconButton
          icon="trash-outline"
          tone="muted"
          label={t('editor.removeItem', { name: label })}
          disabledReason={
            fields.length === 1 && getTournamentViolationText(t, { code: 'noCourts' })
          }
          onPress={() => remove(index)}
        />
      </Row>
    );
  }

  return (
    <Sheet
      open
      onClose={onClose}
      dirty={isDirty}
      title={t('editor.courts')}
      subtitle={opened.isDrawn ? t('editor.court.removeHint') : undefined}
      footer={<Button variant="primary" label={t('common.done')} onPress={save} />}
    >
      {fields.map(renderCourt)}
      {spareCourts.map((court) => (
        <Button
          key={court.id}
          variant="quiet"
          icon="arrow-undo-outline"
          label={t('editor.court.restore', { name: getCourtLabel(t, court) })}
          onPress={() => append(court, { shouldFocus: false })}
        />
      ))}
      <Button
        icon="add"
        label={t('editor.court.add')}
        disabledReason={
          fields.length >= MAX_COURTS &&
          getTournamentViolationText(t, { code: 'tooManyCourts', count: MAX_COURTS })
        }
        onPress={addCourt}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ court: { alignItems: 'flex-start' } });
