import { StyleSheet } from 'react-native';
import { Card, NameText } from '@/components/ui';
import { SPACE, TOUCH } from '@/constants/layout';
import type { HeatPair } from '@/core/heat/heat';
import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { useWords } from '@/lib/i18n/useWords';

/** The pairs off court, in the order in which they come on. */
export function HeatQueue({ waiting }: { waiting: readonly HeatPair[] }) {
  const { t } = useWords();
  const width = useContentWidth() - 2 * (SPACE.md + 1);
  const [next, ...later] = waiting.map(({ team }) => team.name);
  if (next === undefined) return null;
  return (
    <Card style={styles.queue}>
      <NameText
        isSentence
        width={width}
        variant="strong"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {t('heat.next', { team: next })}
      </NameText>
      {later.length > 0 && (
        <NameText
          isSentence
          width={width}
          variant="caption"
          tone="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
        >
          {t('heat.then', { teams: later.join(', ') })}
        </NameText>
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
