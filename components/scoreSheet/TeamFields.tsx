import { useState } from 'react';
import { TeamChoice } from '@/components/match/sheets/TeamChoice';
import { Row, SectionTitle, Text } from '@/components/ui';
import { STAFF_ROLES } from '@/core/schemas/details';
import { namedPerson } from '@/lib/i18n/playerWords';
import { useWords } from '@/lib/i18n/useWords';
import { useIsTextEnlarged } from '@/lib/theme/fontScale';
import type { DraftProps } from './detailsDraft';
import { LicenceField, PersonFields } from './PersonFields';
import type { MatchProps } from './WithMatch';

export function TeamFields({ match: { state }, draft, onChange }: MatchProps & DraftProps) {
  const { t } = useWords();
  const [side, setSide] = useState(state.left);
  const isStacked = useIsTextEnlarged();
  const team = state.teams[side];
  return (
    <>
      <TeamChoice state={state} value={side} onChange={setSide} />
      <SectionTitle title={t('details.staff')} />
      {STAFF_ROLES.map((role) => (
        <PersonFields
          key={role}
          label={t(`person.${role}`)}
          getValue={(field) => draft[`${side}.${role}.${field}`]}
          onChange={(field, value) => onChange({ [`${side}.${role}.${field}`]: value })}
        />
      ))}
      {team.players.length > 0 && <SectionTitle title={t('details.playerLicences')} />}
      {team.players.map(({ number }) => (
        <Row key={number} stacked={isStacked}>
          <Text grow={!isStacked}>{namedPerson(t, team, number)}</Text>
          <LicenceField
            person={namedPerson(t, team, number)}
            value={draft[`${side}.${number}.licence`]}
            onChange={(value) => onChange({ [`${side}.${number}.licence`]: value })}
          />
        </Row>
      ))}
    </>
  );
}
