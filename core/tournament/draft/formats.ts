import type { Division, Tournament, TournamentFormat } from '@/core/schemas/tournament';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';
import { STAGE_MODULES } from '../stages';
import { buildFormatCard } from '../templates/card';
import { getFittedOptions, getOptionChoices } from '../templates/options';
import { editDraft, getDivisionOrFirst } from './editDraft';

export type FormatEdit = Extract<TournamentEdit, { type: 'setFormat' }>;

/** With `keepsGroups`, a format that starts with groups gets as many as `division` has now. */
export function createFormatEdit(
  division: Division,
  format: TournamentFormat,
  { keepsGroups }: { keepsGroups: boolean },
): FormatEdit {
  const [{ kind, entries }] = division.stages;
  const hasGroups = STAGE_MODULES[kind].minGroupSize !== undefined;
  const carriesGroupCount = keepsGroups && hasGroups && format !== division.format;
  const options = carriesGroupCount ? { groupCount: entries.length } : {};
  return { type: 'setFormat', divisionId: division.id, format, options };
}

/** The card of the schedule that `draft` would get after `edit`. */
export function buildTrialCard(draft: Tournament, edit: FormatEdit) {
  const edited = editDraft(draft, [edit]);
  if (!edited.ok) return edited;
  const division = getDivisionOrFirst(edited.value, edit.divisionId);
  return buildFormatCard(edited.value, division, division.format);
}

const STAGE_SWITCHES = ['swissKnockout', 'secondGroupPhase', 'bestThirds'] as const;
const BRACKET_SWITCHES = ['semiFinals', 'allPlaces', 'thirdPlace', 'secondFinal'] as const;

/** `knockoutCount` is the number of knockouts once the tier is played. */
const KNOCKOUT_TIERS = [
  { name: 'silver', knockoutCount: 2 },
  { name: 'bronze', knockoutCount: 3 },
] as const;

type BooleanOption = (typeof STAGE_SWITCHES | typeof BRACKET_SWITCHES)[number];

export interface FormatSwitch {
  name: BooleanOption | (typeof KNOCKOUT_TIERS)[number]['name'];
  isOn: boolean;
  /** The options that invert `isOn`. */
  toggledOptions: Division['options'];
}

/** The switches that the format of `division` offers. Bronze is offered once silver is on. */
export function listFormatSwitches(division: Division): FormatSwitch[] {
  const [choices, fitted] = [getOptionChoices(division), getFittedOptions(division)];
  const toSwitches = (name: BooleanOption): FormatSwitch[] =>
    choices[name] ? [{ name, isOn: fitted[name], toggledOptions: { [name]: !fitted[name] } }] : [];
  const maxKnockoutCount = Math.min(choices.knockoutCount?.max ?? 1, fitted.knockoutCount + 1);
  const tierSwitches = KNOCKOUT_TIERS.filter((tier) => tier.knockoutCount <= maxKnockoutCount).map(
    ({ name, knockoutCount }) => {
      const isOn = fitted.knockoutCount >= knockoutCount;
      return {
        name,
        isOn,
        toggledOptions: { knockoutCount: isOn ? knockoutCount - 1 : knockoutCount },
      };
    },
  );
  return [
    ...STAGE_SWITCHES.flatMap(toSwitches),
    ...tierSwitches,
    ...BRACKET_SWITCHES.flatMap(toSwitches),
  ];
}
