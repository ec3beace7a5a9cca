import { StyleSheet, View } from 'react-native';
import { inkOn } from '@/constants/colours';
import { RADIUS, TOUCH } from '@/constants/layout';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import { Text } from './Text';

type Props = {
  /** Without one, the disc is an empty place. */
  number?: number | null;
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
  if (typeof number !== 'number') {
    const borderColor = highlighted ? palette.accent : palette.muted;
    return <View style={[shape, styles.empty, { borderColor }]} />;
  }
  const fill = highlighted ? palette.accentFill : colour;
  return (
    <View
      style={[
        shape,
        { backgroundColor: fill ?? palette.raised },
        libero && { borderWidth: 2, borderColor: palette.violet },
      ]}
    >
      <Text
        variant="score"
        tone={libero ? 'violet' : 'text'}
        colour={fill && inkOn(fill)}
        allowFontScaling={false}
        style={{ fontSize: size * (libero && number > 9 ? 0.39 : 0.46) }}
      >
        {libero ? t('common.liberoNumber', { number }) : number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  empty: { borderWidth: 2, borderStyle: 'dashed' },
});
