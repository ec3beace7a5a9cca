import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, ControlRow, Field, NumberField } from '@/components/ui';
import { MAX_COURTS } from '@/core/schemas/calendar';
import { setCourtCount } from '@/core/tournament/draft/courts';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import { CourtsSheet } from './CourtsSheet';
import { useDraftField } from './form';
import { useDraft } from './useDraft';

export function CourtFields() {
  const { t } = useWords();
  const { newId } = useStores();
  const { opened } = useDraft();
  const [isEditing, setIsEditing] = useState(false);
  const courtCount = useDraftField('courtCount', (draft, count) =>
    setCourtCount(draft, opened, { count, newId }),
  );

  return (
    <>
      <ControlRow style={styles.row}>
        <NumberField
          {...courtCount}
          grow
          label={t('editor.courts')}
          stepper={{ min: 1, max: MAX_COURTS }}
        />
        <Field grow hideLabel label={t('editor.court.edit')}>
          <Button
            variant="quiet"
            label={t('editor.court.edit')}
            onPress={() => setIsEditing(true)}
          />
        </Field>
      </ControlRow>
      {isEditing && <CourtsSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end' } });
