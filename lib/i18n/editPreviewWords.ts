import type { Tournament } from '@/core/schemas/tournament';
import type {
  Change,
  EditPreview,
  TournamentChanges,
} from '@/core/tournament/commands/previewEdits';
import type { FixtureView, GroupTable } from '@/core/tournament/view/types';
import { formatStart, getSidesText, getSlotText } from './scheduleWords';
import { dotted } from './text';
import { getFixtureTitle, getTableName } from './tournamentWords';
import type { Language, Translate } from './translate';

const MAX_EXAMPLES = 3;

export type ChangeKind = keyof TournamentChanges | 'none' | 'resultsStand';

export interface ChangeDescription {
  kind: ChangeKind;
  text: string;
  examples: string[];
}

/** One description for each kind of change that `preview` makes to `stored`, the most serious first. */
export function describeEdit(
  t: Translate,
  language: Language,
  stored: Tournament,
  { tournament, view, changes }: EditPreview,
): ChangeDescription[] {
  const describeSides = (fixture: FixtureView) =>
    dotted(getFixtureTitle(t, fixture), getSidesText(t, fixture));
  const describeAddition = (fixture: FixtureView) =>
    dotted(getSidesText(t, fixture), getSlotText(t, language, tournament, fixture));
  const describeOrder = ({ after }: Change<GroupTable>) =>
    `${getTableName(t, after)}: ${after.lines.map(({ team }) => team.name).join(', ')}`;

  function describeMove({ before, after }: Change<FixtureView>) {
    const omitted = before.court === after.court && { court: null };
    const from = getSlotText(t, language, stored, { ...before, ...omitted });
    const to = getSlotText(t, language, tournament, { ...after, ...omitted });
    return `${getFixtureTitle(t, before)}: ${from} → ${to}`;
  }

  function describeList<Item>(
    kind: Exclude<keyof TournamentChanges, 'finish' | 'discarded'>,
    items: Item[],
    describeItem: (item: Item) => string,
  ): ChangeDescription[] {
    if (items.length === 0) return [];
    const examples = items.slice(0, MAX_EXAMPLES).map(describeItem);
    const omittedCount = items.length - examples.length;
    if (omittedCount > 0) examples.push(t('dashboard.change.more', { number: omittedCount }));
    return [{ kind, text: t(`dashboard.change.${kind}`, { count: items.length }), examples }];
  }

  const descriptions = [
    ...describeList('unplaced', changes.unplaced, describeSides),
    ...describeList('added', changes.added, describeAddition),
    ...describeList('removed', changes.removed, describeSides),
    ...describeList('walkovers', changes.walkovers, describeSides),
    ...describeList('redrawn', changes.redrawn, ({ after }) => describeSides(after)),
    ...describeList('moved', changes.moved, describeMove),
    ...describeList('reordered', changes.reordered, describeOrder),
  ];

  const { finish, discarded } = changes;
  if (
    finish.before &&
    finish.after &&
    finish.before !== finish.after &&
    changes.unplaced.length === 0
  ) {
    const text = t('dashboard.change.finish', {
      before: formatStart(language, stored, finish.before),
      after: formatStart(language, tournament, finish.after),
    });
    descriptions.push({ kind: 'finish', text, examples: [] });
  }

  if (discarded.length > 0) {
    // The organizer agrees to discard each of these, so none is omitted.
    const text = t('tournament.refusal.wouldDiscard', { count: discarded.length });
    return [{ kind: 'discarded', text, examples: discarded.map(describeSides) }, ...descriptions];
  }
  if (descriptions.length === 0)
    return [{ kind: 'none', text: t('dashboard.change.none'), examples: [] }];
  if (view.progress.played > changes.walkovers.length) {
    descriptions.push({
      kind: 'resultsStand',
      text: t('dashboard.change.resultsStand'),
      examples: [],
    });
  }
  return descriptions;
}
