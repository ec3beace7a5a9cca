import { StyleSheet, View } from 'react-native';
import { Ball, Row, Text } from '@/components/ui';
import { inkOn } from '@/constants/colours';
import { RADIUS, SPACE } from '@/constants/layout';
import { usePalette } from '@/lib/theme/usePalette';
import { ONE_LINE } from './fit';

/** Who serves, on a half of this colour. */
export function ServeTag({ label, colour }: { label: string; colour: string }) {
  const backgroundColor = inkOn(colour);
  const ink = inkOn(backgroundColor);
  return (
    <Row gap="xs" style={[styles.tag, styles.serve, { backgroundColor }]}>
      <Ball size={16} colour={ink} />
      <Text variant="label" colour={ink} {...ONE_LINE} maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </Row>
  );
}

/** What is at stake, or has been won. Its outline keeps it apart from a yellow team. */
export function StakeTag({ label }: { label: string }) {
  const { accentFill, onAccent } = usePalette();
  return (
    <Row style={[styles.tag, styles.stake, { backgroundColor: accentFill, borderColor: onAccent }]}>
      <Text variant="section" colour={onAccent} {...ONE_LINE} style={styles.slanted}>
        {label}
      </Text>
    </Row>
  );
}

export function SetDots({ won, needed, colour }: { won: number; needed: number; colour: string }) {
  const ink = inkOn(colour);
  return (
    <Row gap="xs">
      {Array.from({ length: needed }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, { borderColor: ink }, index < won && { backgroundColor: ink }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 11, height: 11, borderWidth: 1.5, borderRadius: RADIUS.pill },
  tag: { maxWidth: '100%', paddingHorizontal: SPACE.sm, borderRadius: RADIUS.pill },
  serve: { height: 26 },
  stake: { height: 22, borderWidth: 1 },
  slanted: { paddingHorizontal: 2 },
});
