import { randomUUID } from 'node:crypto';
import type { MatchSummary } from '@/core/schemas/match';
import type { TeamBadge } from '@/core/schemas/team';
import type { Source, Tournament, TournamentFormat } from '@/core/schemas/tournament';
import { blankFixture, saveCustomFixture } from '@/core/tournament/customFixtures';
import { createTournament, getDisciplineDefaults } from '@/core/tournament/defaults';
import { shuffleSeeding, toEntrant } from '@/core/tournament/entrants';
import { generateSchedule } from '@/core/tournament/generate';
import { range } from '@/core/tournament/lists';
import { seededLots } from '@/core/tournament/lots';
import { teamsToPlay } from '@/core/tournament/queries';
import type { Decision } from '@/core/tournament/refusal';
import { resolveTournament } from '@/core/tournament/resolve';
import { pairNextRound } from '@/core/tournament/swissRounds';
import { withdrawTeam } from '@/core/tournament/teamEdits';
import type { FixtureView, TournamentView } from '@/core/tournament/types';
import { sideName } from '@/lib/i18n/tournamentWords';
import { translatorFor } from '@/lib/i18n/translate';

const NOW = '2027-06-05T06:00:00.000Z';
const COLOURS = ['#1F66E0', '#CF3238', '#13975A', '#F08A1D'];

export function granted<T>(decision: Decision<T>): T {
  if (!decision.ok) throw new Error(decision.error.code);
  return decision.value;
}

export const badge = (name: string, colour = '#1F66E0') => ({ id: randomUUID(), name, colour });

type Settings = Partial<Omit<Tournament, 'courts'>> & { courts?: number };

/** A beach tournament in Berlin with no schedule yet. Its teams are T1, T2 and so on, by seed. */
export const draftTournament = (
  format: TournamentFormat,
  teamCount: number,
  { courts = 2, ...settings }: Settings = {},
): Tournament => ({
  ...createTournament({ id: randomUUID(), now: NOW, timeZone: 'Europe/Berlin' }),
  ...getDisciplineDefaults('beach'),
  name: 'Harbour Open',
  format,
  teams: range(teamCount).map((seed) =>
    toEntrant(badge(`T${seed + 1}`, COLOURS[seed % COLOURS.length])),
  ),
  courts: range(courts).map((index) => ({ id: index + 1, name: '' })),
  ...settings,
});

/** A finished match or heat. Each set lists its points in the order of `teams`. */
export function finishedSummary(teams: TeamBadge[], sets: number[][], now = NOW): MatchSummary {
  const setsWon = teams.map((_, own) => sets.filter((set) => set[own] === Math.max(...set)).length);
  const merit = teams.length > 2 ? (sets[0] ?? []) : setsWon;
  return {
    kind: teams.length > 2 ? 'heat' : 'match',
    discipline: 'beach',
    teams: teams.map(({ id, name, colour }) => ({ id, name, colour })),
    status: 'finished',
    ending: 'played',
    sets,
    setsWon,
    setsToWin: Math.max(...setsWon),
    serving: null,
    ranking: range(teams.length).sort((a, b) => (merit[b] ?? 0) - (merit[a] ?? 0)),
    inConflict: false,
    startedAt: now,
    endedAt: now,
    lastEventAt: now,
    lastDeviceId: randomUUID(),
    eventCount: 2,
  };
}

/** '21-15 19-21 15-9' */
export const setsOf = (score: string) => score.split(' ').map((set) => set.split('-').map(Number));

/** An organizer's desk in one line: `organize('singleElim', 4).win('T1', 'T3').sides(3)`. */
export class Desk {
  readonly summaries = new Map<string, MatchSummary>();
  /** The timestamp of subsequent results and withdrawals. */
  now = NOW;

  constructor(public tournament: Tournament) {}

  get view() {
    return resolveTournament(this.tournament, (id) => this.summaries.get(id));
  }

  /** As ['1 T2', '2 T1'] */
  get ranking() {
    return this.view.ranking?.map(({ place, team }) => `${place} ${team.name}`);
  }

  team(name: string) {
    const team = this.tournament.teams.find((entrant) => entrant.name === name);
    if (!team) throw new Error(`No team is named ${name}`);
    return team;
  }

  match(number: number) {
    const fixture = this.view.fixtures.find((other) => other.number === number);
    if (!fixture) throw new Error(`There is no match ${number}`);
    return fixture;
  }

  /** As 'T1 v Winner of match 2' */
  sides(number: number) {
    return sidesText(this.match(number));
  }

  edit(change: (tournament: Tournament, view: TournamentView) => Decision<Tournament>) {
    this.tournament = granted(change(this.tournament, this.view));
    return this;
  }

  /** `score` is in the order of the fixture's sides. */
  record(number: number, score: string, changes: Partial<MatchSummary> = {}) {
    const fixture = this.match(number);
    const summary = finishedSummary(teamsToPlay(fixture), setsOf(score), this.now);
    this.summaries.set(fixture.matchId, { ...summary, ...changes });
    return this;
  }

  begin(number: number) {
    return this.record(number, '1-0', { status: 'live', ending: null, ranking: null });
  }

  /** Each of these teams in turn wins its next match. */
  win(...names: string[]) {
    for (const team of names.map((name) => this.team(name))) {
      const fixture = this.view.fixtures.find(
        (other) => other.state === 'ready' && teamsToPlay(other).includes(team),
      );
      if (!fixture?.number) throw new Error(`${team.name} has no match to play`);
      this.record(fixture.number, teamsToPlay(fixture)[0] === team ? '21-15 21-15' : '15-21 15-21');
    }
    return this;
  }

  withdraw(name: string, now = this.now) {
    this.tournament = withdrawTeam(this.tournament, this.team(name).id, now);
    return this;
  }

  /** Adds a custom fixture and returns its id. */
  addFixture(sides: Source[], isFinal = false) {
    const draft = { ...blankFixture(this.tournament, randomUUID(), sides), sides, isFinal };
    this.edit((tournament, view) => saveCustomFixture(tournament, view, draft));
    return draft.id;
  }

  /** Gives each fixture that is ready a random result, or else pairs the next round. */
  playRound(random: () => number) {
    const { fixtures, roundToPair } = this.view;
    if (roundToPair) return this.edit(pairNextRound);
    const ready = fixtures.filter(({ state }) => state === 'ready');
    if (ready.length === 0) throw new Error('Nothing can be played');
    for (const fixture of ready) {
      const teams = shuffleSeeding(teamsToPlay(fixture), random);
      const set = () => teams.map((_, index) => (index === 0 ? 21 : Math.floor(random() * 20)));
      const dropped = random() < 0.4 ? [set().reverse()] : [];
      const sets = fixture.stage === 'heat' ? [set()] : [set(), ...dropped, set()];
      this.summaries.set(fixture.matchId, finishedSummary(teams, sets, this.now));
    }
    return this;
  }

  playOut(random = seededLots(1)) {
    while (this.view.status !== 'finished') this.playRound(random);
    return this;
  }
}

export const sidesText = ({ sides }: FixtureView) =>
  sides.map((side) => sideName(translatorFor('en'), side)).join(' v ');

export const organize = (...draft: Parameters<typeof draftTournament>) =>
  new Desk(granted(generateSchedule(draftTournament(...draft), randomUUID())));
