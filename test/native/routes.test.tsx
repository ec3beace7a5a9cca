import { readdirSync } from 'node:fs';
import { expect, it } from '@jest/globals';
import { screen } from 'expo-router/testing-library';
import { newTeam } from '@/test/support/device';
import { start } from '@/test/support/table';
import { organize } from '@/test/support/tournaments';
import { storeMatch, storeSession, storeTeam, storeTournament } from './storage';
import { launch } from './user';

const MATCHES = {
  live: start().play('AAB'),
  interval: start().winSets('A'),
  finished: start().winSets('AAA'),
};

/** Each stores what a route needs, and returns the value of the route's `[id]`, if it has one. */
const STATES = {
  empty: async () => {},
  signedIn: storeSession,
  live: () => storeMatch(MATCHES.live),
  interval: () => storeMatch(MATCHES.interval),
  finished: () => storeMatch(MATCHES.finished),
  team: () => storeTeam(newTeam('Dunes')),
  async tournament() {
    await storeSession();
    return storeTournament(organize('playoffs', 8).tournament);
  },
};

type RouteCase = [state: keyof typeof STATES, expectedText: string | RegExp, query?: string];

/** By the route's path in `app/`. */
const ROUTE_CASES: Record<string, RouteCase> = {
  '(tabs)/index': ['live', 'Resume'],
  '(tabs)/settings': ['empty', /^You are a guest/],
  '(tabs)/teams': ['team', 'Dunes'],
  '(tabs)/tournaments': ['tournament', 'Harbour Open'],
  '+not-found': ['empty', /^There is nothing here$/i],
  'match/[id]/details': ['live', 'Competition'],
  'match/[id]/index': ['live', 'No. 2 serves'],
  'match/[id]/lineup': ['interval', 'Rotate'],
  'match/[id]/report': ['finished', 'Print'],
  'match/[id]/result': ['finished', 'Generate PDF'],
  'match/[id]/sign': ['finished', /^I confirm this result/, '?stage=final&signer=firstReferee'],
  'match/[id]/signatures': ['finished', /^After the match$/i],
  'match/new': ['empty', 'Lineups and toss'],
  matches: ['finished', 'Harbour City'],
  pass: ['empty', /^Scan a court’s QR code$/i],
  // This build has no server to issue the passes.
  'report/passes/[id]': ['tournament', /^The passes could not be made$/i],
  'report/sheets/[id]': ['tournament', /^Score sheets$/i],
  'report/tournament/[id]': ['tournament', 'By court'],
  'sign-in': ['empty', /^Do more with an account$/i],
  'team/[id]': ['team', 'Team name'],
  'tournament/[id]/(dashboard)/bracket': ['tournament', 'SEMI-FINAL'],
  'tournament/[id]/(dashboard)/index': ['tournament', /^Match 1 · Court 1/],
  'tournament/[id]/(dashboard)/standings': ['tournament', /Top 2 advance/],
  'tournament/[id]/edit': ['tournament', 'Tournament name'],
  'tournament/[id]/export': ['tournament', 'Matches and set scores'],
  'tournament/[id]/passes': ['tournament', /^A volunteer scans/],
  'tournament/[id]/preview': ['tournament', 'Lock the schedule'],
  'tournament/[id]/teams': ['tournament', 'Add a late entry'],
  'tournament/new': ['signedIn', 'Tournament name'],
};

it('has a case for every route', () => {
  const routes = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => path.replace(/\.tsx$/, ''));

  expect(Object.keys(ROUTE_CASES).sort()).toEqual(routes.sort());
});

it.each(Object.entries(ROUTE_CASES))(
  'renders %s',
  async (route, [state, expectedText, query = '']) => {
    const id = await STATES[state]();
    const segments = route.split('/').filter((segment) => segment !== 'index');

    await launch(`/${segments.join('/').replace('[id]', id)}${query}`);

    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
    expect(screen).toHaveSegments(segments);
  },
);
