import { useState } from 'react';
import { Chip, Row } from '@/components/ui';
import { createInsertion, getStatesAround } from '@/core/match/corrections/edits';
import { entryText } from '@/lib/i18n/matchWords';
import { useWords } from '@/lib/i18n/useWords';
import { ChangeSheet } from '../sheets/ChangeSheet';
import { buildAction, listInsertableTypes, type ActionDraft } from './actionDraft';
import { ActionFields } from './ActionFields';
import { getMomentText, type EntryEditProps } from './entryEdit';

/** Inserts a missed action after `entry`. */
export function InsertEntrySheet({ desk, entry, onBack }: EntryEditProps) {
  const { t } = useWords();
  const { match } = desk;
  const { teams, left } = match.state;
  const state = getStatesAround(match, entry).after;
  const types = listInsertableTypes(state);
  const [draft, setDraft] = useState<ActionDraft>({ type: types[0] ?? 'point', team: left });
  const action = buildAction(draft);
  const moment = getMomentText(t, match.state, entry);

  return (
    <ChangeSheet
      desk={desk}
      tall
      title={t('match.entry.missed')}
      subtitle={moment}
      action={action && { type: 'correction', payload: createInsertion(match, entry, action) }}
      incompleteReason={t(
        draft.type === 'sanction' ? 'match.entry.chooseSanction' : 'match.sub.pickBoth',
      )}
      entryChange={
        action && {
          label: moment,
          before: undefined,
          after: entryText(t, teams, { action, event: state }),
        }
      }
      onBack={onBack}
    >
      <Row wrap role="radiogroup" aria-label={t('match.entry.missed')} style={{ rowGap: 0 }}>
        {types.map((type) => (
          <Chip
            key={type}
            role="radio"
            label={t(`eventType.${type}`)}
            selected={type === draft.type}
            onPress={() => setDraft({ type, team: draft.team })}
          />
        ))}
      </Row>
      <ActionFields state={state} draft={draft} onChange={setDraft} />
    </ChangeSheet>
  );
}
