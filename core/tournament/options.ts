import type { FormatOptions, Tournament } from '@/core/schemas/tournament';
import { FORMATS } from './formats';
import type { OptionChoices } from './formats/types';

type Settings = Pick<Tournament, 'format' | 'options' | 'teams'>;

/** What a format that does not offer an option is drawn with. */
const UNUSED: FormatOptions = {
  groupCount: 1,
  advancePerGroup: 1,
  swissRounds: 1,
  heatTarget: 1,
  thirdPlace: false,
  secondFinal: false,
};

function choicesWith({ format, teams }: Settings, options: FormatOptions): OptionChoices {
  const rules = FORMATS[format];
  return rules.choices?.(Math.max(teams.length, rules.minTeams), options) ?? {};
}

/** The organizer's options, brought within what the format allows for this many teams. */
export function fittedOptions(settings: Settings): FormatOptions {
  const fitted = { ...UNUSED };
  // In this order, since each range depends on the options before it.
  for (const key of ['groupCount', 'advancePerGroup', 'swissRounds', 'heatTarget'] as const) {
    const range = choicesWith(settings, fitted)[key];
    if (!range) continue;
    const value = Math.max(range.min, Math.min(range.max, settings.options[key] ?? range.usual));
    fitted[key] = value - ((value - range.min) % range.step);
  }
  const offered = choicesWith(settings, fitted);
  for (const key of ['thirdPlace', 'secondFinal'] as const) {
    fitted[key] = Boolean(offered[key] && settings.options[key]);
  }
  return fitted;
}

export const optionChoices = (settings: Settings) => choicesWith(settings, fittedOptions(settings));
