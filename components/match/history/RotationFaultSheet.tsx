import { useState } from 'react';
import { NumberField, SwitchRow, Text } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import type { Desk } from '../desk';
import { ChangeSheet } from '../sheets/ChangeSheet';
import { TeamChoice } from '../sheets/TeamChoice';

export function RotationFaultSheet(desk: Desk) {
  const { t } = useWords();
  const { state } = desk.match;
  const [team, setTeam] = useState(state.serving);
  const [count, setCount] = useState<number | null>(1);
  const [pointToOpponent, setPointToOpponent] = useState(true);
  const payload = count !== null &&
    count > 0 && { kind: 'cancelPoints' as const, team, count, pointToOpponent };
  return (
    <ChangeSheet
      desk={desk}
      title={t('match.fault.title')}
      action={payload ? { type: 'correction', payload } : null}
    >
      <Text tone="muted">{t('match.fault.team')}</Text>
      <TeamChoice state={state} value={team} onChange={setTeam} />
      <NumberField
        label={t('match.fault.count')}
        value={count}
        onChange={setCount}
        error={payload ? undefined : t('field.tooSmall', { count: 1 })}
        stepper={{ min: 1, max: Math.max(1, state.score[team]) }}
      />
      <SwitchRow
        label={t('match.fault.pointToOpponent')}
        value={pointToOpponent}
        onChange={setPointToOpponent}
      />
    </ChangeSheet>
  );
}
