import { ruleSetModel } from '@/core/commands/ruleSet';
import type { RuleSet } from '@/core/schemas/ruleSet';
import type { Unstamped } from '@/core/schemas/syncedRecord';
import { toResult } from '@/lib/errors';
import { saveEdit } from '@/lib/storage/editing';
import type { Dependencies } from './dependencies';
import type { Owners } from './owners';

export const createRuleSetStore = (owners: Owners, { now }: Dependencies) => ({
  state: owners.shown.ruleSet.state,

  /** Creates the rule set, or else sets the fields in which it differs from the stored one. */
  save: (edited: Unstamped<RuleSet>) =>
    toResult(
      owners.change({ ruleSet: edited.id }, ({ ruleSet }) =>
        saveEdit(ruleSet, ruleSetModel, { ...edited, updatedAt: new Date(now()).toISOString() }),
      ),
    ),

  remove: (id: string) =>
    toResult(
      owners.change({ ruleSet: id }, (repository) => repository.delete({ entity: 'ruleSet', id })),
    ),
});
