import { teamColourAt } from './colours';

/** Indexes into `NAMED_TEAM_COLOURS`, ordered so that neighbours differ most. Red marks a clash. */
const COLOUR_INDEXES = [0, 7, 2, 3, 4, 5, 6, 9];

export const getDivisionColour = (divisionIndex: number) =>
  teamColourAt(COLOUR_INDEXES[divisionIndex % COLOUR_INDEXES.length] ?? 0);
