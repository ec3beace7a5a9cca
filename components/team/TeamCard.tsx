import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, ListRow, Text } from '@/components/ui';
import { inkOn } from '@/constants/colours';
import { RADIUS, SPACE, TOUCH } from '@/constants/layout';
import { MAX_CODE_LENGTH, type Team } from '@/core/schemas/team';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import { useIsDeviceOnly } from '@/store/accountHooks';

export function TeamCard({ team: { id, name, code, colour, players } }: { team: Team }) {
  const { t } = useWords();
  const palette = usePalette();
  const isDeviceOnly = useIsDeviceOnly('teams', id);
  return (
    <Card onPress={() => router.navigate(`/team/${id}`)} style={styles.card}>
      <ListRow
        title={name}
        subtitle={dotted(
          t('team.playerCount', { count: players.length }),
          isDeviceOnly && t('sync.deviceOnly'),
        )}
        leading={
          <View
            aria-hidden
            style={[styles.crest, { backgroundColor: colour, borderColor: palette.line }]}
          >
            <Text
              variant="section"
              colour={inkOn(colour)}
              allowFontScaling={false}
              numberOfLines={1}
              style={[styles.code, code.length < MAX_CODE_LENGTH && styles.shortCode]}
            >
              {code || [...name].slice(0, 3).join('')}
            </Text>
          </View>
        }
        trailing={<Icon name="chevron-forward" size={18} tone="muted" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { paddingHorizontal: 2 },
  shortCode: { fontSize: 19 },
  card: { paddingVertical: SPACE.xs },
  crest: {
    width: 56,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.inner,
  },
});
