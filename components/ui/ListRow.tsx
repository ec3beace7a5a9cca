import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colours';
import { SPACE, TOUCH } from '@/constants/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ListRowProps = Omit<TouchableProps, 'children' | 'style'> & {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** A row that can be pressed ends in a chevron unless this is given; null leaves it bare. */
  trailing?: ReactNode;
};

export function ListRow({ title, subtitle, icon, tone, leading, trailing, ...rest }: ListRowProps) {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={22} tone={tone ?? 'muted'} />}
      <View style={styles.words}>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!rest.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...rest} style={styles.row}>
      {content}
      {trailing === undefined && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TOUCH,
    paddingVertical: SPACE.xs,
  },
  words: { flex: 1, gap: 2, paddingVertical: SPACE.xs },
});
