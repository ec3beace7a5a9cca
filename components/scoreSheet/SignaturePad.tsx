import { useState, type Dispatch, type SetStateAction } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Path } from 'react-native-svg';
import { IconButton, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { SIGNATURE_SIZE, type Strokes } from '@/core/schemas/scoreSheet';
import { extendStroke, startStroke, toSignaturePoint } from '@/core/scoreSheet/strokes';
import { useWords } from '@/lib/i18n/useWords';
import { getSignaturePath } from '@/lib/signaturePath';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { usePalette } from '@/lib/theme/usePalette';

const VIEW_BOX = `0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}`;

type Props = { strokes: Strokes; onChange: Dispatch<SetStateAction<Strokes>> };

export function SignaturePad({ strokes, onChange }: Props) {
  const { t } = useWords();
  const palette = usePalette();
  const styles = useStyles();
  const [width, setWidth] = useState(SIGNATURE_SIZE.width);

  const pan = Gesture.Pan()
    .withTestId('signature')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) =>
      onChange((current) => startStroke(current, toSignaturePoint(x, y, width))),
    )
    .onUpdate(({ x, y }) =>
      onChange((current) => extendStroke(current, toSignaturePoint(x, y, width))),
    );

  return (
    <View style={styles.pad} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <GestureDetector gesture={pan}>
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={t('signature.pad')}
          style={styles.surface}
        >
          <Svg width="100%" height="100%" viewBox={VIEW_BOX} pointerEvents="none">
            <Line x1="6%" x2="94%" y1="78%" y2="78%" stroke={palette.line} strokeWidth={2} />
            {strokes.length > 0 && <Path d={getSignaturePath(strokes)} fill={palette.text} />}
          </Svg>
          <Text
            variant="caption"
            tone="muted"
            centred
            maxFontSizeMultiplier={1.2}
            style={styles.hint}
          >
            {t('signature.pad')}
          </Text>
        </View>
      </GestureDetector>
      {strokes.length > 0 && (
        <IconButton
          icon="refresh"
          tone="muted"
          label={t('common.clear')}
          onPress={() => onChange([])}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  pad: {
    width: '100%',
    aspectRatio: SIGNATURE_SIZE.width / SIGNATURE_SIZE.height,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.muted,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  surface: { flex: 1 },
  hint: { position: 'absolute', left: 0, right: 0, bottom: SPACE.sm, pointerEvents: 'none' },
  clear: { position: 'absolute', top: 0, right: 0 },
}));
