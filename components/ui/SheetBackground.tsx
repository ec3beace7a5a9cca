import { View, type ViewProps } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

export function SheetBackground({ style }: Pick<ViewProps, 'style'>) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const useStyles = createThemedStyles((palette) => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.background,
  },
}));
