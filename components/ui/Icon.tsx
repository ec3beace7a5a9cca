import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text } from 'react-native';
import type { Tone } from '@/constants/colours';
import { FONTS } from '@/constants/type';
import { usePalette } from '@/lib/theme/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; tone?: Tone; colour?: string };

/**
 * Never spoken: the control or text beside it carries the name. It renders the glyph itself,
 * because `<Ionicons>` downloads the whole font in a browser.
 */
export function Icon({ name, size = 20, tone = 'text', colour }: Props) {
  const palette = usePalette();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, { fontSize: size, color: colour ?? palette[tone] }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: FONTS.icons, userSelect: 'none' },
});
