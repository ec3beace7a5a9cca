import { useState } from 'react';
import { Card, Icon, Row, Text } from '@/components/ui';
import { nextDelaySanction, nextSanction } from '@/core/match/sanctions';
import type { Sanction } from '@/core/schemas/playAction';
import { namedPerson } from '@/lib/i18n/playerWords';
import { useWords } from '@/lib/i18n/useWords';
import { OffenderPicker, type Offender } from '../sheets/OffenderPicker';
import { SanctionChoice } from '../sheets/SanctionChoice';
import type { DraftFieldsProps } from './actionDraft';

/** The picker collapses once a person is chosen, which keeps the preview in view. */
export function SanctionFields({ state, draft, onChange }: DraftFieldsProps) {
  const { t } = useWords();
  const [isPicking, setPicking] = useState(false);
  const { team, sanction } = draft;
  const offender = sanction && ('person' in sanction ? sanction.person : 'delay');
  const setSanction = (next: Sanction) => onChange({ ...draft, sanction: next });

  /** A card that moves to another person keeps its kind. */
  function setOffender(person: Offender) {
    setPicking(false);
    if (person === 'delay') setSanction({ kind: nextDelaySanction(state, team) });
    else if (sanction && 'person' in sanction) setSanction({ ...sanction, person });
    else setSanction({ kind: nextSanction(state, team, person) ?? 'disqualification', person });
  }

  if (offender === undefined || isPicking)
    return (
      <OffenderPicker state={state} side={team} value={offender ?? null} onChange={setOffender} />
    );
  return (
    <>
      <Card accessibilityHint={t('match.sanction.who')} onPress={() => setPicking(true)}>
        <Row>
          <Text variant="strong" grow>
            {offender === 'delay'
              ? t('match.sanction.delay')
              : namedPerson(t, state.teams[team], offender)}
          </Text>
          <Icon name="pencil" size={16} tone="muted" />
        </Row>
      </Card>
      <SanctionChoice
        state={state}
        side={team}
        offender={offender}
        value={sanction}
        onChange={setSanction}
      />
    </>
  );
}
