import { StyleSheet } from 'react-native';
import { ListRow, Row, TeamMark, Text } from '@/components/ui';
import type { ListRowProps } from '@/components/ui/ListRow';
import type { TeamView } from '@/core/tournament/view/types';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';

type Props = Pick<ListRowProps, 'onPress' | 'trailing'> & {
  team: TeamView;
  place: number;
  note?: string;
};

/** A team after its seed or its final place. */
export function EntrantRow({ team, place, note, ...row }: Props) {
  const { t } = useWords();
  return (
    <ListRow
      {...row}
      title={team.name}
      subtitle={dotted(team.withdrawnAt && t('entrant.withdrawn'), note)}
      leading={
        <Row>
          <Text variant="score" tone="muted" centred style={styles.place}>
            {place}
          </Text>
          <TeamMark colour={team.colour} />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ place: { minWidth: 30, fontSize: 18 } });
