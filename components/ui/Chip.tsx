import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { useIsTextEnlarged } from '@/lib/theme/fontScale';
import { usePalette } from '@/lib/theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { joinDistinct, useNameShortener } from './useNameShortener';

const ICON_SIZE = 16;

type Props = TouchableProps & {
  label: string;
  icon?: IconName;
  leading?: ReactNode;
  selected?: boolean;
};

/** A small button, or with `selected` a checkbox. */
export function Chip({ label, icon, leading, selected, role, ...rest }: Props) {
  const palette = usePalette();
  const ink = selected ? palette.onAccent : palette.text;
  const ground = selected ? palette.accentFill : palette.raised;
  const labelWidth = useContentWidth() - 2 * SPACE.lg - ICON_SIZE - SPACE.xs;
  const wraps = useIsTextEnlarged();
  const spokenRole = role ?? (selected === undefined ? 'button' : 'checkbox');
  const labelProps = { variant: 'label', numberOfLines: wraps ? undefined : 1 } as const;
  const shortenNames = useNameShortener({ ...labelProps, width: labelWidth, isSentence: true });
  const shownLabel = shortenNames(label);
  const spokenLabel = rest['aria-label'];
  return (
    <Touchable
      {...rest}
      aria-label={
        shownLabel === label ? spokenLabel : joinDistinct(spokenLabel ?? label, shownLabel)
      }
      role={spokenRole}
      aria-checked={spokenRole === 'button' ? undefined : selected}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, { backgroundColor: ground }]}>
        {leading}
        {icon && <Icon name={icon} size={ICON_SIZE} colour={ink} />}
        <Text {...labelProps} colour={ink}>
          {shownLabel}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', flexShrink: 1, maxWidth: '100%', paddingVertical: SPACE.xs },
  chip: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: 2,
    borderRadius: RADIUS.sheet,
  },
});
