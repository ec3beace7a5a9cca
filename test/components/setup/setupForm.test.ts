import { expect, test } from 'vitest';
import { enteredMatch, knownTeam, typedTeam } from '@/components/setup/setupForm';
import { NAMED_TEAM_COLOURS } from '@/constants/colours';
import { PRESETS } from '@/core/match/presets';
import { translatorFor } from '@/lib/i18n/catalogues';

const COLOURS = Object.fromEntries(NAMED_TEAM_COLOURS.map(({ name, colour }) => [name, colour]));

test.each([
  ['red', 'blue'],
  ['maroon', 'blue'],
  ['blue', 'red'],
  ['green', 'red'],
])('against a saved %s team, a typed team B is %s', (saved, expected) => {
  const entries = {
    A: knownTeam({ id: 'a', name: 'Dunes', colour: COLOURS[saved] }),
    B: typedTeam('B', 'b'),
  };
  const { teams } = enteredMatch(translatorFor('en'), PRESETS.indoor, entries);
  expect([teams.A.colour, teams.B.colour]).toEqual([COLOURS[saved], COLOURS[expected]]);
});
