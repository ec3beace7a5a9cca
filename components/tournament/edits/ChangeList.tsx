import { StyleSheet } from 'react-native';
import { Column, Icon, Row, Text, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/colours';
import type { Tournament } from '@/core/schemas/tournament';
import type { EditPreview } from '@/core/tournament/commands/previewEdits';
import { describeEdit, type ChangeKind } from '@/lib/i18n/editPreviewWords';
import { useWords } from '@/lib/i18n/useWords';

const ICONS: Record<ChangeKind, { name: IconName; tone: Tone }> = {
  discarded: { name: 'alert-circle', tone: 'live' },
  unplaced: { name: 'warning', tone: 'accent' },
  added: { name: 'add-circle-outline', tone: 'muted' },
  removed: { name: 'remove-circle-outline', tone: 'muted' },
  walkovers: { name: 'exit-outline', tone: 'muted' },
  redrawn: { name: 'shuffle', tone: 'muted' },
  moved: { name: 'arrow-forward-circle-outline', tone: 'muted' },
  reordered: { name: 'podium-outline', tone: 'muted' },
  finish: { name: 'time-outline', tone: 'muted' },
  none: { name: 'checkmark-circle', tone: 'fine' },
  resultsStand: { name: 'checkmark-circle', tone: 'fine' },
};

/** What `preview` changes in `stored`. */
export function ChangeList({ stored, preview }: { stored: Tournament; preview: EditPreview }) {
  const { t, language } = useWords();
  return (
    <Column role="list">
      {describeEdit(t, language, stored, preview).map(({ kind, text, examples }) => (
        <Row key={kind} role="listitem" style={styles.change}>
          <Icon {...ICONS[kind]} />
          <Column gap="xs" grow>
            <Text>{text}</Text>
            {examples.map((example, index) => (
              <Text key={index} variant="caption" tone="muted">
                {example}
              </Text>
            ))}
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ change: { alignItems: 'flex-start' } });
