import { Tabs } from 'expo-router/js-tabs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { getFinishTime } from '@/core/tournament/view/queries';
import { useIsWide } from '@/lib/hooks/useIsWide';
import { formatStart } from '@/lib/i18n/scheduleWords';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { sizeText } from '../sizeText';
import { DashboardActions } from './DashboardActions';
import { DashboardTabs } from './DashboardTabs';
import { PairRoundButton } from './PairRoundButton';
import { useSwissStatuses } from './useSwissStatuses';

export function Dashboard() {
  const { t, language } = useWords();
  const { tournament, view, divisionId } = useScope();
  const isWide = useIsWide();
  const [activeRoute, setActiveRoute] = useState('index');
  const finishTime = isWide && view.status !== 'finished' && getFinishTime(view.fixtures);
  const due = useSwissStatuses().find(
    ({ division, roundToPair }) => roundToPair && (!divisionId || division.id === divisionId),
  );

  return (
    <Screen
      title={tournament.name}
      subtitle={dotted(
        sizeText(t, tournament),
        finishTime && t('preview.ends', { time: formatStart(language, tournament, finishTime) }),
      )}
      actions={
        <>
          {isWide && <DashboardTabs activeRoute={activeRoute} style={styles.tabsInHeader} />}
          <DashboardActions id={tournament.id} />
        </>
      }
      footer={
        !!due?.roundToPair && <PairRoundButton division={due.division} round={due.roundToPair} />
      }
      scroll={false}
      wide={isWide || activeRoute === 'bracket'}
    >
      <View style={styles.edgeToEdge}>
        <Tabs
          backBehavior="none"
          screenOptions={{ headerShown: false, tabBarPosition: 'top', sceneStyle: styles.inset }}
          screenListeners={({ route }) => ({ focus: () => setActiveRoute(route.name) })}
          // It reads `state`, so that a change of `activeRoute` does not render the navigator again.
          tabBar={({ state }) =>
            !isWide && (
              <DashboardTabs
                activeRoute={state.routes[state.index]?.name}
                style={[styles.inset, styles.tabs]}
              />
            )
          }
        />
      </View>
    </Screen>
  );
}

// A tab clips what it holds, and the bracket scrolls right up to the edges of the screen.
const styles = StyleSheet.create({
  edgeToEdge: { flex: 1, marginHorizontal: -SPACE.lg },
  inset: { paddingHorizontal: SPACE.lg },
  tabs: { paddingBottom: SPACE.sm },
  tabsInHeader: { width: 360, marginHorizontal: SPACE.sm },
});
