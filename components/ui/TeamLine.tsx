import { getContrast } from 'color2k';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/lib/theme/usePalette';
import { Row } from './Row';
import { Text } from './Text';

/** Grey for a team not yet known; outlined where its colour would vanish into the card. */
export function TeamMark({ colour }: { colour?: string }) {
  const palette = usePalette();
  const faint = !!colour && getContrast(colour, palette.card) < 1.35;
  return (
    <View
      style={[
        styles.mark,
        { backgroundColor: colour ?? palette.line },
        faint && { borderWidth: 1, borderColor: palette.muted },
      ]}
    />
  );
}

type Props = {
  name: string;
  colour?: string;
  muted?: boolean;
  grow?: boolean;
  /** Shown at the end of the line, such as a score. */
  children?: ReactNode;
};

export function TeamLine({ name, colour, muted, grow, children }: Props) {
  return (
    <Row grow={grow}>
      <TeamMark colour={colour} />
      <Text variant="strong" tone={muted ? 'muted' : 'text'} grow numberOfLines={2}>
        {name}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ mark: { width: 5, height: 20, borderRadius: 3 } });
