import type { QueuedTournamentCommand } from '@/core/commands/tournament';
import type { Tournament } from '@/core/schemas/tournament';
import type { CommandType } from '@/core/schemas/tournamentCommand';
import { findEntrant, listFixtures } from '@/core/tournament/record';
import type { TournamentViolation } from '@/core/tournament/violation';
import { getCourtLabel, getTournamentViolationText } from './tournamentWords';
import type { TextKey, Translate } from './translate';

const EDIT_NAMES: Record<CommandType, TextKey> = {
  editDetails: 'dashboard.dropped.details',
  setDiscipline: 'dashboard.dropped.details',
  generateSchedule: 'dashboard.dropped.schedule',
  lockSchedule: 'dashboard.dropped.lock',
  unlockSchedule: 'dashboard.dropped.lock',
  addCourt: 'dashboard.dropped.court',
  editCourt: 'dashboard.dropped.court',
  closeCourt: 'dashboard.dropped.court',
  reopenCourt: 'dashboard.dropped.court',
  removeCourt: 'dashboard.dropped.court',
  setWindows: 'dashboard.dropped.times',
  setSeason: 'dashboard.dropped.times',
  editPlanning: 'dashboard.dropped.times',
  addDivision: 'dashboard.dropped.division',
  editDivision: 'dashboard.dropped.division',
  removeDivision: 'dashboard.dropped.division',
  setFormat: 'dashboard.dropped.format',
  editStage: 'dashboard.dropped.format',
  setSeeding: 'dashboard.dropped.draw',
  shuffleSeeding: 'dashboard.dropped.draw',
  swapTeams: 'dashboard.dropped.draw',
  moveTeam: 'dashboard.dropped.draw',
  addTeams: 'dashboard.dropped.addTeam',
  editTeam: 'dashboard.dropped.editTeam',
  removeTeam: 'dashboard.dropped.removeTeam',
  replaceTeam: 'dashboard.dropped.replaceTeam',
  withdrawTeam: 'dashboard.dropped.withdrawal',
  reinstateTeam: 'dashboard.dropped.withdrawal',
  setTieOrder: 'dashboard.tie.title',
  clearTieOrder: 'dashboard.tie.title',
  deductPoints: 'dashboard.dropped.deduction',
  removeDeduction: 'dashboard.dropped.deduction',
  pairRound: 'dashboard.dropped.pairing',
  unpairRound: 'dashboard.dropped.pairing',
  saveCustomFixture: 'dashboard.dropped.fixture',
  removeCustomFixture: 'dashboard.dropped.fixture',
  placeFixtures: 'dashboard.dropped.move',
  rescheduleFixture: 'dashboard.dropped.move',
  postponeDate: 'dashboard.postponeDate',
  runLate: 'dashboard.late',
  closeGaps: 'dashboard.closeGaps',
  setDuty: 'fixture.dutyTeam',
  acceptRecordedTeams: 'dashboard.dropped.result',
  attachMatch: 'dashboard.dropped.result',
  dismissMatch: 'dashboard.dropped.result',
};

function listFixtureIds(command: QueuedTournamentCommand): string[] {
  if ('placements' in command) return command.placements.map(({ fixtureId }) => fixtureId);
  return 'fixtureId' in command ? [command.fixtureId] : [];
}

/** The names of the teams, court or matches that `command` is about, as far as they are still known. */
function listSubjects(
  t: Translate,
  tournament: Tournament,
  command: QueuedTournamentCommand,
): string[] {
  if ('replacement' in command) return [command.replacement.name];
  if ('teams' in command) return command.teams.map(({ name }) => name);
  if ('teamId' in command) return [findEntrant(tournament, command.teamId)?.team.name ?? []].flat();
  if ('courtId' in command) {
    return tournament.courts
      .filter(({ id }) => id === command.courtId)
      .map((court) => getCourtLabel(t, court));
  }
  const fixtureIds = listFixtureIds(command);
  return listFixtures(tournament).flatMap(({ id, number }) =>
    number && fixtureIds.includes(id) ? t('tournament.match', { number }) : [],
  );
}

/** Moving a match (Match 3): That court has been closed or removed. */
export function getDroppedEditText(
  t: Translate,
  tournament: Tournament,
  {
    command,
    violation,
  }: { command: QueuedTournamentCommand; violation: TournamentViolation | string },
): string {
  if (command.type === 'replace') return t('dashboard.dropped.keptAsCopy');
  const name = t(EDIT_NAMES[command.type]);
  const subjects = listSubjects(t, tournament, command).join(', ');
  return t('dashboard.dropped.line', {
    edit: subjects ? `${name} (${subjects})` : name,
    reason:
      typeof violation === 'string'
        ? t('sync.dropped.invalid')
        : getTournamentViolationText(t, violation),
  });
}
