import { fiveSetMatch, setupFor, Table } from './table';

const FIRST_NAMES = ['Aleksandra', 'Ana', 'Giulia', 'Marie-Claire', 'Zeynep'];
const SURNAMES = [
  'Wiśniewska',
  'Okafor',
  'van den Berg',
  'Fernández Ruiz',
  'Li',
  'Кузнецова',
  'Yıldız',
];

export const REPORT_DETAILS = {
  court: 'Court 2',
  referee: 'Maria Rossi',
  remarks: 'Play stopped for four minutes in set 3 while the floor was dried.',
  timeZone: 'Europe/London',
};

/** Five sets between two named rosters of twenty, each with a captain and two liberos. */
export function leagueMatch() {
  const setup = setupFor('indoor', { rosterSize: 20, liberos: [13, 14] });
  for (const [index, player] of [...setup.teams.A.players, ...setup.teams.B.players].entries()) {
    player.name = `${FIRST_NAMES[index % FIRST_NAMES.length]} ${SURNAMES[index % SURNAMES.length]}`;
  }
  setup.teams.A.captain = 4;
  setup.teams.B.captain = 14;
  return fiveSetMatch(new Table().press({ type: 'matchStart', payload: setup }));
}
