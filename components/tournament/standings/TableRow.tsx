import { StyleSheet } from 'react-native';
import { MARK_INSET, NameText, Row, TeamMark, Text, Touchable } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { getDestination, goesThrough } from '@/core/tournament/view/queries';
import type { GroupTable, MatchVerdict, SideView, TableLine } from '@/core/tournament/view/types';
import { dotted } from '@/lib/i18n/text';
import { getLineNote, getSideName, getStageName } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useFontScale, useIsTextVeryLarge } from '@/lib/theme/fontScale';
import { CardSlice } from './CardSlice';
import { ColumnHeadings, LineFigures } from './Figures';
import { RecentForm } from './RecentForm';
import { getColumnsWidth, type Columns } from './useColumns';

const PLACE_WIDTH = 20;
/** A row's padding and borders, and the gap after the place. */
const ROW_INSET = SPACE.sm + SPACE.md + 2 + SPACE.sm;
/** With less room beside the figures, the name takes a line of its own. */
const MIN_NAME_WIDTH = 80;

/** Not spoken, since each row names its own figures. */
export function TableHead({ columns }: { columns: Columns }) {
  const { t } = useWords();
  const isTextVeryLarge = useIsTextVeryLarge();
  return (
    <CardSlice first aria-hidden style={styles.line}>
      <Text
        variant="label"
        tone="muted"
        grow
        style={[!isTextVeryLarge && styles.indented, styles.heading]}
      >
        {t('tournament.columnShort.team')}
      </Text>
      <ColumnHeadings columns={columns} />
    </CardSlice>
  );
}

/** An entry whose team is not known yet. */
export function PendingRow({ side, isLast }: { side: SideView; isLast: boolean }) {
  const { t } = useWords();
  return (
    <CardSlice last={isLast} style={styles.line}>
      <Text variant="caption" tone="muted" grow style={styles.indented}>
        {getSideName(t, side)}
      </Text>
    </CardSlice>
  );
}

type Props = {
  table: GroupTable;
  columns: Columns;
  width: number;
  line: TableLine;
  form: MatchVerdict[] | undefined;
  isLast: boolean;
  onPick: (id: string) => void;
};

export function TableRow({ table, columns, width, line, form, isLast, onPick }: Props) {
  const { t } = useWords();
  const { team, place } = line;
  const deductions = table.deductions.filter(({ teamId }) => teamId === team.id);
  const note = dotted(
    getStageName(t, getDestination(table, line)),
    getLineNote(t, line),
    ...deductions.map(({ points, reason }) => `−${points}: ${reason}`),
  );
  const fontScale = useFontScale();
  const lineWidth = width - ROW_INSET - PLACE_WIDTH * fontScale - MARK_INSET;
  const widthBesideFigures = lineWidth - getColumnsWidth(columns);
  const hasOwnLine = widthBesideFigures < MIN_NAME_WIDTH * fontScale;

  return (
    <CardSlice last={isLast} style={styles.line}>
      <Touchable
        onPress={() => onPick(team.id)}
        style={[styles.team, hasOwnLine ? styles.ownLine : styles.beside]}
      >
        <Text
          variant="score"
          tone={goesThrough(table, line) ? 'fine' : 'muted'}
          centred
          style={styles.place}
        >
          {place}
        </Text>
        <TeamMark colour={team.colour} />
        <NameText
          variant="strong"
          grow
          width={hasOwnLine ? lineWidth : widthBesideFigures}
          numberOfLines={2}
          style={styles.name}
        >
          {team.name}
        </NameText>
      </Touchable>
      <LineFigures table={table} line={line} columns={columns} />
      {(!!note || form) && (
        <Row style={[styles.indented, styles.note, !hasOwnLine && styles.raised]}>
          {form && <RecentForm verdicts={form} />}
          <Text variant="caption" tone="muted" grow>
            {note}
          </Text>
        </Row>
      )}
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    minHeight: 40,
  },
  team: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  beside: { flex: 1 },
  ownLine: { width: '100%' },
  place: { minWidth: PLACE_WIDTH, fontSize: 18 },
  heading: { fontSize: 12 },
  name: { fontSize: 14 },
  indented: { paddingLeft: 41 },
  note: { width: '100%', paddingBottom: SPACE.sm },
  raised: { marginTop: -SPACE.sm },
});
