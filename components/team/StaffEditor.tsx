import { useState } from 'react';
import { useController } from 'react-hook-form';
import { PersonFields } from '@/components/scoreSheet/PersonFields';
import { Button, SectionTitle } from '@/components/ui';
import { STAFF_ROLES } from '@/core/schemas/details';
import type { EditedTeam } from '@/core/team/editedTeam';
import { useWords } from '@/lib/i18n/useWords';

/** The team's staff, for score sheets. It is one button until the team has any. */
export function StaffEditor() {
  const { t } = useWords();
  const { value: staff = {}, onChange } = useController<EditedTeam, 'staff'>({
    name: 'staff',
  }).field;
  const [isExpanded, setIsExpanded] = useState(Object.values(staff).some(Boolean));
  if (!isExpanded) {
    return (
      <Button variant="quiet" label={t('details.addStaff')} onPress={() => setIsExpanded(true)} />
    );
  }
  return (
    <>
      <SectionTitle title={t('details.staff')} />
      {STAFF_ROLES.map((role) => (
        <PersonFields
          key={role}
          label={t(`person.${role}`)}
          getValue={(field) => staff[`${role}.${field}`]}
          onChange={(field, value) => onChange({ ...staff, [`${role}.${field}`]: value })}
        />
      ))}
    </>
  );
}
