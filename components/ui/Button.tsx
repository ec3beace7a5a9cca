import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { washOf, type Palette } from '@/constants/colours';
import { RADIUS, SPACE } from '@/constants/layout';
import { useIsTextVeryLarge } from '@/lib/theme/fontScale';
import { usePalette } from '@/lib/theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: (palette: Palette) => ({ ground: palette.accentFill, ink: palette.onAccent }),
  secondary: (palette: Palette) => ({ ground: palette.raised, ink: palette.text }),
  quiet: (palette: Palette) => ({ ground: 'transparent', ink: palette.accent }),
  danger: (palette: Palette) => ({ ground: washOf(palette, 'live'), ink: palette.live }),
};

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  /** For a button whose container cannot grow, such as the scoreboard. */
  maxFontSizeMultiplier?: number;
  /** Shown after the label, such as a count. */
  children?: ReactNode;
};

export function Button({
  label,
  variant = 'secondary',
  icon,
  busy,
  grow,
  maxFontSizeMultiplier,
  onPress,
  style,
  children,
  ...rest
}: Props) {
  const { ground, ink } = LOOKS[variant](usePalette());
  const isTextVeryLarge = useIsTextVeryLarge();
  const primary = variant === 'primary';
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        primary && styles.primary,
        grow && styles.grow,
        !label.includes(' ') && styles.whole,
        { backgroundColor: ground },
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {icon && !busy && !isTextVeryLarge && <Icon name={icon} colour={ink} />}
      <Text
        variant={primary && !isTextVeryLarge ? 'heading' : 'strong'}
        colour={ink}
        centred
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {label}
      </Text>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  primary: { minHeight: 56, paddingHorizontal: SPACE.lg },
  grow: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
  // In a tight row the label that can wrap gives way, and no word is broken.
  whole: { flexShrink: 0, maxWidth: '100%' },
});
