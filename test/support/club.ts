import { randomUUID } from 'node:crypto';
import { passSchema } from '@/core/schemas/pass';
import type { Team, TeamBadge } from '@/core/schemas/team';
import { listTeamsToPlay } from '@/core/tournament/view/queries';
import type { FixtureView } from '@/core/tournament/view/types';
import { accepted, apiAt } from './api';
import type { SignedIn } from './signIn';
import { setupFor, start, Table } from './table';
import { createBadge, organize } from './tournaments';
import { createRuleSet, putRecord, uploadMatch } from './uploads';

/** A server in this process, or the built one. */
export interface AnyServer {
  url: string;
  signIn(login?: string): Promise<SignedIn>;
}

export const savedTeam = ({ id, name, colour }: TeamBadge = createBadge('Harbour City')): Team => ({
  id,
  name,
  colour,
  code: 'HAR',
  players: [9, 0].map((number) => ({ id: randomUUID(), number, name: 'Işık', role: 'player' })),
  updatedAt: new Date().toISOString(),
});

function startFixture(fixture: FixtureView) {
  const setup = setupFor('beach');
  const [A, B] = listTeamsToPlay(fixture).map(({ id, name }) => ({ id, name }));
  const teams = { A: { ...setup.teams.A, ...A }, B: { ...setup.teams.B, ...B } };
  return new Table([], randomUUID(), fixture.matchId).press({
    type: 'matchStart',
    payload: { ...setup, teams },
  });
}

export type Club = Awaited<ReturnType<typeof foundClub>>;

/**
 * A new account with one of everything: teams, a friendly, and a knockout whose semifinals are in
 * play on courts 1 and 2. The final is on court 1, which has a pass.
 */
export async function foundClub(server: AnyServer) {
  const organizer = await server.signIn();
  const { api } = organizer;
  const desk = organize('singleElim', 4, {
    startDate: '2099-06-06',
    dayCount: 1,
    options: { thirdPlace: false },
  });
  const { tournament } = desk;
  const ruleSet = createRuleSet();
  await accepted(putRecord(api, 'rule-sets', ruleSet));
  const team = savedTeam();
  for (const record of [team, ...desk.division.teams.map(savedTeam)])
    await accepted(putRecord(api, 'teams', record));
  await accepted(putRecord(api, 'tournaments', tournament));

  async function upload(table: Table, fields = {}) {
    const notes = { referee: 'Ada Whistle', remarks: 'The net was low' };
    return { table, record: await uploadMatch(api, table.log, { ...notes, ...fields }) };
  }
  const semifinal = (number: number) =>
    upload(startFixture(desk.match(number)), {
      tournamentId: tournament.id,
      fixtureId: desk.match(number).id,
    });

  const pass = passSchema.parse(
    await accepted(api('PUT', `/tournaments/${tournament.id}/passes/1`)),
  );
  return {
    ...organizer,
    desk,
    tournament,
    ruleSet,
    team,
    friendly: await upload(start().play('AAB')),
    onCourt1: await semifinal(1),
    onCourt2: await semifinal(2),
    pass: { ...pass, api: apiAt(server.url, pass.secret) },
  };
}
