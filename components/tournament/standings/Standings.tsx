import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EmptyState, List } from '@/components/ui';
import { MAX_WIDTH, SPACE } from '@/constants/layout';
import { getTableKey } from '@/core/tournament/sources';
import { selectDivision } from '@/core/tournament/view/queries';
import type { DivisionView, GroupTable } from '@/core/tournament/view/types';
import { useIsWide } from '@/lib/hooks/useIsWide';
import { useWords } from '@/lib/i18n/useWords';
import { useFontScale } from '@/lib/theme/fontScale';
import { DivisionFilter } from '../DivisionFilter';
import { useScope } from '../scope';
import { EntrantSheet } from '../teams/EntrantSheet';
import { CrossTableSheet } from './CrossTableSheet';
import { layoutBlocks, type BlockPart, type PartRow } from './layoutBlocks';
import { RankingPart } from './RankingPart';
import { RuleNotes } from './RuleNotes';
import { TablePart, type TableSheet } from './TablePart';
import { TieOrderSheet } from './TieOrderSheet';

const MIN_COLUMN_WIDTH = 360;

type Block = { key: string; rowCount: number } & (
  { table: GroupTable } | { division: DivisionView }
);

export function Standings() {
  const { t } = useWords();
  const { view, divisionId } = useScope();
  const { divisions, tables } = selectDivision(view, divisionId);
  const { width: windowWidth } = useWindowDimensions();
  const fontScale = useFontScale();
  const [teamId, setTeamId] = useState<string>();
  const [sheet, setSheet] = useState<{ kind: TableSheet; tableKey: string }>();
  const sheetTable = tables.find((table) => getTableKey(table) === sheet?.tableKey);
  const TableSheetComponent = sheet?.kind === 'crossTable' ? CrossTableSheet : TieOrderSheet;

  const maxColumnCount = useIsWide() ? Math.floor(windowWidth / (MIN_COLUMN_WIDTH * fontScale)) : 1;
  const rankingBlocks = divisions.flatMap((division) =>
    division.ranking ? { key: division.id, rowCount: division.ranking.length, division } : [],
  );
  const tableBlocks = tables.map((table) => ({
    key: getTableKey(table),
    rowCount: table.lines.length + table.pending.length,
    table,
  }));
  const rows = [rankingBlocks, tableBlocks].flatMap((blocks) =>
    layoutBlocks<Block>(blocks, maxColumnCount),
  );
  const isSideBySide = rows.some(({ columnCount }) => columnCount > 1);
  const listWidth =
    (isSideBySide ? windowWidth : Math.min(windowWidth, MAX_WIDTH.screen)) - 2 * SPACE.lg;

  const renderPart = ({ block, ...range }: BlockPart<Block>, width: number) =>
    'table' in block ? (
      <TablePart
        {...range}
        table={block.table}
        width={width}
        onPick={setTeamId}
        onOpenSheet={(kind) => setSheet({ kind, tableKey: block.key })}
      />
    ) : (
      <RankingPart {...range} division={block.division} />
    );

  function renderItem({ item: { parts, columnCount } }: { item: PartRow<Block> }) {
    const width = (listWidth - SPACE.lg * (columnCount - 1)) / columnCount;
    return (
      <View style={styles.row}>
        {parts.map((part, index) => (
          <View key={index} style={[styles.part, { maxWidth: width }]}>
            {renderPart(part, width)}
          </View>
        ))}
      </View>
    );
  }

  return (
    <View style={[styles.column, { maxWidth: listWidth }]}>
      <DivisionFilter />
      <List
        filterKey={divisionId}
        data={rows}
        keyExtractor={({ parts: [first] }) => `${first?.block.key} ${first?.from}`}
        renderItem={renderItem}
        ItemSeparatorComponent={null}
        ListEmptyComponent={
          <EmptyState
            icon="podium-outline"
            title={t('dashboard.noTable')}
            message={t('dashboard.noTableHint')}
          />
        }
        ListFooterComponent={<RuleNotes />}
      />
      {!!teamId && <EntrantSheet teamId={teamId} onClose={() => setTeamId(undefined)} />}
      {sheetTable && <TableSheetComponent table={sheetTable} onClose={() => setSheet(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%' },
  row: { flexDirection: 'row', gap: SPACE.lg },
  part: { flex: 1 },
});
