import { ScrollView, StyleSheet, View } from 'react-native';
import { NameText, Row, Sheet, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { buildCrossTable, type CrossTableEntry } from '@/core/tournament/view/tableResults';
import type { GroupTable } from '@/core/tournament/view/types';
import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { pairingText } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import { TILE_TEXT } from '../fixture/DutyLine';
import { useScope } from '../scope';
import { VERDICT_LOOKS } from './RecentForm';
import { useTableTitle } from './useTableTitle';

const LINE_HEIGHT = 21;
const NUMBER_WIDTH = 18;
/** The share of the width that the column of names takes. */
const NAMES_SHARE = 0.38;

const getScoreText = ({ score }: CrossTableEntry) => score?.join('–') ?? '·';

/** Every result of `table`, from the side of the row's team. The columns are numbered like the rows. */
export function CrossTableSheet({ table, onClose }: { table: GroupTable; onClose: () => void }) {
  const { t } = useWords();
  const palette = usePalette();
  const rows = buildCrossTable(table, useScope().view.fixtures);
  const legCount = Math.max(...rows.flatMap(({ cells }) => cells.map((entries) => entries.length)));
  const namesWidth = useContentWidth() * NAMES_SHARE;
  const rowStyle = [
    styles.row,
    { height: Math.max(2, legCount) * LINE_HEIGHT + SPACE.xs, borderColor: palette.line },
  ];

  return (
    <Sheet open onClose={onClose} title={t('dashboard.crossTable')} subtitle={useTableTitle(table)}>
      <View style={styles.table}>
        <View style={[styles.names, { width: namesWidth }]}>
          {rows.map(({ team }, index) => (
            <Row key={team.id} style={rowStyle}>
              <Text variant="label" tone="muted" tabular style={styles.number} {...TILE_TEXT}>
                {index + 1}
              </Text>
              <NameText
                variant="label"
                grow
                width={namesWidth - NUMBER_WIDTH - SPACE.sm}
                {...TILE_TEXT}
                numberOfLines={2}
              >
                {team.name}
              </NameText>
            </Row>
          ))}
        </View>
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.results}>
          <View aria-hidden style={styles.header}>
            {rows.map(({ team }, index) => (
              <View key={team.id} style={styles.cell}>
                <Text variant="label" tone="muted" {...TILE_TEXT}>
                  {index + 1}
                </Text>
              </View>
            ))}
          </View>
          {rows.map(({ team, cells }) => (
            <View key={team.id} style={rowStyle}>
              {rows.map(({ team: opponent }, index) => {
                const entries = cells[index] ?? [];
                const isPlayed = entries.some(({ score }) => score);
                const label = `${pairingText([team, opponent])}: ${entries.map(getScoreText).join(', ')}`;
                return (
                  <View
                    key={opponent.id}
                    {...(isPlayed
                      ? { accessible: true, role: 'group', 'aria-label': label }
                      : { 'aria-hidden': true })}
                    style={[styles.cell, opponent === team && { backgroundColor: palette.raised }]}
                  >
                    {entries.map((entry) => (
                      <Text
                        key={entry.fixture.id}
                        variant="caption"
                        tabular
                        tone={VERDICT_LOOKS[entry.verdict ?? 'draw'].tone}
                        {...TILE_TEXT}
                      >
                        {getScoreText(entry)}
                      </Text>
                    ))}
                  </View>
                );
              })}
            </View>
          ))}
        </ScrollView>
      </View>
    </Sheet>
  );
}

const HEADER_HEIGHT = 28;

const styles = StyleSheet.create({
  table: { flexDirection: 'row' },
  names: { paddingTop: HEADER_HEIGHT },
  number: { minWidth: NUMBER_WIDTH },
  results: { flexGrow: 1, flexDirection: 'column' },
  header: { flexDirection: 'row', height: HEADER_HEIGHT },
  row: { flexDirection: 'row', borderTopWidth: 1 },
  cell: { flexGrow: 1, width: 48, alignItems: 'center', justifyContent: 'center' },
});
