import { useState } from 'react';
import { Segmented, Text } from '@/components/ui';
import type { Side } from '@/core/match/sides';
import type { Action } from '@/core/schemas/action';
import { useWords } from '@/lib/i18n/useWords';
import type { Desk, EndingKind } from '../desk';
import { ChangeSheet } from './ChangeSheet';
import { TeamChoice } from './TeamChoice';

export function endingAction(kind: EndingKind, loser: Side, setOnly: boolean): Action {
  if (kind === 'time') return { type: 'setEnd', payload: { kind } };
  if (kind === 'matchTime') return { type: 'result', payload: { kind: 'time' } };
  if (kind === 'abandoned') return { type: 'result', payload: { kind } };
  if (kind === 'incomplete' && setOnly) return { type: 'setEnd', payload: { kind, loser } };
  return { type: 'result', payload: { kind, loser } };
}

/** A set or match that ends other than on points. */
export function EndingSheet({ ending, ...desk }: Desk & { ending: EndingKind }) {
  const { t } = useWords();
  const { state } = desk.match;
  const [loser, setLoser] = useState(state.left);
  const [setOnly, setSetOnly] = useState(true);
  return (
    <ChangeSheet
      desk={desk}
      title={t(`match.end.${ending}.title`)}
      confirmLabel={t(`match.end.${ending}.confirm`)}
      action={endingAction(ending, loser, setOnly)}
    >
      <Text tone="muted">{t(`match.end.${ending}.hint`)}</Text>
      {(ending === 'incomplete' || ending === 'default') && (
        <TeamChoice state={state} value={loser} onChange={setLoser} />
      )}
      {ending === 'incomplete' && (
        <Segmented
          label={t('match.end.incomplete.title')}
          value={setOnly}
          onChange={setSetOnly}
          options={[
            { value: true, label: t('match.end.forSet') },
            { value: false, label: t('match.end.forMatch') },
          ]}
        />
      )}
    </ChangeSheet>
  );
}
