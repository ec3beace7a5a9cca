import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Divider, List, Screen, SectionTitle, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { getDivisionOrFirst } from '@/core/tournament/draft/editDraft';
import { includesTeam, listEntryGroups } from '@/core/tournament/view/entrants';
import { getEntrantNote } from '@/lib/i18n/editorWords';
import { getTableName } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { DivisionChips } from '../DivisionChips';
import { useScope } from '../scope';
import { EntrantRow } from './EntrantRow';
import { EntrantSheet } from './EntrantSheet';
import { LateEntrySheet } from './LateEntrySheet';

export function EntrantsScreen() {
  const { t, language } = useWords();
  const { tournament, view } = useScope();
  const [divisionId, setDivisionId] = useState<string | null>(null);
  const [teamId, setTeamId] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);
  const division = getDivisionOrFirst(tournament, divisionId);
  const groups = listEntryGroups(view, division);
  const rows = division.teams
    .map((team, index) => ({
      team,
      seed: index + 1,
      table: groups.find((table) => includesTeam(table, team.id)),
    }))
    .sort((a, b) => (a.table?.group ?? 0) - (b.table?.group ?? 0));

  function renderItem({ item, index }: { item: (typeof rows)[number]; index: number }) {
    const { team, seed, table } = item;
    const startsGroup = table && table !== rows[index - 1]?.table;
    return (
      <View>
        {startsGroup && (
          <View style={styles.groupTitle}>
            <SectionTitle title={getTableName(t, table)} />
          </View>
        )}
        {!startsGroup && index > 0 && <Divider />}
        <EntrantRow
          team={team}
          place={seed}
          note={getEntrantNote(t, language, tournament, team)}
          onPress={() => setTeamId(team.id)}
        />
      </View>
    );
  }

  return (
    <Screen
      title={t('tabs.teams')}
      subtitle={tournament.name}
      scroll={false}
      header={
        <DivisionChips
          requiresDivision
          divisions={tournament.divisions}
          value={division.id}
          onChange={setDivisionId}
        />
      }
      footer={
        <Button
          variant="primary"
          icon="add"
          label={t('entrant.lateEntry')}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <Text variant="caption" tone="muted">
        {t('entrant.hint')}
      </Text>
      <List
        filterKey={division.id}
        data={rows}
        keyExtractor={({ team }) => team.id}
        ItemSeparatorComponent={null}
        renderItem={renderItem}
      />
      {!!teamId && <EntrantSheet teamId={teamId} onClose={() => setTeamId(undefined)} />}
      {isAdding && <LateEntrySheet division={division} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ groupTitle: { paddingTop: SPACE.sm } });
