import { TeamChoice } from '../sheets/TeamChoice';
import type { DraftFieldsProps } from './actionDraft';
import { ExchangeFields } from './ExchangeFields';
import { SanctionFields } from './SanctionFields';

export function ActionFields(props: DraftFieldsProps) {
  const { state, draft, onChange } = props;
  const { type } = draft;
  if (type === 'sideSwitch') return null;
  return (
    <>
      <TeamChoice
        state={state}
        value={draft.team}
        onChange={(team) => team !== draft.team && onChange({ type, team })}
      />
      {(type === 'substitution' || type === 'libero') && <ExchangeFields {...props} />}
      {type === 'sanction' && <SanctionFields {...props} />}
    </>
  );
}
