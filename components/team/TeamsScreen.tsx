import { router } from 'expo-router';
import { useState } from 'react';
import { DroppedTeamCommands } from '@/components/account/DroppedTeamCommands';
import { Button, EmptyState, List, Screen, SearchField } from '@/components/ui';
import { matchesSearch, sortByName } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { useSavedTeams } from '@/store/teamHooks';
import { TeamCard } from './TeamCard';

const SEARCH_FROM = 8;

export function TeamsScreen() {
  const { t, language } = useWords();
  const [query, setQuery] = useState('');
  const teams = sortByName(language, useSavedTeams());
  const create = (
    <Button
      variant="primary"
      icon="add"
      label={t('team.new')}
      onPress={() => router.navigate('/team/new')}
    />
  );

  if (teams.length === 0) {
    return (
      <Screen tab title={t('tabs.teams')}>
        <EmptyState icon="people-outline" title={t('team.empty')} message={t('team.emptyHint')}>
          {create}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen tab title={t('tabs.teams')} scroll={false} footer={create}>
      {(teams.length >= SEARCH_FROM || !!query) && (
        <SearchField label={t('home.searchByTeam')} value={query} onChange={setQuery} />
      )}
      <List
        filterKey={query}
        data={teams.filter(({ name, code }) => matchesSearch(query, name, code))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TeamCard team={item} />}
        ListHeaderComponent={<DroppedTeamCommands />}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('common.nothingFound')}
            message={t('common.searchHint')}
          />
        }
      />
    </Screen>
  );
}
