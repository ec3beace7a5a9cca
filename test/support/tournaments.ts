import { randomUUID } from 'node:crypto';
import type { Planning } from '@/core/schemas/calendar';
import type { Source } from '@/core/schemas/fixture';
import type { MatchSummary } from '@/core/schemas/match';
import type { StageSettings } from '@/core/schemas/stage';
import type { TeamBadge } from '@/core/schemas/team';
import type { Division, Tournament, TournamentFormat } from '@/core/schemas/tournament';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';
import { addDaysToDate, getClockTime, toInstant } from '@/core/tournament/clock';
import { applyEdits } from '@/core/tournament/commands/applyCommand';
import { previewEdits } from '@/core/tournament/commands/previewEdits';
import { createCourt, createDivision, createTournament } from '@/core/tournament/defaults';
import { range } from '@/core/tournament/lists';
import { createSeededRandom, shuffleItems } from '@/core/tournament/random';
import { listStages, listTeams } from '@/core/tournament/record';
import { getSwissStatus, proposePairing } from '@/core/tournament/stages/swissRounds';
import { findClashes } from '@/core/tournament/timetable/clashes';
import { listTeamsToPlay } from '@/core/tournament/view/queries';
import { NO_SUMMARIES, resolveTournament } from '@/core/tournament/view/resolve';
import type { FixtureView } from '@/core/tournament/view/types';
import type { TournamentResult } from '@/core/tournament/violation';
import { getSideName } from '@/lib/i18n/tournamentWords';
import { translatorFor } from '@/lib/i18n/catalogues';

/** 08:00 in Berlin, an hour before the first match. */
export const NOW = '2027-06-05T06:00:00.000Z';
export const START_DATE = '2027-06-05';

const COLOURS = ['#1F66E0', '#CF3238', '#13975A', '#F08A1D'];

export function unwrap<T>(result: TournamentResult<T>): T {
  if (!result.ok) throw new Error(`Unexpected violation: ${JSON.stringify(result.error)}`);
  return result.value;
}

export const createBadge = (name: string, colour = '#1F66E0') => ({
  id: randomUUID(),
  name,
  colour,
});

/** Named T1, T2 and so on, or after another `prefix`. */
export const createBadges = (count: number, prefix = 'T') =>
  range(count).map((seed) => createBadge(`${prefix}${seed + 1}`, COLOURS[seed % COLOURS.length]));

export const editDraft = (tournament: Tournament, ...edits: TournamentEdit[]) =>
  unwrap(applyEdits(tournament, edits, { at: NOW, getSummary: NO_SUMMARIES }));

export interface DraftSettings extends Partial<
  Pick<Tournament, 'name' | 'discipline' | 'timeZone'>
> {
  options?: Division['options'];
  /** Replaces the teams T1, T2 and so on. */
  teams?: TeamBadge[];
  courts?: number;
  startDate?: string;
  /** The number of consecutive days with a play window. */
  dayCount?: number;
  firstStart?: string;
  lastStart?: string;
  planning?: Partial<Planning>;
  /** Applies to every stage. */
  stage?: Partial<StageSettings>;
}

/** A beach tournament in Berlin with no schedule yet, on two courts and with a week of play windows. */
export function createDraft(
  format: TournamentFormat,
  teamCount: number,
  settings: DraftSettings = {},
): Tournament {
  const {
    name = 'Harbour Open',
    discipline = 'beach',
    timeZone = 'Europe/Berlin',
    courts = 2,
  } = settings;
  const {
    startDate = START_DATE,
    dayCount = 7,
    firstStart = '09:00',
    lastStart = '20:00',
  } = settings;
  const blank = createTournament({ id: randomUUID(), now: NOW, timeZone });
  const divisionId = blank.divisions[0]?.id ?? '';
  const windows = range(dayCount).map((offset) => ({
    date: addDaysToDate(startDate, offset),
    firstStart,
    lastStart,
    courtIds: null,
  }));
  const draft = editDraft(
    {
      ...blank,
      name,
      windows,
      courts: range(courts).map((index) => createCourt(blank.id, index + 1)),
      lastCourtNumber: courts,
    },
    { type: 'setDiscipline', discipline },
    { type: 'addTeams', divisionId, teams: settings.teams ?? createBadges(teamCount) },
    { type: 'setFormat', divisionId, format, options: settings.options },
    { type: 'editPlanning', fields: settings.planning ?? {} },
  );
  const fields = settings.stage ?? {};
  return editDraft(
    draft,
    ...listStages(draft).map(({ id }) => ({ type: 'editStage' as const, stageId: id, fields })),
  );
}

