import { describe, expect, it } from 'vitest';
import { MAX_SIGNATURE_POINTS } from '@/core/schemas/scoreSheet';
import { getInitialDetails } from '@/core/scoreSheet/initialDetails';
import { findLastOfficials, getOfficialsForEmptyRoles } from '@/core/scoreSheet/officials';
import { extendStroke, toSignaturePoint } from '@/core/scoreSheet/strokes';
import { setupFor } from '@/test/support/table';
import { blankMatchRecord } from '@/test/support/uploads';

describe('the details with which a match starts', () => {
  const setup = setupFor('beach', { rosterSize: 2 });
  const actions = [{ type: 'matchStart', payload: setup }];
  const getDetails = (savedTeam, options = {}) =>
    getInitialDetails({
      actions,
      previous: { log: [] },
      findSavedTeam: (id) => (id === setup.teams.B.id ? savedTeam : undefined),
      ...options,
    });

  it('are absent for teams without staff or licences', () => {
    expect(getDetails({ players: [{ number: 1, name: 'Player 1' }] })).toBeUndefined();
  });

  it('hold a saved team’s staff', () => {
    expect(getDetails({ players: [], staff: { 'coach.name': 'Kim' } })).toEqual({
      'B.coach.name': 'Kim',
    });
  });

  it('give a licence to its player, who wears a teammate’s number today', () => {
    const players = [
      { number: 1, name: 'Player 2', licence: 'L2' },
      { number: 2, name: 'Absent', licence: 'L9' },
    ];
    expect(getDetails({ players })).toEqual({ 'B.2.licence': 'L2' });
  });

  it('keep earlier values unless the setup changes or clears them', () => {
    const previous = { log: [], details: { hall: 'Dome', phase: 'Group A', city: 'Leeds' } };
    const entered = { phase: 'Final', city: '' };
    expect(getDetails(undefined, { previous, entered })).toEqual({ hall: 'Dome', phase: 'Final' });
  });

  it('drop the licences of a team that has been replaced', () => {
    const log = [{ type: 'matchStart', payload: setupFor('beach') }];
    const previous = { log, details: { hall: 'Dome', 'A.1.licence': 'L1' } };
    expect(getDetails(undefined, { previous })).toEqual({ hall: 'Dome' });
  });
});

describe('the last officials', () => {
  it('come from the latest match that names any', () => {
    const createRecord = (day, fields) =>
      blankMatchRecord({ updatedAt: `2027-01-0${day}T10:00:00.000Z`, ...fields });
    const records = [
      createRecord(1, { referee: 'Old' }),
      createRecord(2, { referee: 'Ada', details: { hall: 'Dome', 'scorer.name': 'Bo' } }),
      createRecord(3, {}),
    ];
    expect(findLastOfficials(records)).toEqual({ 'firstReferee.name': 'Ada', 'scorer.name': 'Bo' });
  });

  it('give no licence to another person in the same role', () => {
    const officials = { 'scorer.name': 'Bo', 'scorer.licence': '7' };
    expect(getOfficialsForEmptyRoles(officials, { 'scorer.name': 'Cy' })).toEqual({});
  });
});

describe('a stroke', () => {
  it('stays on the pad when the finger leaves it', () => {
    expect(toSignaturePoint(-20, 400, 300)).toEqual([0, 300]);
  });

  it('stops growing at the limit of points', () => {
    const strokes = [Array(MAX_SIGNATURE_POINTS).fill([0, 0])];
    expect(extendStroke(strokes, [50, 50])).toBe(strokes);
  });
});
