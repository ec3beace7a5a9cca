import { expect, it, jest } from '@jest/globals';
import { NativeModules, Platform } from 'react-native';

// The real library, on a stand-in for its native module only.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo'),
);

/** Android adds its own verdict, which is false for a network that it could not validate. */
const WIFI_WITHOUT_INTERNET = {
  type: 'wifi',
  isConnected: true,
  ...(Platform.OS === 'android' && { isInternetReachable: false }),
};

it("counts a hall's Wi-Fi without internet as online", async () => {
  jest.useFakeTimers();
  NativeModules.RNCNetInfo.getCurrentState = async () => WIFI_WITHOUT_INTERNET;
  globalThis.fetch = async (url) => ({ status: url === 'http://hall.test/' ? 200 : 502 });
  const report = jest.fn();

  const stopWatching = jest
    .requireActual('@/lib/api/network')
    .watchConnection('http://hall.test', report);
  await jest.advanceTimersByTimeAsync(1000);
  stopWatching();

  expect(report.mock.calls).toEqual([[true]]);
});
