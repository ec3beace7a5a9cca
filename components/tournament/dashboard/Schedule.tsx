import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Chip, Column, EmptyState, Row, TeamMark } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { listTeams } from '@/core/tournament/record';
import { isSettled, filterFixtures } from '@/core/tournament/view/queries';
import { sortByName } from '@/lib/i18n/text';
import { getCourtLabel } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { FixtureList } from '../fixture/FixtureList';
import { useScope } from '../scope';
import { CourtsNow } from './CourtsNow';
import { Disputes } from './Disputes';
import { FilterChip } from './FilterChip';
import { WinnerCard } from './WinnerCard';
import { ZoneNote } from './ZoneNote';

type Filter = { teamId?: string; court?: number; toPlay?: boolean };

export function Schedule() {
  const { t, language } = useWords();
  const { tournament, view } = useScope();
  const [filter, setFilter] = useState<Filter>({});
  const running = view.status === 'running';
  const listed = filterFixtures(view.fixtures, filter);

  if (view.fixtures.length === 0) {
    return (
      <EmptyState icon="construct-outline" title={t('home.empty')}>
        <Button
          variant="primary"
          label={t('dashboard.editMatches')}
          onPress={() => router.navigate(`/tournament/${tournament.id}/preview`)}
        />
      </EmptyState>
    );
  }

  const header = (
    <Column gap="sm" style={styles.header}>
      <WinnerCard />
      <Disputes />
      {running && <CourtsNow />}
      <Row wrap style={styles.filters}>
        <FilterChip
          label={t('tournament.column.team')}
          options={sortByName(language, listTeams(tournament)).map(({ id, name, colour }) => ({
            value: id,
            label: name,
            leading: <TeamMark colour={colour} />,
          }))}
          value={filter.teamId}
          onChange={(teamId) => setFilter({ ...filter, teamId })}
        />
        <FilterChip
          label={t('preview.court')}
          options={tournament.courts.map((court) => ({
            value: court.number,
            label: getCourtLabel(t, court),
          }))}
          value={filter.court}
          onChange={(court) => setFilter({ ...filter, court })}
        />
        {running && (
          <Chip
            label={t('dashboard.toPlay')}
            selected={!!filter.toPlay}
            onPress={() => setFilter({ ...filter, toPlay: !filter.toPlay })}
          />
        )}
      </Row>
      <ZoneNote />
    </Column>
  );

  return (
    <FixtureList
      fixtures={running && filter.toPlay ? listed.filter((fixture) => !isSettled(fixture)) : listed}
      header={header}
      empty={
        <EmptyState icon="funnel-outline" title={t('common.nothingFound')}>
          <Button label={t('dashboard.showAll')} onPress={() => setFilter({})} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.sm }, filters: { rowGap: 0 } });
