import { StyleSheet } from 'react-native';
import { Card, Icon, ListRow } from '@/components/ui';
import { SPACE } from '@/constants/layout';

/** `label` is only spoken, before `title`. */
type Props = { label: string; title: string; subtitle: string; onPress: () => void };

/** Summarizes a group of settings, and opens them. */
export function SettingsCard({ label, ...row }: Props) {
  return (
    <Card style={styles.card}>
      <ListRow
        {...row}
        aria-label={`${label}: ${row.title}, ${row.subtitle}`}
        trailing={<Icon name="options-outline" size={24} tone="accent" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACE.xs } });
