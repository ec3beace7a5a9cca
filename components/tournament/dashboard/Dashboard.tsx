import { useSegments } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { Screen, Segmented } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { getSwissStatus } from '@/core/tournament/stages/swissRounds';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { sizeText } from '../sizeText';
import { DashboardActions } from './DashboardActions';
import { PairRoundButton } from './PairRoundButton';

const TABS = [
  { route: 'index', text: 'tournament.schedule' },
  { route: 'standings', text: 'tournament.standings' },
  { route: 'bracket', text: 'tournament.bracket' },
] as const;

function DashboardTabs({ state, navigation }: BottomTabBarProps) {
  const { t } = useWords();
  const { id, name } = useScope().tournament;
  return (
    <View style={[styles.inset, styles.tabs]}>
      <Segmented<string>
        tabs
        label={name}
        options={TABS.map(({ route, text }) => ({ value: route, label: t(text) }))}
        value={state.routes[state.index]?.name}
        onChange={(route) => navigation.navigate(route, { id })}
      />
    </View>
  );
}

export function Dashboard() {
  const { t } = useWords();
  const { tournament, view } = useScope();
  const onBracket = useSegments().at(-1) === 'bracket';
  const pairButtons = tournament.divisions.flatMap((division) => {
    const round = getSwissStatus(division, view)?.roundToPair;
    return round ? <PairRoundButton key={division.id} division={division} round={round} /> : [];
  });

  return (
    <Screen
      title={tournament.name}
      subtitle={sizeText(t, tournament)}
      actions={<DashboardActions id={tournament.id} />}
      footer={pairButtons.length > 0 && pairButtons}
      scroll={false}
      wide={onBracket}
    >
      <View style={styles.edgeToEdge}>
        <Tabs
          backBehavior="none"
          screenOptions={{ headerShown: false, tabBarPosition: 'top', sceneStyle: styles.inset }}
          tabBar={(props) => <DashboardTabs {...props} />}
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
});
