import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH } from '@/constants/layout';
import { getTap, guardTap, isSecondTap } from './DoubleTapGuard';
import { toast } from './overlays';
import { getWebPressProps } from './webPressProps';

export type TouchableProps = Omit<PressableProps, 'style' | 'disabled' | 'onPress' | 'children'> & {
  ref?: Ref<View>;
  onPress?: () => unknown;
  /** Disables the control. A tap on it then shows this text in a toast. */
  disabledReason?: string | false | null;
  /** Counts every one of several quick taps. Otherwise a double tap counts once. */
  repeatable?: boolean;
  /** On the web, calls `onPress` on `touchend`, before `click`. Not for a control that can scroll. */
  pressOnTouchEnd?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control: at least `TOUCH` wide and high, and dimmed while pressed. */
export function Touchable(props: TouchableProps) {
  const {
    onPress,
    disabledReason,
    pressOnTouchEnd,
    repeatable,
    role = 'button',
    style,
    children,
    ...rest
  } = props;
  const isDisabled = !!disabledReason;

  function handlePress(event?: GestureResponderEvent) {
    const tap = getTap(event);
    if (tap && isSecondTap(tap)) return;
    if (disabledReason) return toast(disabledReason);
    if (tap && !repeatable) guardTap(tap);
    onPress?.();
  }

  const platformProps =
    Platform.OS === 'web'
      ? getWebPressProps({ role, isDisabled, pressOnTouchEnd, handlePress })
      : {
          // Android re-enables a view only for an explicit `false`.
          'aria-disabled': isDisabled,
          accessibilityHint: disabledReason || rest.accessibilityHint,
        };
  return (
    <Pressable
      {...rest}
      {...platformProps}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {children}
      {/* Android hit-tests only the children of a disabled view, so one child covers its padding. */}
      {isDisabled && Platform.OS === 'android' && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45, pointerEvents: 'auto' },
});
