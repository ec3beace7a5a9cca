import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { MAX_WIDTH, RADIUS, SPACE } from '@/constants/layout';
import { useWords } from '@/lib/i18n/useWords';
import { Button } from './Button';
import { Card } from './Card';
import { Layer, Scrim } from './Layer';
import type { Question } from './overlays';
import { Row } from './Row';
import { Text } from './Text';

type Props = Question & { answer: (confirmed: boolean) => void };

// An answer often closes the sheet below too, and iOS loses one of two modals closed together.
const inPlace = Platform.OS === 'ios';
const Frame = inPlace ? Scrim : Layer;

export function Dialog({
  title,
  message,
  details,
  confirmLabel,
  cancelLabel,
  destructive,
  answer,
}: Props) {
  const { t } = useWords();
  const centre = useRef<View>(null);

  useEffect(() => {
    if (inPlace && centre.current)
      AccessibilityInfo.sendAccessibilityEvent(centre.current, 'focus');
  }, []);

  return (
    <Frame label={title} onClose={() => answer(false)}>
      <View ref={centre} collapsable={false} style={styles.centre}>
        <Card style={styles.dialog}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.words}>
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            {!!message && <Text tone="muted">{message}</Text>}
            {details}
          </ScrollView>
          <Row wrap>
            <Button grow label={cancelLabel ?? t('common.cancel')} onPress={() => answer(false)} />
            <Button
              grow
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => answer(true)}
            />
          </Row>
        </Card>
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: MAX_WIDTH.dialog,
    maxHeight: '85%',
    gap: SPACE.xl,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.xl,
    borderRadius: RADIUS.sheet,
  },
  words: { gap: SPACE.sm },
});
