import { useState } from 'react';
import { Column, EmptyState, List, Row, Screen, SearchField } from '@/components/ui';
import { matchesSearch } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { useMatchList } from '@/store/matchHooks';
import { DeleteMatchButton } from './DeleteMatchButton';
import { MatchCard } from './MatchCard';

export function AllMatchesScreen() {
  const { t } = useWords();
  const [query, setQuery] = useState('');
  const matches = useMatchList();
  const found = matches.filter(({ summary }) =>
    matchesSearch(query, ...summary.teams.map(({ name }) => name)),
  );

  return (
    <Screen title={t('home.allMatches')} scroll={false}>
      <SearchField label={t('home.searchByTeam')} value={query} onChange={setQuery} />
      <List
        filterKey={query}
        data={found}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item }) => (
          <Row gap="xs">
            <Column grow>
              <MatchCard match={item} />
            </Column>
            <DeleteMatchButton id={item.record.id} />
          </Row>
        )}
        ListEmptyComponent={
          matches.length ? (
            <EmptyState
              icon="search"
              title={t('common.nothingFound')}
              message={t('common.searchHint')}
            />
          ) : (
            <EmptyState title={t('home.empty')} />
          )
        }
      />
    </Screen>
  );
}
