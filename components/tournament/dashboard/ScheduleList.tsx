import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, Column, EmptyState, Row } from '@/components/ui';
import { MAX_WIDTH, SPACE } from '@/constants/layout';
import { filterFixtures, isSettled, selectDivision } from '@/core/tournament/view/queries';
import { getCourtLabel } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { DivisionFilter } from '../DivisionFilter';
import { FixtureList } from '../fixture/FixtureList';
import { useScope } from '../scope';
import { CourtsNow } from './CourtsNow';
import { DatePager } from './DatePager';
import { FilterChip } from './FilterChip';
import { ScheduleNotices } from './ScheduleNotices';
import { SearchChip } from './SearchChip';
import { usePlayDates } from './usePlayDates';
import { ZoneNote } from './ZoneNote';

type Filter = { teamId?: string; court?: number; toPlay?: boolean };

/** The schedule as a list. A season shows one date at a time, unless it is filtered. */
export function ScheduleList() {
  const { t } = useWords();
  const { tournament, view, divisionId, setDivisionId, showOptions } = useScope();
  const [filter, setFilter] = useState<Filter>({});
  const [selectedDate, setSelectedDate] = useState<string | null>();
  const { season, courts } = tournament;
  const isRunningDay = view.status === 'running' && !season;
  const fixtures = filterFixtures(selectDivision(view, divisionId).fixtures, filter).filter(
    (fixture) => !(isRunningDay && filter.toPlay && isSettled(fixture)),
  );
  const isPaged = season && !filter.teamId && !filter.court;
  const { groups, openingGroup, options } = usePlayDates(isPaged ? fixtures : []);
  const page = groups.find(({ date }) => date === selectedDate) ?? openingGroup;

  function clearFilters() {
    setFilter({});
    setDivisionId(null);
  }

  const header = (
    <Column gap="sm" style={styles.header}>
      <ScheduleNotices />
      {isRunningDay && <CourtsNow />}
      <Row wrap style={styles.filters}>
        <SearchChip
          teamId={filter.teamId}
          onSelectTeam={(teamId) => setFilter({ ...filter, teamId })}
          onSelectFixture={({ id }) => showOptions(id)}
        />
        <FilterChip
          label={t('preview.court')}
          options={courts.map((court) => ({ value: court.number, label: getCourtLabel(t, court) }))}
          value={filter.court}
          onChange={(court) => setFilter({ ...filter, court })}
        />
        {isRunningDay && (
          <Chip
            label={t('dashboard.toPlay')}
            selected={!!filter.toPlay}
            onPress={() => setFilter({ ...filter, toPlay: !filter.toPlay })}
          />
        )}
      </Row>
      {page && <DatePager options={options} value={page.date} onChange={setSelectedDate} />}
      <ZoneNote />
    </Column>
  );

  return (
    <View style={styles.column}>
      <DivisionFilter />
      <FixtureList
        filterKey={divisionId}
        fixtures={page?.fixtures ?? fixtures}
        header={header}
        empty={
          <EmptyState icon="funnel-outline" title={t('common.nothingFound')}>
            <Button label={t('dashboard.showAll')} onPress={clearFilters} />
          </EmptyState>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTH.screen },
  header: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  filters: { rowGap: 0 },
});
