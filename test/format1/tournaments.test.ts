import { describe, expect, it } from 'vitest';
import { tournamentSchema } from '@/core/schemas/tournament';
import { migrateTournament } from '@/core/tournament/format1/migrate';
import { format1TournamentSchema } from '@/core/tournament/format1/schema';
import { createFinishedSummary, parseSets, TournamentDriver } from '@/test/support/tournaments';
import { describeView } from './describeView';
import samples from './tournaments.json';

const migrate = (record) =>
  tournamentSchema.parse(migrateTournament(format1TournamentSchema.parse(record)));

function openSample({ record, results }) {
  const driver = new TournamentDriver(migrate(record));
  for (const [matchId, result] of Object.entries(results)) {
    const [names, score] = result.split(': ');
    const teams = names.split(' ').map((name) => driver.team(name));
    driver.summaries.set(matchId, createFinishedSummary(teams, parseSets(score)));
  }
  return driver;
}

// The first release ranked T1 second although it won this sample's final, which the organizer had
// let stand after reversing a semi-final.
const CORRECTED_RANKINGS = { singleElim: '1 T1, 2 T3, 3 T2, 4 T4, 5 T5, 5 T6, 5 T7' };

// Each sample has a withdrawal, a removed court that was played on, and a delay.
describe.each(samples)('a $record.format of stored format 1', (sample) => {
  it('opens with the same fixtures, tables and ranking', () => {
    const ranking = CORRECTED_RANKINGS[sample.record.format] ?? sample.expected.ranking;
    expect(describeView(openSample(sample).view)).toEqual({ ...sample.expected, ranking });
  });

  it('keeps its matches when its stages are drawn again', () => {
    const driver = openSample(sample);
    const { changes } = driver.preview({ type: 'setFormat', divisionId: driver.division.id });
    expect(changes).toMatchObject({
      added: [],
      removed: [],
      discarded: [],
      redrawn: [],
      moved: [],
    });
  });

  it('can be generated if it was a draft', () => {
    const driver = new TournamentDriver(migrate({ ...sample.record, schedule: null }));
    expect(driver.edit({ type: 'generateSchedule' }).view.status).toBe('scheduled');
  });
});
