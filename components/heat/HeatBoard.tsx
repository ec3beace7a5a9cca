import { Announcement, Announcer } from '@/components/match/board/Announcer';
import { BoardFrame } from '@/components/match/board/BoardFrame';
import { BoardHeader } from '@/components/match/board/BoardHeader';
import { Control } from '@/components/match/board/Control';
import { TapShield } from '@/components/match/board/TapShield';
import { useScoringKeys } from '@/components/match/board/useScoringKeys';
import { UndoButton } from '@/components/match/UndoButton';
import type { SendPress } from '@/components/match/usePress';
import { confirm, Icon } from '@/components/ui';
import { CHALLENGERS, HOLDERS } from '@/core/heat/heat';
import type { Heat } from '@/core/heat/replay';
import { useWords } from '@/lib/i18n/useWords';
import { HeatQueue } from './HeatQueue';
import { HeatTable } from './HeatTable';
import { PairHalf } from './PairHalf';

export type HeatProps = { id: string; heat: Heat; press: SendPress; onTypeTotals: () => void };

export function HeatBoard({ id, heat: { state, log, startedAt }, press, onTypeTotals }: HeatProps) {
  const { t } = useWords();
  const [holders, challengers, ...waiting] = [state.holder, ...state.queue].flatMap(
    (seed) => state.pairs[seed] ?? [],
  );
  const commands = {
    left: () => press({ type: 'point', team: HOLDERS }),
    right: () => press({ type: 'point', team: CHALLENGERS }),
    undo: () => press({ type: 'undo' }),
  };
  useScoringKeys(commands);

  async function endOnTime() {
    const agreed = await confirm({
      title: t('heat.endQuestion'),
      message: t('heat.endHint'),
      confirmLabel: t('heat.end'),
    });
    if (agreed) await press({ type: 'setEnd', payload: { kind: 'time' } });
  }

  if (!holders || !challengers) return null;
  return (
    <BoardFrame
      id={id}
      header={
        <BoardHeader
          id={id}
          title={t('heat.title')}
          detail={t('heat.target', { count: state.target })}
          startedAt={startedAt}
        />
      }
      status={<HeatQueue waiting={waiting} />}
      court={<HeatTable state={state} />}
      left={<PairHalf pair={holders} holds onPress={commands.left} />}
      right={<PairHalf pair={challengers} holds={false} onPress={commands.right} />}
      leftControls={
        <Control
          label={t('heat.endOnTime')}
          picture={<Icon name="alarm-outline" />}
          onPress={endOnTime}
        />
      }
      rightControls={
        <Control
          label={t('heat.typeTotals')}
          picture={<Icon name="keypad-outline" />}
          onPress={onTypeTotals}
        />
      }
      controls={<UndoButton grow pressOnTouchEnd log={log} onPress={commands.undo} />}
      shield={<TapShield />}
    >
      <Announcer>
        <Announcement
          message={t('heat.announcement', {
            holders: holders.team.name,
            points: holders.points,
            challengers: challengers.team.name,
          })}
        />
      </Announcer>
    </BoardFrame>
  );
}
