import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { useIsTextEnlarged } from '@/lib/theme/fontScale';
import { usePalette } from '@/lib/theme/usePalette';
import { Icon, type IconName } from './Icon';
import { NameText } from './NameText';
import { Row } from './Row';
import { Touchable, type TouchableProps } from './Touchable';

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
  return (
    <Touchable
      {...rest}
      role={spokenRole}
      aria-checked={spokenRole === 'button' ? undefined : selected}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, { backgroundColor: ground }]}>
        {leading}
        {icon && <Icon name={icon} size={ICON_SIZE} colour={ink} />}
        <NameText
          isSentence
          width={labelWidth}
          variant="label"
          colour={ink}
          numberOfLines={wraps ? undefined : 1}
        >
          {label}
        </NameText>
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
