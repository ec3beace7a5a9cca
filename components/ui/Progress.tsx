import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import { Column } from './Row';
import { Text } from './Text';

/** `value` ranges from 0 to 1. `label` is the accessible name, and is not displayed. */
type Props = { value: number; label: string };

export function ProgressBar({ value, label }: Props) {
  const palette = usePalette();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.raised }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.violet }]} />
    </View>
  );
}

export function Loading({ label }: { label?: string }) {
  const { t } = useWords();
  const palette = usePalette();
  return (
    <Column style={styles.loading}>
      <ActivityIndicator
        size="large"
        color={palette.accent}
        aria-label={label ?? t('common.loading')}
      />
      {!!label && (
        <Text tone="muted" centred>
          {label}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 5, borderRadius: RADIUS.pill },
  loading: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xl },
});
