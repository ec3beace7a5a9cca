import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui';
import { SPACE } from '@/constants/layout';

type Props = ComponentProps<typeof Card> & { first?: boolean; last?: boolean };

/** One row of a card that a list draws row by row. */
export function CardSlice({ first, last, style, ...card }: Props) {
  return (
    <Card
      {...card}
      style={[
        styles.row,
        first ? styles.first : styles.openTop,
        last ? styles.last : styles.openBottom,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 0,
    justifyContent: 'center',
    paddingVertical: 0,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.md,
  },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  first: { marginTop: SPACE.md },
  last: { marginBottom: SPACE.md },
});
