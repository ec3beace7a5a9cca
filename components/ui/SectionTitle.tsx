import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { NameText } from './NameText';
import { Row } from './Row';

/** Children stand at the end of the line: a count, or a quiet button. */
export function SectionTitle({ title, children }: { title: string; children?: ReactNode }) {
  const width = useContentWidth();
  return (
    <Row wrap style={styles.line}>
      <NameText
        isSentence
        width={width}
        role="heading"
        aria-level={2}
        variant="section"
        tone="muted"
        style={styles.title}
      >
        {title}
      </NameText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingTop: SPACE.xs, rowGap: 0 },
  title: { flexGrow: 1 },
});
