import { useWords } from '@/lib/i18n/useWords';
import { useDroppedMatchCommands } from '@/store/matchHooks';
import { DroppedCommandsNotice } from './DroppedCommandsNotice';

export function DroppedMatchCommands({ id }: { id: string }) {
  const { t } = useWords();
  const messages = useDroppedMatchCommands(id)?.map(() => t('sync.dropped.invalid')) ?? [];
  return <DroppedCommandsNotice entity="match" id={id} messages={messages} />;
}
