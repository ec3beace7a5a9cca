import { StyleSheet, View } from 'react-native';
import { TeamMark, Text, Touchable } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { goesThrough } from '@/core/tournament/view/queries';
import { getLineFigures } from '@/core/tournament/standings/tableFigures';
import type { GroupTable, TableLine } from '@/core/tournament/view/types';
import { dotted } from '@/lib/i18n/text';
import { getLineNote } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { CardSlice } from './CardSlice';
import type { Columns } from './useColumns';

/** Not spoken, since each row names its own figures. */
export function TableHead({ columns }: { columns: Columns }) {
  const { t } = useWords();
  return (
    <CardSlice first aria-hidden style={styles.line}>
      <Text variant="label" tone="muted" grow style={[styles.indented, styles.heading]}>
        {t('tournament.columnShort.team')}
      </Text>
      {columns.map(({ name, width }) => (
        <Text
          key={name}
          variant="label"
          tone="muted"
          style={[styles.figure, styles.heading, { width }]}
        >
          {t(`tournament.columnShort.${name}`)}
        </Text>
      ))}
    </CardSlice>
  );
}

type Props = { table: GroupTable; columns: Columns; line: TableLine; onPick: (id: string) => void };

export function TableRow({ table, columns, line, onPick }: Props) {
  const { t } = useWords();
  const { team, place } = line;
  const figures = getLineFigures(table, line);
  const spoken = dotted(...columns.map(({ name, label }) => `${label} ${figures[name]}`));
  const note = getLineNote(t, line);

  return (
    <CardSlice last={line === table.lines.at(-1)} style={styles.line}>
      <Touchable onPress={() => onPick(team.id)} style={styles.team}>
        <Text
          variant="score"
          tone={goesThrough(table, line) ? 'fine' : 'muted'}
          centred
          style={styles.place}
        >
          {place}
        </Text>
        <TeamMark colour={team.colour} />
        <Text variant="strong" grow numberOfLines={2} style={styles.name}>
          {team.name}
        </Text>
      </Touchable>
      <View accessible role="group" aria-label={spoken} style={styles.line}>
        {columns.map(({ name, width }) => (
          <Text
            key={name}
            variant={name === 'wins' ? 'label' : 'caption'}
            tabular
            style={[styles.figure, { width }]}
          >
            {figures[name]}
          </Text>
        ))}
      </View>
      {!!note && (
        <Text variant="caption" tone="muted" style={[styles.indented, styles.note]}>
          {note}
        </Text>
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
    minHeight: 40,
  },
  team: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  place: { minWidth: 20, fontSize: 18 },
  heading: { fontSize: 12 },
  name: { fontSize: 14 },
  figure: { flexShrink: 0, textAlign: 'right' },
  indented: { paddingLeft: 41 },
  note: { width: '100%', marginTop: -SPACE.sm, paddingBottom: SPACE.sm },
});
