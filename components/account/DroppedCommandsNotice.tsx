import { attempt, Button, Notice } from '@/components/ui';
import type { RecordRef } from '@/core/schemas/sync';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';

type Props = RecordRef & {
  /** One for each of the record's dropped commands. Repeated ones are shown once. */
  messages: string[];
};

/** Tells the author of a record's dropped commands why they were dropped, until dismissed. */
export function DroppedCommandsNotice({ entity, id, messages }: Props) {
  const { t } = useWords();
  const { droppedCommands } = useStores();
  if (messages.length === 0) return null;
  return (
    <Notice
      kind="warning"
      title={t('sync.dropped.title')}
      message={[...new Set(messages)].join('\n')}
    >
      <Button
        label={t('sync.dismiss')}
        onPress={() => attempt(t, droppedCommands.dismiss({ entity, id }))}
      />
    </Notice>
  );
}
