import { DroppedCommandsNotice } from '@/components/account/DroppedCommandsNotice';
import { getDroppedEditText } from '@/lib/i18n/droppedEditWords';
import { useWords } from '@/lib/i18n/useWords';
import { useDroppedTournamentCommands } from '@/store/tournamentHooks';
import { useScope } from '../scope';

/** This device's edits that no longer applied once it had synced, until they are dismissed. */
export function DroppedEdits() {
  const { t } = useWords();
  const { tournament } = useScope();
  const dropped = useDroppedTournamentCommands(tournament.id) ?? [];
  const messages = dropped.map((each) => getDroppedEditText(t, tournament, each));
  return <DroppedCommandsNotice entity="tournament" id={tournament.id} messages={messages} />;
}
