import type { LogAction } from '@/core/log/applyAction';
import { likelyOpening } from '@/core/match/lineup';
import { teamForMatch } from '@/core/match/roster';
import { unstartedMatch } from '@/core/match/state';
import type { MatchRecord } from '@/core/schemas/match';
import type { Tournament } from '@/core/schemas/tournament';
import { listTeamsToPlay } from '@/core/tournament/view/queries';
import { getFixtureMatchFormat } from '@/core/tournament/matchSetup';
import type { FixtureView } from '@/core/tournament/view/types';
import { accepted, type Api } from './api';
import { Table } from './table';
import { pushEvents, putRecord, uploadMatch } from './uploads';

export async function publish(api: Api, path: string, showNames = false): Promise<string> {
  return (await accepted(api('POST', `${path}/publish`, { showNames }))).slug;
}

/** A table whose presses reach the server: `await scorer.send((table) => table.play('AB'))`. */
export class Scorer {
  constructor(
    readonly api: Api,
    public table: Table,
  ) {}

  get path() {
    return `/matches/${this.table.matchId}`;
  }

  async send(press: (table: Table) => Table) {
    const sent = this.table.log.length;
    this.table = press(this.table);
    await accepted(pushEvents(this.api, this.table.log.slice(sent)));
  }
}

export async function publishMatch(api: Api, table: Table, fields: Partial<MatchRecord> = {}) {
  await uploadMatch(api, table.log, fields);
  const scorer = new Scorer(api, table);
  return { scorer, slug: await publish(api, scorer.path) };
}

export async function publishTournament(api: Api, tournament: Tournament) {
  await accepted(putRecord(api, 'tournaments', tournament));
  return publish(api, `/tournaments/${tournament.id}`);
}

function firstPress(tournament: Tournament, fixture: FixtureView): LogAction {
  const pairs = listTeamsToPlay(fixture);
  const [a, b] = pairs;
  if (fixture.kind === 'heat' || !a || !b)
    return { type: 'matchStart', payload: { pairs, target: 15 } };
  const format = getFixtureMatchFormat(tournament, fixture);
  const teams = { A: teamForMatch(a, format), B: teamForMatch(b, format) };
  const opening = likelyOpening(unstartedMatch({ format, teams }));
  return { type: 'matchStart', payload: { format, teams, opening } };
}

export async function startFixture(api: Api, tournament: Tournament, fixture: FixtureView) {
  const table = new Table([], undefined, fixture.matchId).press(firstPress(tournament, fixture));
  await uploadMatch(api, table.log, { tournamentId: tournament.id, fixtureId: fixture.id });
  return new Scorer(api, table);
}
