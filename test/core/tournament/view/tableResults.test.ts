import { describe, expect, it } from 'vitest';
import { buildCrossTable, getRecentForm } from '@/core/tournament/view/tableResults';
import { organize, type TournamentDriver } from '@/test/support/tournaments';

function getForm(driver: TournamentDriver, name: string) {
  const { tables, fixtures } = driver.view;
  return tables.flatMap((table) => getRecentForm(table, fixtures).get(driver.team(name).id) ?? []);
}

/** Each row holds its team's name and its cells, with ? for an unplayed match. */
const printCrossTable = ({ view: { tables, fixtures } }: TournamentDriver) =>
  tables
    .flatMap((table) => buildCrossTable(table, fixtures))
    .map(({ team, cells }) => [
      team.name,
      ...cells.map((entries) => entries.map(({ score }) => score?.join(':') ?? '?').join(' ')),
    ]);

describe('getRecentForm', () => {
  it('lists the last five verdicts, oldest first', () => {
    const driver = organize('roundRobin', 7).win(
      'T1',
      'T1',
      'T1',
      'T1',
      'T1',
      'T2',
      'T2',
      'T2',
      'T2',
      'T2',
      'T2',
    );
    expect(getForm(driver, 'T1')).toEqual(['win', 'win', 'win', 'win', 'loss']);
  });

  it('shows a draw', () => {
    const driver = organize('roundRobin', 2).record(1, '21-10 10-21', {
      ending: 'draw',
      ranking: null,
    });
    expect(getForm(driver, 'T2')).toEqual(['draw']);
  });

  it('dates a walkover from the withdrawal', () => {
    const driver = organize('roundRobin', 3).withdraw('T3').win('T2');
    expect(getForm(driver, 'T1')).toEqual(['win', 'loss']);
  });
});

describe('buildCrossTable', () => {
  it('gives each result from the side of the row’s team', () => {
    expect(printCrossTable(organize('roundRobin', 3).win('T3', 'T3'))).toEqual([
      ['T3', '', '2:0', '2:0'],
      ['T1', '0:2', '', '?'],
      ['T2', '0:2', '?', ''],
    ]);
  });

  it('holds an entry for each leg', () => {
    const driver = organize('roundRobin', 2, { options: { legs: 2 } }).win('T1', 'T2');
    expect(printCrossTable(driver)[0]).toEqual(['T1', '', '2:0 0:2']);
  });
});
