import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { usePalette } from '@/lib/theme/usePalette';
import { ListRow, type ListRowProps } from './ListRow';

type Props = Pick<ListRowProps, 'icon' | 'disabledReason'> & {
  label: string;
  hint?: string;
  value: boolean;
  /** Shows a spinner in place of the thumb. */
  busy?: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, since a gloved thumb misses a small one. */
export function SwitchRow({ label, hint, value, busy, onChange, ...rest }: Props) {
  const palette = usePalette();
  const track = value
    ? { backgroundColor: palette.accentFill, borderColor: palette.accentFill }
    : { backgroundColor: palette.raised, borderColor: palette.muted };
  const thumb = { backgroundColor: value ? palette.onAccent : palette.muted };
  return (
    <ListRow
      {...rest}
      role="switch"
      aria-checked={value}
      aria-busy={busy}
      aria-label={label}
      accessibilityHint={hint}
      title={label}
      subtitle={hint}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on, track]}>
          {busy ? (
            <ActivityIndicator aria-hidden color={thumb.backgroundColor} style={styles.thumb} />
          ) : (
            <View style={[styles.thumb, thumb]} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 4, borderWidth: 1, borderRadius: RADIUS.pill },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
