import type { GroupTable } from '@/core/tournament/view/types';
import { dotted } from '@/lib/i18n/text';
import { getStageName, getTableName } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useFixtureWords } from '../fixture/useFixtureWords';

/** Women · Second phase · Group E */
export function useTableTitle(table: GroupTable) {
  const { t } = useWords();
  const { getDivisionName } = useFixtureWords();
  return dotted(
    getDivisionName(table.divisionId),
    getStageName(t, table.stageLabel),
    getTableName(t, table),
  );
}
