import { err, ok } from '@/core/result';
import { mergeBackup, readBackup, writeBackup } from '@/lib/backup/backup';
import { toResult } from '@/lib/errors';
import type { Owners } from './owners';

export const createBackups = ({ guest, change, holderOf }: Owners) => ({
  /** The text of a file with every team and match that no account holds. */
  save: () => toResult(guest.runExclusive(() => writeBackup(guest))),

  async restore(text: string) {
    const backup = readBackup(text);
    if (!backup.ok) return backup;
    return change({}, () => mergeBackup(backup.value, holderOf)).then(ok, () => err('notSaved'));
  },
});
