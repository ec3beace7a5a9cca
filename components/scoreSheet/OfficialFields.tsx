import { useState } from 'react';
import { Card, ListRow } from '@/components/ui';
import { OFFICIAL_ROLES } from '@/core/schemas/details';
import {
  findLastOfficials,
  getOfficialsForEmptyRoles,
  listOfficialNames,
} from '@/core/scoreSheet/officials';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import type { DraftProps } from './detailsDraft';
import { PersonFields } from './PersonFields';

/** `record` is the match that is being edited, if it is stored. */
export function OfficialFields({
  record,
  draft,
  onChange,
}: DraftProps & { record?: { id: string } }) {
  const { t } = useWords();
  const { matches } = useStores();
  const [lastOfficials] = useState(() => {
    const records = Array.from(matches.state.getState().all.values(), (entry) => entry.record);
    return findLastOfficials(records.filter(({ id }) => id !== record?.id));
  });
  const offered = getOfficialsForEmptyRoles(lastOfficials, draft);
  const offeredNames = listOfficialNames(offered);
  return (
    <>
      {offeredNames.length > 0 && (
        <Card>
          <ListRow
            icon="repeat"
            title={t('details.lastOfficials')}
            subtitle={offeredNames.join(', ')}
            trailing={null}
            onPress={() => onChange(offered)}
          />
        </Card>
      )}
      {OFFICIAL_ROLES.map((role) => (
        <PersonFields
          key={role}
          label={t(`official.${role}`)}
          getValue={(field) => draft[`${role}.${field}`]}
          onChange={(field, value) => onChange({ [`${role}.${field}`]: value })}
        />
      ))}
    </>
  );
}
