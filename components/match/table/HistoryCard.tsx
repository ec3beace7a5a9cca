import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CARD_INSET } from '@/components/ui';
import { SPACE, TOUCH } from '@/constants/layout';
import { ContentWidthContext, useContentWidth } from '@/lib/hooks/useContentWidth';
import { useWords } from '@/lib/i18n/useWords';
import { StatusRow } from '../board/StatusRow';
import { EntryLine } from '../history/HistoryLine';
import { useMatchSelector, useScoreboard } from '../ScoreboardContext';

/** Replay keeps the entries of a history, so a point renders only its own line. */
const MemoizedEntryLine = memo(EntryLine);

/** The newest entries, as many as fit. The status line above them opens the whole history. */
export function HistoryCard() {
  const { t } = useWords();
  const [rowCount, setRowCount] = useState(0);
  const rowWidth = useContentWidth() - CARD_INSET;
  return (
    <Card role="region" aria-label={t('match.history.title')} style={styles.card}>
      <StatusRow isHistoryHeading />
      <View
        style={styles.space}
        onLayout={({ nativeEvent }) => setRowCount(Math.floor(nativeEvent.layout.height / TOUCH))}
      >
        <ContentWidthContext value={rowWidth}>
          <View style={styles.rows}>{rowCount > 0 && <NewestEntries count={rowCount} />}</View>
        </ContentWidthContext>
      </View>
    </Card>
  );
}

function NewestEntries({ count }: { count: number }) {
  const { open } = useScoreboard();
  const entries = useMatchSelector(({ history }) => history.slice(-count).reverse());
  const sides = useMatchSelector(({ state: { teams, left } }) => ({ teams, left }));
  return entries.map((entry) => (
    <MemoizedEntryLine key={entry.event.id} {...sides} entry={entry} open={open} isCompact />
  ));
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, paddingHorizontal: SPACE.xs, paddingVertical: SPACE.xs },
  space: { flex: 1, overflow: 'hidden' },
  // Out of the flow, so that the rows do not affect the height from which their count follows.
  rows: { position: 'absolute', left: SPACE.md, right: SPACE.md },
});
