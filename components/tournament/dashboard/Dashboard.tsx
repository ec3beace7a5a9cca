import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, Segmented } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { getFinishTime } from '@/core/tournament/view/queries';
import { useIsWide } from '@/lib/hooks/useIsWide';
import { formatStart } from '@/lib/i18n/scheduleWords';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { sizeText } from '../sizeText';
import { DashboardActions } from './DashboardActions';
import { PairRoundButton } from './PairRoundButton';
import { useSwissStatuses } from './useSwissStatuses';

const TABS = [
  { route: 'index', path: '', text: 'tournament.schedule' },
  { route: 'standings', path: '/standings', text: 'tournament.standings' },
  { route: 'bracket', path: '/bracket', text: 'tournament.bracket' },
] as const;

export function Dashboard() {
  const { t, language } = useWords();
  const { tournament, view, divisionId } = useScope();
  const isWide = useIsWide();
  const [activeRoute, setActiveRoute] = useState<string>();
  const finishTime = isWide && view.status !== 'finished' && getFinishTime(view.fixtures);
  const due = useSwissStatuses().find(
    ({ division, roundToPair }) => roundToPair && (!divisionId || division.id === divisionId),
  );

  const tabs = (
    <View style={isWide ? styles.tabsInHeader : [styles.inset, styles.tabs]}>
      <Segmented
        tabs
        label={tournament.name}
        options={TABS.map(({ path, text }) => ({ value: path, label: t(text) }))}
        value={TABS.find(({ route }) => route === activeRoute)?.path ?? ''}
        onChange={(path) => router.navigate(`/tournament/${tournament.id}${path}`)}
      />
    </View>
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
          {isWide && tabs}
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
          tabBar={() => !isWide && tabs}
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
