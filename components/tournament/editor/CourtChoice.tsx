import { StyleSheet } from 'react-native';
import { Chip, Field, Row } from '@/components/ui';
import { listOpenCourts } from '@/core/tournament/record';
import { getCourtLabel } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useDraft } from './useDraft';

/** A `value` of null means every court, those added later included. */
type Props = { value: string[] | null; onChange: (courtIds: string[] | null) => void };

export function CourtChoice({ value, onChange }: Props) {
  const { t } = useWords();
  const courts = listOpenCourts(useDraft().draft);
  if (courts.length === 1 && value === null) return null;
  const isSelected = (courtId: string) => value?.includes(courtId) ?? false;

  function toggleCourt(courtId: string) {
    const courtIds = courts
      .map(({ id }) => id)
      .filter((id) => (id === courtId ? !isSelected(id) : isSelected(id)));
    onChange(courtIds.length > 0 ? courtIds : null);
  }

  return (
    <Field label={t('editor.courts')}>
      <Row wrap style={styles.chips}>
        <Chip
          label={t('editor.court.all')}
          selected={value === null}
          onPress={() => onChange(null)}
        />
        {courts.map((court) => (
          <Chip
            key={court.id}
            label={getCourtLabel(t, court)}
            selected={isSelected(court.id)}
            onPress={() => toggleCourt(court.id)}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
