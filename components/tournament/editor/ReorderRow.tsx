import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Row } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import { useIsTextVeryLarge } from '@/lib/theme/fontScale';

type Props = {
  name: string;
  index: number;
  itemCount: number;
  onMove: (toIndex: number) => void;
  children: ReactNode;
};

/** An item of an ordered list, with buttons that move it up and down. */
export function ReorderRow({ name, index, itemCount, onMove, children }: Props) {
  const { t } = useWords();
  const isTextVeryLarge = useIsTextVeryLarge();
  return (
    <Row wrap={isTextVeryLarge} style={styles.row}>
      <Column grow style={isTextVeryLarge && styles.fullWidth}>
        {children}
      </Column>
      <IconButton
        icon="chevron-up"
        tone="muted"
        label={t('editor.moveUp', { name })}
        disabledReason={index === 0 && t('editor.isFirst')}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="chevron-down"
        tone="muted"
        label={t('editor.moveDown', { name })}
        disabledReason={index === itemCount - 1 && t('editor.isLast')}
        onPress={() => onMove(index + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', gap: 0 },
  fullWidth: { minWidth: '100%' },
});
