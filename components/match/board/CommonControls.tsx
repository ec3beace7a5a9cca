import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui';
import type { MatchState } from '@/core/match/state';
import { useWords } from '@/lib/i18n/useWords';
import { Cards } from '../Cards';
import type { Desk } from '../desk';
import { UndoButton } from '../UndoButton';
import { getDisabledReason } from '../getDisabledReason';
import { Control } from './Control';
import { useFit } from './fit';

export function CommonControls({ match: { log, state }, press, open }: Omit<Desk, 'id' | 'close'>) {
  const { t } = useWords();
  const { gap } = useFit();
  const { left } = state;
  return (
    <>
      <View style={styles.share}>
        <UndoButton log={log} onPress={() => press({ type: 'undo' })} grow pressOnTouchEnd />
      </View>
      <View style={[styles.share, styles.pair, { gap }]}>
        <Control
          label={t('eventType.sanction')}
          picture={<Cards kind="expulsion" />}
          onPress={() => open({ kind: 'sanction', side: left })}
        />
        <SwapControl state={state} press={press} />
      </View>
    </>
  );
}

export function SwapControl({ state, press }: Pick<Desk, 'press'> & { state: MatchState }) {
  const { t } = useWords();
  return (
    <Control
      label={t('eventType.sideSwitch')}
      picture={<Icon name="swap-horizontal" />}
      disabledReason={getDisabledReason(t, state, { type: 'sideSwitch' })}
      onPress={() => press({ type: 'sideSwitch' })}
    />
  );
}

const styles = StyleSheet.create({ share: { flex: 1 }, pair: { flexDirection: 'row' } });
