import type { Division, FormatOptions } from '@/core/schemas/tournament';
import { TEMPLATES } from '.';
import type { OptionChoices } from './types';

type FormatSettings = Pick<Division, 'format' | 'options' | 'teams'>;
type OptionKey = keyof FormatOptions;

/** The value of each option in a format that does not offer it. An option's range depends on those before it. */
export const UNUSED_OPTIONS: FormatOptions = {
  swissRounds: 1,
  heatTarget: 1,
  legs: 1,
  groupCount: 1,
  swissKnockout: false,
  advancePerGroup: 1,
  secondGroupPhase: false,
  bestThirds: false,
  knockoutCount: 1,
  allPlaces: false,
  semiFinals: false,
  thirdPlace: false,
  secondFinal: false,
};

export const OPTION_KEYS = Object.keys(UNUSED_OPTIONS) as OptionKey[];

const SWITCH_DEFAULTS: Partial<FormatOptions> = { secondFinal: true };

function getChoices({ format, teams }: FormatSettings, options: FormatOptions): OptionChoices {
  const template = TEMPLATES[format];
  return template.getChoices?.(Math.max(teams.length, template.minTeams), options) ?? {};
}

function fitOption(key: OptionKey, { options }: FormatSettings, choices: OptionChoices) {
  const choice = choices[key];
  if (!choice) return UNUSED_OPTIONS[key];
  if (choice === true) return options[key] ?? SWITCH_DEFAULTS[key] ?? false;
  const { min, max, step, defaultValue } = choice;
  const value = Math.max(min, Math.min(max, Number(options[key] ?? defaultValue)));
  return value - ((value - min) % step);
}

/** The organizer's options, brought within what the format allows for this many teams. */
export const getFittedOptions = (settings: FormatSettings): FormatOptions =>
  OPTION_KEYS.reduce(
    (fitted, key) => ({ ...fitted, [key]: fitOption(key, settings, getChoices(settings, fitted)) }),
    UNUSED_OPTIONS,
  );

export const getOptionChoices = (settings: FormatSettings) =>
  getChoices(settings, getFittedOptions(settings));

/** `settings.options` with each offered option set to its fitted value, so that it stops following the teams. */
export function pinOptions(settings: FormatSettings): Partial<FormatOptions> {
  const [fitted, choices] = [getFittedOptions(settings), getOptionChoices(settings)];
  const offered = OPTION_KEYS.filter((key) => choices[key]).map((key) => [key, fitted[key]]);
  return { ...settings.options, ...Object.fromEntries(offered) };
}
