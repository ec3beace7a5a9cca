import { StyleSheet } from 'react-native';
import { FilterChip } from '@/components/tournament/dashboard/FilterChip';
import { SearchChip } from '@/components/tournament/dashboard/SearchChip';
import { DivisionFilter } from '@/components/tournament/DivisionFilter';
import { MatterChips } from '@/components/tournament/matters/MatterChips';
import { useMatters } from '@/components/tournament/matters/useMatters';
import { useScope } from '@/components/tournament/scope';
import { Row } from '@/components/ui';
import { getCourtLabel } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';

export type DeskFilter = { teamId?: string; court?: number };

type Props = { filter: DeskFilter; onChange: (filter: DeskFilter) => void };

/** The filters of the results desk, and the results that it has to look at. */
export function DeskTools({ filter, onChange }: Props) {
  const { t } = useWords();
  const { tournament, showOptions } = useScope();
  const disputes = useMatters().filter(
    ({ kind }) => kind === 'disputed' || kind === 'disputedByTeam',
  );
  return (
    <>
      <DivisionFilter />
      <Row wrap style={styles.chips}>
        <SearchChip
          teamId={filter.teamId}
          onSelectTeam={(teamId) => onChange({ ...filter, teamId })}
          onSelectFixture={({ id }) => showOptions(id)}
        />
        <FilterChip
          label={t('preview.court')}
          options={tournament.courts.map((court) => ({
            value: court.number,
            label: getCourtLabel(t, court),
          }))}
          value={filter.court}
          onChange={(court) => onChange({ ...filter, court })}
        />
        <MatterChips matters={disputes} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
