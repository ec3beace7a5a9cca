import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable, type TouchableProps } from '@/components/ui';
import { RADIUS } from '@/constants/layout';
import { scaleType } from '@/constants/type';
import { dotted } from '@/lib/i18n/text';
import { usePalette } from '@/lib/theme/usePalette';
import { ONE_LINE } from './fit';

type Props = Pick<TouchableProps, 'onPress' | 'disabledReason'> & {
  label: string;
  /** Spoken only: the eye tells it from the side on which the button stands. */
  team?: string;
  picture?: ReactNode;
  detail?: string;
  /** Enlarges `detail`. */
  scale?: number;
};

/** A button of the scoreboard: a picture over a word, or a word over a count. */
export function Control({
  label,
  team,
  picture,
  detail,
  scale = 1,
  onPress,
  disabledReason,
}: Props) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={dotted(label, detail, team)}
      onPress={onPress}
      disabledReason={disabledReason}
      style={[styles.control, { backgroundColor: palette.raised }]}
    >
      {picture && <View style={styles.picture}>{picture}</View>}
      <Text variant="label" {...ONE_LINE}>
        {label}
      </Text>
      {detail && (
        <Text variant="label" tone="muted" {...ONE_LINE} style={scaleType('label', scale)}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picture: { height: 20, justifyContent: 'center' },
  control: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.control,
  },
});
