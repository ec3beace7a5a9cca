import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { Touchable, type TouchableProps } from './Touchable';

/** What the padding and borders take of a card's width. */
export const CARD_INSET = 2 * (SPACE.lg + 1);

type Props = ViewProps & Pick<TouchableProps, 'onPress'>;

/** With `onPress` the whole card is one button, so `children` must contain no other button. */
export function Card({ style, onPress, ...rest }: Props) {
  const styles = useStyles();
  if (!onPress) return <View {...rest} style={[styles.card, style]} />;
  return <Touchable {...rest} onPress={onPress} style={[styles.card, style]} />;
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  divider: { height: 1, backgroundColor: palette.line },
}));
