import { mergeBackup, readBackup, writeBackup } from '@/lib/backup/backup';
import { failed, outcomeOf, succeeded } from '@/lib/storage/outcome';
import type { Owners } from './owners';

export const createBackups = ({ guest, change, holderOf }: Owners) => ({
  /** The text of a file with every team and match that no account holds. */
  save: () => outcomeOf(guest.inTurn(() => writeBackup(guest))),

  async restore(text: string) {
    const backup = readBackup(text);
    if (!backup.ok) return backup;
    return change({}, () => mergeBackup(backup.value, holderOf)).then(succeeded, () =>
      failed('notSaved'),
    );
  },
});
