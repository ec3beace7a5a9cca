import { ScrollView, StyleSheet } from 'react-native';
import { Chip, Row } from '@/components/ui';
import type { Division } from '@/core/schemas/tournament';
import { useWords } from '@/lib/i18n/useWords';

type Props = { divisions: Division[]; value: string; onChange: (divisionId: string) => void };

/** Selects exactly one division. Renders nothing for a tournament that has only one. */
export function DivisionTabs({ divisions, value, onChange }: Props) {
  const { t } = useWords();
  if (divisions.length < 2) return null;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" style={styles.tabs}>
      <Row role="radiogroup" aria-label={t('editor.division.title')}>
        {divisions.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            selected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ tabs: { flexGrow: 0, flexShrink: 0 } });
