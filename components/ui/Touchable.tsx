import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH } from '@/constants/layout';
import { toast } from './overlays';
import { pressOnRelease } from './pressOnRelease';

export type TouchableProps = Omit<PressableProps, 'style' | 'disabled' | 'onPress'> & {
  onPress?: () => unknown;
  /** Disables the control. A tap on it then shows this reason. */
  disabledReason?: string | false | null;
  /** Answers a touch sooner in a browser. Only for a control that never scrolls. */
  swift?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ onPress, disabledReason, swift, style, ...rest }: TouchableProps) {
  const explain = disabledReason ? () => toast(disabledReason) : undefined;
  // A browser sends a disabled button no click, but it does send pointer events.
  const disabling =
    Platform.OS === 'web'
      ? { disabled: true, onPointerUp: explain }
      : { 'aria-disabled': true, accessibilityHint: disabledReason || undefined };
  const press = explain ?? (() => onPress?.());
  // In a browser Pressable answers Space only for a button, where people expect it of a switch too.
  const space = Platform.OS === 'web' &&
    (rest.role ?? 'button') !== 'button' && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ' || event.repeat) return;
        event.preventDefault();
        press();
      },
    };
  return (
    <Pressable
      role="button"
      {...rest}
      {...(explain && disabling)}
      {...space}
      {...(swift && !explain && Platform.OS === 'web' && pressOnRelease(press))}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        explain && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45, pointerEvents: 'auto' },
});
