import type { Division } from '@/core/schemas/tournament';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';
import { createFormatEdit } from './draft/formats';
import { TEMPLATES } from './templates';
import { getFittedOptions, getOptionChoices } from './templates/options';

export interface FormatAddition {
  kind: 'knockout' | 'thirdPlace' | 'secondFinal';
  edit: TournamentEdit;
}

/** The changes of format that only add matches to `division`, so that they are safe during play. */
export function listFormatAdditions(division: Division): FormatAddition[] {
  const { id: divisionId, format, teams } = division;
  const options = getFittedOptions(division);
  const choices = getOptionChoices(division);

  if (format === 'roundRobin' || format === 'groups') {
    if (teams.length < TEMPLATES.playoffs.minTeams) return [];
    return [
      { kind: 'knockout', edit: createFormatEdit(division, 'playoffs', { keepsGroups: true }) },
    ];
  }
  return (['swissKnockout', 'thirdPlace', 'secondFinal'] as const)
    .filter((key) => choices[key] && !options[key])
    .map((key) => ({
      kind: key === 'swissKnockout' ? 'knockout' : key,
      edit: { type: 'setFormat', divisionId, options: { [key]: true } },
    }));
}
