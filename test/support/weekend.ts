import { addDraftDivision, createDraft, drawDraft, editDraft } from './tournaments';

/** Men (T1 to T8) and Women (Women1 to Women8) on four courts: groups, gold and silver, with duty. */
export function organizeWeekend() {
  const options = { groupCount: 2, advancePerGroup: 2, knockoutCount: 2 };
  const planning = { hasDuty: true, groupsKeepCourts: true };
  const draft = createDraft('playoffs', 8, { courts: 4, options, planning });
  const named = editDraft(
    draft,
    ...draft.divisions.map(({ id }) => ({
      type: 'editDivision' as const,
      divisionId: id,
      fields: { name: 'Men' },
    })),
  );
  return drawDraft(addDraftDivision(named, 'Women', { format: 'playoffs', teamCount: 8, options }));
}
