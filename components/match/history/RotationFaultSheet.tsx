import { useState } from 'react';
import { NumberField, SwitchRow, Text } from '@/components/ui';
import { listCancellableRallies } from '@/core/match/corrections/rotationFault';
import { getLastStartedSet } from '@/core/match/state';
import { useWords } from '@/lib/i18n/useWords';
import type { Desk } from '../desk';
import { ChangeSheet } from '../sheets/ChangeSheet';
import { TeamChoice } from '../sheets/TeamChoice';

export function RotationFaultSheet(desk: Desk) {
  const { t } = useWords();
  const { state } = desk.match;
  const set = getLastStartedSet(state);
  const [team, setTeam] = useState(state.serving);
  const [count, setCount] = useState<number | null>(() =>
    Math.min(1, listCancellableRallies(desk.match, team).length),
  );
  const [pointToOpponent, setPointToOpponent] = useState(true);
  const payload = count !== null && {
    kind: 'rotationFault' as const,
    set,
    team,
    count,
    pointToOpponent,
  };
  return (
    <ChangeSheet
      desk={desk}
      title={t('match.fault.title')}
      subtitle={t('stats.set', { set })}
      tall
      action={payload ? { type: 'correction', payload } : null}
    >
      <Text tone="muted">{t('match.fault.team')}</Text>
      <TeamChoice state={state} value={team} onChange={setTeam} />
      <NumberField
        label={t('match.fault.count')}
        value={count}
        onChange={setCount}
        error={payload ? undefined : t('field.tooSmall', { count: 0 })}
        stepper={{ min: 0, max: listCancellableRallies(desk.match, team).length }}
      />
      <SwitchRow
        label={t('match.fault.pointToOpponent')}
        value={pointToOpponent}
        onChange={setPointToOpponent}
      />
    </ChangeSheet>
  );
}
