import { StyleSheet } from 'react-native';
import { ListRow, Row, TeamMark, Text } from '@/components/ui';
import type { ListRowProps } from '@/components/ui/ListRow';
import type { Entrant } from '@/core/schemas/tournament';
import { useWords } from '@/lib/i18n/useWords';

type Props = Pick<ListRowProps, 'onPress' | 'trailing'> & { team: Entrant; place: number };

/** A team after its seed or its final place. */
export function EntrantRow({ team, place, ...row }: Props) {
  const { t } = useWords();
  return (
    <ListRow
      {...row}
      title={team.name}
      subtitle={team.withdrawnAt ? t('entrant.withdrawn') : undefined}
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
