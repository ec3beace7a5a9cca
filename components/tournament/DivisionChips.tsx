import { ScrollView, StyleSheet } from 'react-native';
import { Chip, Row, TeamMark } from '@/components/ui';
import { getDivisionColour } from '@/constants/divisionColours';
import { useWords } from '@/lib/i18n/useWords';

type Props = {
  divisions: readonly { id: string; name: string }[];
  /** Null: all divisions. */
  value: string | null;
  onChange: (divisionId: string | null) => void;
  /** Leaves out the chip for all divisions. */
  requiresDivision?: boolean;
};

/** Renders nothing for a single division. */
export function DivisionChips({ divisions, value, onChange, requiresDivision }: Props) {
  const { t } = useWords();
  if (divisions.length < 2) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      <Row role="radiogroup" aria-label={t('dashboard.division')}>
        {!requiresDivision && (
          <Chip
            role="radio"
            label={t('dashboard.allDivisions')}
            selected={value === null}
            onPress={() => onChange(null)}
          />
        )}
        {divisions.map(({ id, name }, index) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            leading={<TeamMark colour={getDivisionColour(index)} />}
            selected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroller: { flexGrow: 0, flexShrink: 0, maxWidth: '100%' } });
