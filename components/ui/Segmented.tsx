import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { useIsTextEnlarged } from '@/lib/theme/fontScale';
import { usePalette } from '@/lib/theme/usePalette';
import type { ChoiceProps } from './ChoiceList';
import { NameText } from './NameText';
import { Touchable } from './Touchable';

const SEGMENT_PADDING = 6;

type Props<Value> = ChoiceProps<Value> & {
  /** The segments switch between views rather than set a value. */
  tabs?: boolean;
};

export function Segmented<Value>({ label, options, value, onChange, tabs }: Props<Value>) {
  const palette = usePalette();
  // With enlarged text, a segment that does not fit moves to the next line and may fill it.
  const wraps = useIsTextEnlarged();
  const labelWidth =
    (useContentWidth() - 2 * SPACE.xs) / (wraps ? 1 : options.length) - 2 * SEGMENT_PADDING;
  // A long team name must not squeeze its neighbour into broken words.
  const floor = !wraps && options.length <= 3 && ({ minWidth: `${75 / options.length}%` } as const);
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, wraps && styles.wrapping, { backgroundColor: palette.raised }]}
    >
      {options.map((option, index) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={index}
            role={tabs ? 'tab' : 'radio'}
            {...(tabs ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            aria-label={option.short && option.label}
            disabledReason={option.disabledReason}
            onPress={() => onChange(option.value)}
            style={[styles.target, floor]}
          >
            <View style={[styles.segment, chosen && { backgroundColor: palette.accentFill }]}>
              <NameText
                isSentence
                width={labelWidth}
                variant="strong"
                colour={chosen ? palette.onAccent : palette.muted}
                centred
                numberOfLines={wraps ? undefined : 2}
                style={styles.label}
              >
                {option.short ?? option.label}
              </NameText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: SPACE.xs, borderRadius: RADIUS.control },
  wrapping: { flexWrap: 'wrap' },
  target: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SEGMENT_PADDING,
    paddingVertical: 2,
    borderRadius: RADIUS.inner,
  },
  label: { fontSize: 14 },
});
