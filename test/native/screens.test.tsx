import { describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen, testRouter } from 'expo-router/testing-library';
import { DeviceEventEmitter, Dimensions, Linking, Modal, Platform } from 'react-native';
import { storeSession } from './storage';
import { launch, pause, shown, tap, type } from './user';

const onIos = Platform.OS === 'ios';
const modals = () => screen.UNSAFE_queryAllByType(Modal).map(({ props }) => props);
const modalNames = () => modals().map((props) => props['aria-label']);
const pressSystemBack = () => act(async () => void modals().at(-1).onRequestClose());

it('saves a team with a pasted roster, and changes the language', async () => {
  await launch();
  await tap('Teams', { role: 'tab' });
  await tap(/New team/);
  await type('Team name', 'Işık');
  await tap(/Paste/);
  await type('Players, one a line', '7 Ana Silva\n9 Zoë Çelik (L)');
  await tap('Add 2 players');
  await tap('Save');
  await shown('2 players');

  await tap('Settings', { role: 'tab' });
  await tap(/^Language/);
  await tap(/Türkçe/, { role: 'radio' });
  await shown('AYARLAR', 'heading');
});

it('plans a tournament, types in a result and shows the tables', async () => {
  await storeSession();
  await launch();
  await tap(/New tournament/);
  await type('Tournament name', 'Harbour Open');
  await tap(/: 09:00$/);
  const picker = screen.UNSAFE_getByType('DateTimePicker');
  fireEvent(picker, 'valueChange', {}, new Date(2000, 0, 1, 10, 30));
  if (onIos) await tap('Done');
  await shown(/: 10:30$/);
  await tap('Continue');
  await type('Team names', 'Dunes\nBreakers\nHigh Tide\nSeagulls');
  await tap('Continue');
  await tap(/^Single elimination/, { role: 'radio' });
  await tap(/Generate schedule/);
  await tap('Done');

  await tap('Options: Match 1');
  await pause();
  await tap(/Type in the result/);
  await pause();
  for (const field of screen.getAllByLabelText(/Set [12]/)) {
    fireEvent.changeText(field, /Dunes/.test(field.props['aria-label']) ? '25' : '20');
  }
  await tap('Save');
  await tap('Standings', { role: 'tab' });
  await tap('Bracket', { role: 'tab' });
  await shown('Winner of match 2');
  await tap('Publish');
  await pause();
  expect(modalNames()).toEqual(['Publish']);
});

it.each(['https://scores.example.org/app/pass#secret', 'rallybook://pass#secret'])(
  'tries to join a court when %s starts the app',
  async (link) => {
    if (onIos)
      jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValueOnce(link);
    else Linking.getInitialURL.mockResolvedValueOnce(link);
    await launch(null);
    // This build has no server. Without the secret, the screen would ask for a code to scan.
    expect(await screen.findByText('The pass could not be opened')).toBeTruthy();
  },
);

describe('a sheet', () => {
  async function openMenu() {
    await launch();
    await tap(/Quick match/);
    await tap(/Start/);
    await tap('More');
    await pause();
  }

  it('waits on iOS for the one before it to close', async () => {
    await openMenu();
    await tap(/Abandon match/);
    expect(modalNames()).toEqual(onIos ? [] : ['Abandon match']);
    await pause();
    expect(modalNames()).toEqual(['Abandon match']);
  });

  it('closes on Back, after asking about typed text, and leaves the match on screen', async () => {
    await openMenu();
    await tap(/Names/);
    await type('Team name', 'Dunes');
    await pressSystemBack();
    expect(modals()).toHaveLength(onIos ? 1 : 2);
    await tap('Discard');
    expect(modals()).toEqual([]);
    await shown(/^Point, Team A/);
  });

  it('does not cover a screen that a link opens', async () => {
    await openMenu();
    testRouter.navigate('/pass');
    await pause();
    expect(modals()).toEqual([]);
  });
});

it('hides a sheet’s footer while typing on a phone on its side', async () => {
  const sideways = { width: 844, height: 390, scale: 3, fontScale: 1 };
  const size = jest.spyOn(Dimensions, 'get').mockReturnValue(sideways);
  const endCoordinates = { screenX: 0, screenY: 180, width: 844, height: 210 };
  const keyboard = (event) => act(async () => DeviceEventEmitter.emit(event, { endCoordinates }));
  await launch('/team/new');
  await tap(/Paste/);
  await shown('Add');

  await keyboard('keyboardDidShow');
  expect(screen.queryByText('Add')).toBeNull();
  await keyboard('keyboardDidHide');
  await shown('Add');
  size.mockRestore();
});
