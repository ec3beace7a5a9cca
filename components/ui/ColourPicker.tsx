import { StyleSheet, View } from 'react-native';
import { inkOn, NAMED_TEAM_COLOURS } from '@/constants/colours';
import { RADIUS } from '@/constants/layout';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = FieldProps & { value: string; onChange: (colour: string) => void };

export function ColourPicker({ value, onChange, ...field }: Props) {
  const { t } = useWords();
  const palette = usePalette();
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.grid}>
        {NAMED_TEAM_COLOURS.map(({ name, colour }) => {
          const chosen = colour === value.toUpperCase();
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={chosen}
              aria-label={t(`colours.${name}`)}
              onPress={() => onChange(colour)}
              style={styles.target}
            >
              <View style={[styles.swatch, { backgroundColor: colour, borderColor: palette.line }]}>
                {chosen && <Icon name="checkmark" size={24} colour={inkOn(colour)} />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4 },
  target: { width: '16.66%', padding: 4 },
  swatch: {
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.inner,
  },
});
