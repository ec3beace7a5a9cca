import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/colours';
import { RADIUS } from '@/constants/layout';
import { usePalette } from '@/lib/theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = TouchableProps & { icon: IconName; label: string; tone?: Tone; filled?: boolean };

export function IconButton({ icon, label, tone, filled, style, ...rest }: Props) {
  const palette = usePalette();
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[styles.button, filled && { backgroundColor: palette.raised }, style]}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
