import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui';
import { ContentWidthContext, useContentWidth } from '@/lib/hooks/useContentWidth';
import { useWords } from '@/lib/i18n/useWords';
import { Cards } from '../Cards';
import { getDisabledReason } from '../getDisabledReason';
import { useMatchSelector, useScoreboard } from '../ScoreboardContext';
import { describeUndo, UndoButtonView } from '../UndoButton';
import { useBoardLayout } from './boardLayout';
import { Control } from './Control';
import { useFit } from './fit';

export function CommonControls() {
  const { t } = useWords();
  const { open } = useScoreboard();
  const { left } = useBoardLayout();
  const { gap } = useFit();
  const undoWidth = (useContentWidth() - gap) / 2;
  return (
    <>
      <View style={styles.share}>
        <ContentWidthContext value={undoWidth}>
          <UndoControl />
        </ContentWidthContext>
      </View>
      <View style={[styles.share, styles.pair, { gap }]}>
        <Control
          label={t('eventType.sanction')}
          picture={<Cards kind="expulsion" />}
          onPress={() => open({ kind: 'sanction', side: left })}
        />
        <SwapControl />
      </View>
    </>
  );
}

export function UndoControl() {
  const { t } = useWords();
  const { press } = useScoreboard();
  const undo = useMatchSelector(({ log }) => describeUndo(t, log));
  return (
    <UndoButtonView
      {...undo}
      grow
      repeatable
      pressOnTouchEnd
      onPress={() => press({ type: 'undo' })}
    />
  );
}

export function SwapControl() {
  const { t } = useWords();
  const { press } = useScoreboard();
  const disabledReason = useMatchSelector(({ state }) =>
    getDisabledReason(t, state, { type: 'sideSwitch' }),
  );
  return (
    <Control
      label={t('eventType.sideSwitch')}
      picture={<Icon name="swap-horizontal" />}
      disabledReason={disabledReason}
      onPress={() => press({ type: 'sideSwitch' })}
    />
  );
}

const styles = StyleSheet.create({ share: { flex: 1 }, pair: { flexDirection: 'row' } });
