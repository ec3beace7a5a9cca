import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useWords } from '@/lib/i18n/useWords';
import { MoveBar } from './MoveBar';
import { PlannerViewport, type PlannerProps } from './PlannerViewport';
import type { Size } from './visibleContent';

/** The schedule as courts by time. It fills its parent. */
export function Planner(props: PlannerProps) {
  const { t } = useWords();
  const [viewport, setViewport] = useState<Size>();
  const { movingFixture } = props.moves;

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // On the web, a hidden screen has no size.
    if (width > 0) setViewport({ width, height });
  }

  return (
    <View style={styles.fill}>
      <View
        role="region"
        aria-label={t('dashboard.editTimes')}
        style={styles.fill}
        onLayout={handleLayout}
      >
        {viewport && <PlannerViewport {...props} viewport={viewport} />}
      </View>
      {movingFixture && <MoveBar fixture={movingFixture} moves={props.moves} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
