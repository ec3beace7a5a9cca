import { mergeBackup, readBackup, writeBackup } from '@/lib/backup/backup';
import { toResult } from '@/lib/errors';
import type { ImportOptions } from '@/lib/storage/importing';
import type { Owners } from './owners';

export const createBackups = ({ guest, change, holderOf }: Owners) => ({
  /** The text of a file with every rule set, team and match that no account holds. */
  save: () => toResult(guest.runExclusive(() => writeBackup(guest))),

  async restore(text: string, options?: ImportOptions) {
    const backup = readBackup(text);
    if (!backup.ok) return backup;
    return toResult(change({}, () => mergeBackup(backup.value, holderOf, options)));
  },
});
