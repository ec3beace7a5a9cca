import type { RecordRef } from '@/core/schemas/sync';
import { toResult } from '@/lib/errors';
import type { Owners } from './owners';

export const createDroppedCommands = (owners: Owners) => ({
  /** Forgets the record's dropped commands, once their author has read the notice. */
  dismiss: ({ entity, id }: RecordRef) =>
    toResult(
      owners.change({ [entity]: id }, (repository) =>
        repository.getCollection(entity).patch(id, { dropped: [] }),
      ),
    ),
});
