import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Divider, List, SectionTitle, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import type { Entrant } from '@/core/schemas/tournament';
import { shuffleItems } from '@/core/tournament/random';
import { getEntrantNote } from '@/lib/i18n/editorWords';
import { useWords } from '@/lib/i18n/useWords';
import { EntrantRow } from '../teams/EntrantRow';
import { DivisionRow } from './divisions/DivisionRow';
import { moveItem } from './listEdits';
import { ReorderRow } from './ReorderRow';
import { SeedSheet } from './SeedSheet';
import { TeamEntry } from './TeamEntry';
import { useDraft } from './useDraft';

export function TeamsStep() {
  const { t, language } = useWords();
  const { draft, division, applyEdits } = useDraft();
  const { teams } = division;
  const [editedId, setEditedId] = useState<string>();
  const editedTeam = teams.find(({ id }) => id === editedId);

  const setSeeding = (seededTeams: Entrant[]) =>
    applyEdits({
      type: 'setSeeding',
      divisionId: division.id,
      teamIds: seededTeams.map(({ id }) => id),
    });

  const renderItem = ({ item, index }: { item: Entrant; index: number }) => (
    <ReorderRow
      name={item.name}
      index={index}
      itemCount={teams.length}
      onMove={(toIndex) => setSeeding(moveItem(teams, index, toIndex))}
    >
      <EntrantRow
        team={item}
        place={index + 1}
        note={getEntrantNote(t, language, draft, item)}
        trailing={null}
        onPress={() => setEditedId(item.id)}
      />
    </ReorderRow>
  );

  const header = (
    <Column gap="sm">
      {draft.divisions.length > 1 && <DivisionRow />}
      <TeamEntry />
      {teams.length > 0 && (
        <SectionTitle title={t('editor.seeding')}>
          <Button
            variant="quiet"
            icon="shuffle"
            label={t('editor.shuffle')}
            onPress={() => setSeeding(shuffleItems(teams, Math.random))}
          />
        </SectionTitle>
      )}
    </Column>
  );

  return (
    <>
      <List
        filterKey={division.id}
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
      {editedTeam && <SeedSheet team={editedTeam} onClose={() => setEditedId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ hint: { paddingTop: SPACE.md } });
