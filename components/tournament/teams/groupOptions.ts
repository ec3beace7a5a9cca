import type { Option } from '@/components/ui';
import type { GroupTable } from '@/core/tournament/view/types';
import { getTableName } from '@/lib/i18n/tournamentWords';
import type { Translate } from '@/lib/i18n/translate';

export const listGroupOptions = (t: Translate, groups: GroupTable[]): Option<number>[] =>
  groups.map((table) => ({
    value: table.group,
    label: getTableName(t, table),
    hint: t('organizer.teamCount', { count: table.lines.length }),
  }));
