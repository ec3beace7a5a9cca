import { describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { storeSession } from './storage';
import { launch, pause, shown, tap, tapInOrder, type } from './user';

/** Ends in the planner of a round-robin of four teams on two courts. */
async function planTournament() {
  await storeSession();
  await launch();
  jest.setSystemTime(new Date(2037, 5, 6, 8));
  await tap(/New tournament/);
  await type('Tournament name', 'Harbour Open');
  await tap('Continue');
  await type('Team names', 'Dunes\nBreakers\nHigh Tide\nSeagulls');
  await tap('Continue');
  await tap(/Generate schedule/);
  await layoutPlanner();
}

async function layoutPlanner() {
  const layout = { x: 0, y: 0, width: 358, height: 600 };
  fireEvent(await screen.findByLabelText('Times and courts'), 'layout', {
    nativeEvent: { layout },
  });
}

async function typeSets(...points) {
  const boxes = await screen.findAllByLabelText(/^Set \d, /);
  points.forEach((value, index) => fireEvent.changeText(boxes[index], value));
}

function mockWindow(width, height) {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height, scale: 2, fontScale: 1 });
}

describe('on a phone', () => {
  async function openDashboard() {
    mockWindow(390, 844);
    await planTournament();
    await tap('Done');
  }

  it('swaps two matches after a hold and a drag', async () => {
    mockWindow(390, 844);
    await planTournament();
    await act(async () =>
      fireGestureHandler(getByGestureTestId('planner-drag'), [
        { state: State.BEGAN, x: 100, y: 60 },
        { state: State.ACTIVE, x: 100, y: 60 },
        { state: State.END, x: 300, y: 60 },
      ]),
    );
    await pause();
    await shown(/^Match 1 .*09:00 · Court 2/);
  });

  it('opens the next match after Save and next', async () => {
    await openDashboard();
    await tapInOrder('Type in the result: Match 1');
    await typeSets('25', '20', '25', '9');
    await tap('Save and next');
    expect(await screen.findByLabelText('Result · Match 2')).toBeTruthy();
  });

  it('previews a delay', async () => {
    await openDashboard();
    await tapInOrder('More', /Running late/);
    expect(screen.getByText('Match 1: 09:00 → 09:15')).toBeTruthy();
  });

  it('previews the closing of a court', async () => {
    await openDashboard();
    await tapInOrder('More', /Open or close a court/);
    await tap('Court 1', { role: 'switch' });
    expect(screen.getByText(/^\d matches move\.$/)).toBeTruthy();
    await tap('Cancel');
  });

  it('lists a match that is postponed to no date', async () => {
    await openDashboard();
    await tapInOrder('Options: Match 1', /Postpone/, /No date yet/, /Postponed · 1/);
    expect(screen.getByText(/^These have no date yet/)).toBeTruthy();
  });

  it('opens a cross table', async () => {
    await openDashboard();
    await tap('Standings', { role: 'tab' });
    await tapInOrder(/^Cross table/);
    expect(screen.getByLabelText('Cross table')).toBeTruthy();
  });
});

it('takes a result in the side panel of a tablet', async () => {
  mockWindow(1180, 820);
  await planTournament();
  await tap('Done');
  await layoutPlanner();
  await tap(/^Match 1 /);
  await typeSets('25', '20', '25', '9');
  await tap('Save');
  await shown(/^Match 1 .*Dunes 2 – Seagulls 0/);
});
