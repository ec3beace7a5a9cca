import { StyleSheet, View } from 'react-native';
import { useMeasuredSize } from '@/lib/hooks/useMeasuredSize';
import { useWords } from '@/lib/i18n/useWords';
import { MoveBar } from './MoveBar';
import { PlannerViewport, type PlannerProps } from './PlannerViewport';

/** The schedule as courts by time. It fills its parent. */
export function Planner(props: PlannerProps) {
  const { t } = useWords();
  const { ref, size: viewport, onLayout } = useMeasuredSize();
  const { movingFixture } = props.moves;

  return (
    <View style={styles.fill}>
      <View
        ref={ref}
        role="region"
        aria-label={t('dashboard.editTimes')}
        style={styles.fill}
        onLayout={onLayout}
      >
        {viewport && <PlannerViewport {...props} viewport={viewport} />}
      </View>
      {movingFixture && <MoveBar fixture={movingFixture} moves={props.moves} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