/** `draft` with one more division, whose teams are named after it: W1, W2 and so on for `W`. */
export function addDraftDivision(
  draft: Tournament,
  name: string,
  {
    format,
    teamCount,
    options,
  }: Pick<Division, 'format'> & { teamCount: number; options?: Division['options'] },
): Tournament {
  const [settings] = listStages(draft);
  if (!settings) throw new Error('draft has no stage');
  const division = createDivision(randomUUID(), name, settings);
  return editDraft(
    draft,
    { type: 'addDivision', division },
    { type: 'addTeams', divisionId: division.id, teams: createBadges(teamCount, name) },
    { type: 'setFormat', divisionId: division.id, format, options },
  );
}

/** A finished match or heat. Each set lists its points in the order of `teams`. */
export function createFinishedSummary(
  teams: TeamBadge[],
  sets: number[][],
  now = NOW,
): MatchSummary {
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
export const parseSets = (score: string) =>
  score.split(' ').map((set) => set.split('-').map(Number));

/** As 'T1 v Winner of match 2' */
export const describeSides = ({ sides }: FixtureView) =>
  sides.map((side) => getSideName(translatorFor('en'), side)).join(' v ');

function requireValue<T>(value: T | undefined, description: string): T {
  if (value === undefined) throw new Error(`The tournament has no ${description}`);
  return value;
}

/** Runs a tournament in one line: `organize('singleElim', 4).win('T1', 'T3').sides(3)`. */
export class TournamentDriver {
  readonly summaries = new Map<string, MatchSummary>();
  readonly getSummary = (matchId: string) => this.summaries.get(matchId);
  /** The timestamp of subsequent results and commands. */
  now = NOW;

  constructor(public tournament: Tournament) {}

  get context() {
    return { at: this.now, getSummary: this.getSummary };
  }

  get view() {
    return resolveTournament(this.tournament, this.getSummary);
  }

  get clashes() {
    return [...findClashes(this.tournament, this.view).values()].flat();
  }

  /** The first division. */
  get division() {
    return requireValue(this.tournament.divisions[0], 'division');
  }

  /** The first division's, as ['1 T2', '2 T1'] */
  get ranking() {
    return this.view.divisions[0]?.ranking?.map(({ place, team }) => `${place} ${team.name}`);
  }

  team(name: string) {
    return requireValue(
      listTeams(this.tournament).find((team) => team.name === name),
      `team ${name}`,
    );
  }

  court(number: number) {
    return requireValue(
      this.tournament.courts.find((court) => court.number === number),
      `court ${number}`,
    );
  }

  match(number: number) {
    return requireValue(
      this.view.fixtures.find((fixture) => fixture.number === number),
      `match ${number}`,
    );
  }

  sides(number: number) {
    return describeSides(this.match(number));
  }

  /** The venue's time (HH:mm) of a match's start, or null if it has none. */
  getStart(number: number) {
    const { time } = this.match(number);
    return time && getClockTime(time, this.tournament.timeZone);
  }

  toInstant(clockTime: string, date = START_DATE) {
    return toInstant(date, clockTime, this.tournament.timeZone);
  }

  setClock(clockTime: string, date = START_DATE) {
    this.now = this.toInstant(clockTime, date);
    return this;
  }

  tryEdits(...edits: TournamentEdit[]) {
    return applyEdits(this.tournament, edits, this.context);
  }

  preview(...edits: TournamentEdit[]) {
    return unwrap(previewEdits(this.tournament, edits, this.context));
  }

  edit(...edits: TournamentEdit[]) {
    this.tournament = unwrap(this.tryEdits(...edits));
    return this;
  }

  /** `score` is in the order of the fixture's sides. */
  record(number: number, score: string, changes: Partial<MatchSummary> = {}) {
    const fixture = this.match(number);
    const summary = createFinishedSummary(listTeamsToPlay(fixture), parseSets(score), this.now);
    this.summaries.set(fixture.matchId, { ...summary, ...changes });
    return this;
  }

  begin(...numbers: number[]) {
    for (const number of numbers)
      this.record(number, '1-0', { status: 'live', ending: null, ranking: null, endedAt: null });
    return this;
  }

  /** Each of these teams in turn wins its next match. */
  win(...names: string[]) {
    for (const name of names) {
      const listNames = (fixture: FixtureView) => listTeamsToPlay(fixture).map((team) => team.name);
      const fixture = this.view.fixtures.find(
        (each) => each.state === 'ready' && listNames(each).includes(name),
      );
      if (!fixture?.number) throw new Error(`${name} has no match to play`);
      this.record(fixture.number, listNames(fixture)[0] === name ? '21-15 21-15' : '15-21 15-21');
    }
    return this;
  }

  addTeam(name: string) {
    return this.edit({
      type: 'addTeams',
      divisionId: this.division.id,
      teams: [createBadge(name)],
    });
  }

  setOptions(options: Division['options']) {
    return this.edit({ type: 'setFormat', divisionId: this.division.id, options });
  }

  withdraw(name: string, at = this.now) {
    const edit = { type: 'withdrawTeam', teamId: this.team(name).id } as const;
    this.tournament = unwrap(applyEdits(this.tournament, [edit], { ...this.context, at }));
    return this;
  }

  reinstate(name: string) {
    return this.edit({ type: 'reinstateTeam', teamId: this.team(name).id });
  }

  runLate(minutes: number) {
    return this.edit({ type: 'runLate', date: START_DATE, minutes });
  }

  /** Places a match by hand, on the first day. */
  place(number: number, clockTime: string, courtNumber = 1) {
    const slot = { courtId: this.court(courtNumber).id, time: this.toInstant(clockTime) };
    return this.edit({
      type: 'placeFixtures',
      placements: [{ fixtureId: this.match(number).id, slot, isPinned: true }],
    });
  }

  /** Adds a custom fixture and returns its id. */
  addFixture(sides: [Source, Source], isFinal = false) {
    const fixtureId = randomUUID();
    this.edit({
      type: 'saveCustomFixture',
      stageId: this.division.stages[0].id,
      fixtureId,
      sides,
      isFinal,
    });
    return fixtureId;
  }

  /** Pairs each Swiss round that is due. */
  pairNextRound() {
    for (const division of this.tournament.divisions) {
      const round = getSwissStatus(division, this.view)?.roundToPair;
      if (round) this.edit(unwrap(proposePairing(division, this.view, round)));
    }
    return this;
  }

  recordRandomResult(fixture: FixtureView, random: () => number) {
    const teams = shuffleItems(fixture.score?.teams ?? listTeamsToPlay(fixture), random);
    const createSet = () => teams.map((_, index) => (index === 0 ? 21 : Math.floor(random() * 20)));
    const lostSets = random() < 0.4 ? [createSet().reverse()] : [];
    const sets = fixture.kind === 'heat' ? [createSet()] : [createSet(), ...lostSets, createSet()];
    this.summaries.set(fixture.matchId, {
      ...createFinishedSummary(teams, sets, this.now),
      kind: fixture.kind,
    });
  }

  /** Gives each fixture that is ready a random result, or else pairs the next round. */
  playRound(random: () => number) {
    const ready = this.view.fixtures.filter(({ state }) => state === 'ready');
    for (const fixture of ready) this.recordRandomResult(fixture, random);
    const before = this.tournament;
    if (ready.length === 0 && this.pairNextRound().tournament === before)
      throw new Error('Nothing can be played');
    return this;
  }

  playOut(random = createSeededRandom(1)) {
    while (this.view.status !== 'finished') this.playRound(random);
    return this;
  }
}

export const drawDraft = (draft: Tournament) =>
  new TournamentDriver(draft).edit({ type: 'generateSchedule' });

export const organize = (...draft: Parameters<typeof createDraft>) =>
  drawDraft(createDraft(...draft));

/** An edit that replaces every fixture of the first division, by turning a round-robin into a knockout or back. */
export function createRedrawEdit(
  { divisions }: Tournament,
  discards: string[] = [],
): TournamentEdit {
  const { id, format } = requireValue(divisions[0], 'division');
  return {
    type: 'setFormat',
    divisionId: id,
    format: format === 'roundRobin' ? 'singleElim' : 'roundRobin',
    discards,
  };
}
