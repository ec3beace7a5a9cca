import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { Row } from './Row';
import { Text } from './Text';

/** Children stand at the end of the line: a count, or a quiet button. */
export function SectionTitle({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Row wrap style={styles.line}>
      <Text role="heading" aria-level={2} variant="section" tone="muted" style={styles.title}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingTop: SPACE.xs, rowGap: 0 },
  title: { flexGrow: 1 },
});
