import { router } from 'expo-router';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Segmented } from '@/components/ui';
import { MAX_HEADER_FONT_SCALE } from '@/constants/type';
import { useWords } from '@/lib/i18n/useWords';
import { FontScaleLimit } from '@/lib/theme/fontScale';
import { useScope } from '../scope';

const TABS = [
  { route: 'index', path: '', text: 'tournament.schedule' },
  { route: 'standings', path: '/standings', text: 'tournament.standings' },
  { route: 'bracket', path: '/bracket', text: 'tournament.bracket' },
] as const;

type Props = { activeRoute: string | undefined; style: StyleProp<ViewStyle> };

export function DashboardTabs({ activeRoute, style }: Props) {
  const { t } = useWords();
  const { id, name } = useScope().tournament;
  return (
    <View style={style}>
      <FontScaleLimit max={MAX_HEADER_FONT_SCALE}>
        <Segmented
          tabs
          label={name}
          options={TABS.map(({ path, text }) => ({ value: path, label: t(text) }))}
          value={TABS.find(({ route }) => route === activeRoute)?.path ?? ''}
          onChange={(path) => router.navigate(`/tournament/${id}${path}`)}
        />
      </FontScaleLimit>
    </View>
  );
}
