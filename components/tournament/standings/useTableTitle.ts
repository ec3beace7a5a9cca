import type { GroupTable } from '@/core/tournament/view/types';
import { getTablePath } from '@/lib/i18n/divisionWords';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';

export const useTableTitle = (table: GroupTable) =>
  getTablePath(useWords().t, useScope().tournament.divisions, table);
