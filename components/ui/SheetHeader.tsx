import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TOUCH } from '@/constants/layout';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import { Titles } from './Header';
import { IconButton } from './IconButton';
import { Row } from './Row';

export type Heading = {
  title: string;
  subtitle?: string;
  /** Resolves to whether the sheet was closed: the user may cancel. */
  onClose?: () => Promise<boolean>;
  onHeight?: (height: number) => void;
};

/** The close button plus padding. `Sheet` renders again if the measured height differs. */
export const MIN_HEADER_HEIGHT = SPACE.lg + TOUCH + SPACE.sm;

/** The sheet library takes its handle as a component, and passes it no props of ours. */
export const SheetHeading = createContext<Heading>({ title: '' });

export function SheetHeader() {
  const { t } = useWords();
  const palette = usePalette();
  const { title, subtitle, onClose, onHeight } = use(SheetHeading);
  return (
    <Row style={styles.header} onLayout={(event) => onHeight?.(event.nativeEvent.layout.height)}>
      {onClose && <View style={[styles.grip, { backgroundColor: palette.line }]} />}
      <Titles title={title} subtitle={subtitle} lines={2} />
      {onClose && (
        <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_HEADER_HEIGHT,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
  },
  grip: {
    position: 'absolute',
    top: SPACE.sm,
    left: '50%',
    width: 40,
    height: 4,
    marginLeft: -20,
    borderRadius: RADIUS.pill,
  },
});
