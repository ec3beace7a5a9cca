import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { MAX_WIDTH, SPACE } from '@/constants/layout';
import { useIsOnItsSide } from '@/lib/hooks/useIsOnItsSide';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';

const TABS = [
  { route: 'index', text: 'tabs.home', icon: 'home' },
  { route: 'tournaments', text: 'tabs.tournaments', icon: 'trophy' },
  { route: 'teams', text: 'tabs.teams', icon: 'people' },
  { route: 'settings', text: 'tabs.settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useWords();
  const { card, line } = usePalette();
  const isOnItsSide = useIsOnItsSide();
  const ground = {
    backgroundColor: card,
    borderColor: line,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="navigation" style={[styles.bar, ground]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, text, icon }) => {
          const shown = state.routes[state.index]?.name === route;
          const tone = shown ? 'accent' : 'muted';
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={shown}
              onPress={() => navigation.navigate(route)}
              style={[styles.tab, isOnItsSide && styles.low]}
            >
              <Icon name={shown ? icon : `${icon}-outline`} size={24} tone={tone} />
              <Text
                variant={shown ? 'label' : 'caption'}
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {t(text)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_WIDTH.screen },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '20%',
    alignItems: 'center',
    paddingVertical: SPACE.sm,
  },
  low: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.sm },
  label: { fontSize: 12, lineHeight: 16 },
});
