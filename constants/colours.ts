import { getContrast, mix, parseToHsla } from 'color2k';

const dark = {
  background: '#15171C',
  card: '#20242C',
  raised: '#2D323D',
  line: '#39404D',
  text: '#F3F4F6',
  muted: '#A6ADBA',
  /** Amber as text or an outline. */
  accent: '#FFC53D',
  accentFill: '#FFC53D',
  onAccent: '#15171C',
  violet: '#A796FF',
  live: '#FF7A7A',
  fine: '#4ADE80',
};

export type Palette = typeof dark;

const light: Palette = {
  background: '#F5F5F1',
  card: '#FFFFFF',
  raised: '#EAEAE4',
  line: '#D9DAD3',
  text: '#15171C',
  muted: '#585F6B',
  accent: '#855B00',
  accentFill: '#FFC53D',
  onAccent: '#15171C',
  violet: '#5B43D6',
  live: '#C0262D',
  fine: '#14733A',
};

export const PALETTES = { dark, light };

/** The colours that text may take on any ground of its palette. */
export const TONES = ['text', 'muted', 'accent', 'violet', 'live', 'fine'] as const;
export type Tone = (typeof TONES)[number];

export const SCRIM = 'rgba(8, 9, 12, 0.64)';

export const NAMED_TEAM_COLOURS = [
  { name: 'blue', colour: '#1F66E0' },
  { name: 'red', colour: '#CF3238' },
  { name: 'green', colour: '#15965A' },
  { name: 'orange', colour: '#F08A24' },
  { name: 'violet', colour: '#7A52E8' },
  { name: 'teal', colour: '#12A5B8' },
  { name: 'yellow', colour: '#F5D020' },
  { name: 'pink', colour: '#EC5FA5' },
  { name: 'navy', colour: '#23408E' },
  { name: 'maroon', colour: '#86233F' },
  { name: 'white', colour: '#F2F2F2' },
  { name: 'black', colour: '#101114' },
] as const;

export const DEFAULT_TEAM_COLOURS = {
  A: NAMED_TEAM_COLOURS[0].colour,
  B: NAMED_TEAM_COLOURS[1].colour,
};

/** Colours whose hues differ by fewer degrees are easily confused across a court. */
const MIN_HUE_DISTANCE = 45;

function hasSimilarHue(a: string, b: string): boolean {
  const distance = Math.abs(parseToHsla(a)[0] - parseToHsla(b)[0]);
  return Math.min(distance, 360 - distance) < MIN_HUE_DISTANCE;
}

/** The default colour of `side`, or the other default if that resembles `opponentColour`. */
export function getDistinctTeamColour(side: 'A' | 'B', opponentColour: string): string {
  const preferred = DEFAULT_TEAM_COLOURS[side];
  return hasSimilarHue(preferred, opponentColour)
    ? DEFAULT_TEAM_COLOURS[side === 'A' ? 'B' : 'A']
    : preferred;
}

/** A colour for the nth new team, going round the set. */
export const teamColourAt = (index: number): string =>
  NAMED_TEAM_COLOURS[index % NAMED_TEAM_COLOURS.length]?.colour ?? DEFAULT_TEAM_COLOURS.A;

/** Black or white, whichever reads better on a team's colour. */
export const inkOn = (colour: string) =>
  getContrast(colour, '#FFFFFF') >= getContrast(colour, '#000000') ? '#FFFFFF' : '#000000';

/** The faint ground of a badge or notice whose text is in `tone`. */
export const washOf = (palette: Palette, tone: Tone) => mix(palette.card, palette[tone], 0.13);
