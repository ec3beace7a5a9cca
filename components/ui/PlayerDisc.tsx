import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { inkOn } from '@/constants/colours';
import { RADIUS, TOUCH } from '@/constants/layout';
import { TYPE } from '@/constants/type';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';

type Props = {
  /** A shirt number, or an element that renders one. Without it, the disc is an empty position. */
  number?: number | ReactElement | null;
  size?: number;
  /** A team's colour. */
  colour?: string;
  libero?: boolean;
  /** Amber: the server, or the player picked. */
  highlighted?: boolean;
};

export function PlayerDisc({ number, size = TOUCH, colour, libero, highlighted }: Props) {
  const { t } = useWords();
  const palette = usePalette();
  const shape = [styles.disc, { width: size, height: size }];
  if (number === undefined || number === null) {
    const borderColor = highlighted ? palette.accent : palette.muted;
    return <View style={[shape, styles.empty, { borderColor }]} />;
  }
  const fill = highlighted ? palette.accentFill : colour;
  const liberoText =
    libero && typeof number === 'number' ? t('common.liberoNumber', { number }) : '';
  const fontSize = size * (liberoText.length > 2 ? 0.39 : 0.46);
  const color = fill ? inkOn(fill) : palette[libero ? 'violet' : 'text'];
  return (
    <View
      style={[
        shape,
        { backgroundColor: fill ?? palette.raised },
        libero && { borderWidth: 2, borderColor: palette.violet },
      ]}
    >
      <Text allowFontScaling={false} style={[styles.number, { fontSize, color }]}>
        {liberoText || number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  number: { ...TYPE.score, fontVariant: ['tabular-nums'] },
  empty: { borderWidth: 2, borderStyle: 'dashed' },
});
