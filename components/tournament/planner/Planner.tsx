import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { MoveBar } from './MoveBar';
import { PlannerViewport, type PlannerProps } from './PlannerViewport';
import type { Size } from './visibleContent';

/** The schedule as courts by time. It fills its parent. */
export function Planner(props: PlannerProps) {
  const [viewport, setViewport] = useState<Size>();
  const { movingFixture } = props.moves;

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // On the web, a hidden screen has no size.
    if (width > 0) setViewport({ width, height });
  }

  return (
    <View style={styles.fill}>
      <View style={styles.fill} onLayout={handleLayout}>
        {viewport && <PlannerViewport {...props} viewport={viewport} />}
      </View>
      {movingFixture && <MoveBar fixture={movingFixture} moves={props.moves} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
