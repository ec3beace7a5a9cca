import { StyleSheet } from 'react-native';
import { washOf, type Tone } from '@/constants/colours';
import { RADIUS, SPACE } from '@/constants/layout';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

type Props = { label: string; tone?: Tone; icon?: IconName; maxFontSizeMultiplier?: number };

export function Badge({ label, tone = 'muted', icon, maxFontSizeMultiplier }: Props) {
  const palette = usePalette();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: washOf(palette, tone) }]}>
      {icon && <Icon name={icon} size={icon === 'ellipse' ? 10 : 15} tone={tone} />}
      <Text variant="label" tone={tone} maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {label}
      </Text>
    </Row>
  );
}

export function LiveBadge() {
  const { t } = useWords();
  return <Badge label={t('common.live')} tone="live" icon="ellipse" />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.sheet,
  },
});
