import { StyleSheet } from 'react-native';
import { Card, Text } from '@/components/ui';
import { SPACE, TOUCH } from '@/constants/layout';
import type { HeatPair } from '@/core/heat/heat';
import { useWords } from '@/lib/i18n/useWords';

/** The pairs off court, in the order in which they come on. */
export function HeatQueue({ waiting }: { waiting: readonly HeatPair[] }) {
  const { t } = useWords();
  const [next, ...later] = waiting.map(({ team }) => team.name);
  if (next === undefined) return null;
  return (
    <Card style={styles.queue}>
      <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {t('heat.next', { team: next })}
      </Text>
      {later.length > 0 && (
        <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {t('heat.then', { teams: later.join(', ') })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  queue: {
    height: TOUCH,
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: SPACE.md,
    paddingVertical: 0,
  },
});
