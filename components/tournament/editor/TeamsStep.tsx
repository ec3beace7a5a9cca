import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  Divider,
  IconButton,
  List,
  Row,
  SectionTitle,
  Text,
} from '@/components/ui';
import { SPACE } from '@/constants/layout';
import type { Entrant, Tournament } from '@/core/schemas/tournament';
import { shuffleItems } from '@/core/tournament/random';
import { isInCustomFixture } from '@/core/tournament/revision';
import { useWords } from '@/lib/i18n/useWords';
import { EntrantRow } from '../teams/EntrantRow';
import { useEditorForm } from './form';
import { SeedSheet } from './SeedSheet';
import { TeamEntry } from './TeamEntry';

export function TeamsStep({ opened }: { opened: Tournament }) {
  const { t } = useWords();
  const { values, change } = useEditorForm();
  const { teams, format } = values;
  const [edited, setEdited] = useState<Entrant>();
  const without = ({ id }: Entrant) => teams.filter((other) => other.id !== id);

  function seat(team: Entrant, index: number) {
    const others = without(team);
    change({ teams: [...others.slice(0, index), team, ...others.slice(index)] });
  }

  const renderItem = ({ item, index }: { item: Entrant; index: number }) => (
    <Row style={styles.row}>
      <Column grow>
        <EntrantRow team={item} place={index + 1} trailing={null} onPress={() => setEdited(item)} />
      </Column>
      <IconButton
        icon="chevron-up"
        tone="muted"
        label={t('editor.moveUp', { name: item.name })}
        disabledReason={index === 0 && t('editor.isFirst')}
        onPress={() => seat(item, index - 1)}
      />
      <IconButton
        icon="chevron-down"
        tone="muted"
        label={t('editor.moveDown', { name: item.name })}
        disabledReason={index === teams.length - 1 && t('editor.isLast')}
        onPress={() => seat(item, index + 1)}
      />
    </Row>
  );

  const header = (
    <Column>
      <TeamEntry />
      {teams.length > 0 && (
        <SectionTitle title={t('editor.seeding')}>
          <Button
            variant="quiet"
            icon="shuffle"
            label={t('editor.shuffle')}
            onPress={() => change({ teams: shuffleItems(teams, Math.random) })}
          />
        </SectionTitle>
      )}
    </Column>
  );

  return (
    <>
      <List
        data={teams}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListFooterComponent={
          <Text variant="caption" tone="muted" style={styles.hint}>
            {t(teams.length ? 'editor.seedingHint' : 'editor.noTeams')}
          </Text>
        }
      />
      {edited && (
        <SeedSheet
          team={edited}
          teams={teams}
          isNeeded={isInCustomFixture({ ...opened, format }, edited.id)}
          onSave={seat}
          onRemove={() => change({ teams: without(edited) })}
          onClose={() => setEdited(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { gap: 0 }, hint: { paddingTop: SPACE.md } });
