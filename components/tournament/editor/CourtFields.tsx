import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, ControlRow, NumberField } from '@/components/ui';
import { MAX_COURTS } from '@/core/schemas/calendar';
import { setCourtCount } from '@/core/tournament/draft/courts';
import { useWords } from '@/lib/i18n/useWords';
import { useIsTextEnlarged } from '@/lib/theme/fontScale';
import { useStores } from '@/store/StoresProvider';
import { CourtsSheet } from './CourtsSheet';
import { useDraftField } from './form';
import { useDraft } from './useDraft';

export function CourtFields() {
  const { t } = useWords();
  const { newId } = useStores();
  const { opened } = useDraft();
  const [isEditing, setIsEditing] = useState(false);
  const isTextEnlarged = useIsTextEnlarged();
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
        <Column grow style={isTextEnlarged && styles.fullWidth}>
          <Button
            variant="quiet"
            label={t('editor.court.edit')}
            onPress={() => setIsEditing(true)}
          />
        </Column>
      </ControlRow>
      {isEditing && <CourtsSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  fullWidth: { minWidth: '100%' },
});
