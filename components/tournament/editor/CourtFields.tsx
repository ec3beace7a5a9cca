import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, FormNumber, FormText, Row } from '@/components/ui';
import { MAX_COURTS } from '@/core/schemas/calendar';
import { inTwos } from '@/core/tournament/lists';
import { getCourtLabel } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { toDraft, useEditorForm } from './form';

export function CourtFields() {
  const { t } = useWords();
  const { control, values } = useEditorForm();
  const { courts } = toDraft(values);
  const [naming, setNaming] = useState(courts.some(({ name }) => name));

  return (
    <>
      <Row style={styles.count}>
        <FormNumber
          grow
          control={control}
          name="courtCount"
          label={t('editor.courts')}
          stepper={{ min: 1, max: MAX_COURTS }}
        />
        <View style={styles.naming}>
          {!naming && (
            <Button
              variant="quiet"
              label={t('editor.nameCourts')}
              onPress={() => setNaming(true)}
            />
          )}
        </View>
      </Row>
      {naming &&
        inTwos(courts).map((pair, row) => (
          <Row key={row}>
            {pair.map((court) => {
              const unnamed = getCourtLabel(t, { id: court.id, name: '' });
              return (
                <FormText
                  key={court.id}
                  grow
                  hideLabel
                  control={control}
                  name={`courts.${courts.indexOf(court)}.name`}
                  label={unnamed}
                  placeholder={unnamed}
                />
              );
            })}
          </Row>
        ))}
    </>
  );
}

const styles = StyleSheet.create({ count: { alignItems: 'flex-end' }, naming: { flex: 1 } });
