import { nextDelaySanction, nextSanction } from '@/core/match/sanctions';
import type { Sanction } from '@/core/schemas/playAction';
import { OffenderPicker, type Offender } from '../sheets/OffenderPicker';
import { SanctionChoice } from '../sheets/SanctionChoice';
import type { DraftFieldsProps } from './actionDraft';

export function SanctionFields({ state, draft, onChange }: DraftFieldsProps) {
  const { team, sanction } = draft;
  const offender = sanction && ('person' in sanction ? sanction.person : 'delay');
  const setSanction = (next: Sanction) => onChange({ ...draft, sanction: next });

  /** A card that moves to another person keeps its kind. */
  function setOffender(person: Offender) {
    if (person === 'delay') setSanction({ kind: nextDelaySanction(state, team) });
    else if (sanction && 'person' in sanction) setSanction({ ...sanction, person });
    else setSanction({ kind: nextSanction(state, team, person) ?? 'disqualification', person });
  }

  return (
    <>
      <OffenderPicker state={state} side={team} value={offender ?? null} onChange={setOffender} />
      {offender !== undefined && (
        <SanctionChoice
          state={state}
          side={team}
          offender={offender}
          value={sanction}
          onChange={setSanction}
        />
      )}
    </>
  );
}
