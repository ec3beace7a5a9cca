/** Stand-ins for the native modules that jest-expo does not cover. */
import { jest } from '@jest/globals';
import { Dimensions } from 'react-native';

// React Native's default for tests is 750 by 1334, which is a tablet.
Dimensions.set({ window: { ...Dimensions.get('window'), width: 390, height: 844 } });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheet'));

// The router's test library loads this mock, which lacks CSS animations. The real library runs here.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

jest.mock('expo-secure-store', () => {
  const { getItem, setItem, removeItem } = jest.requireMock(
    '@react-native-async-storage/async-storage',
  );
  return { getItemAsync: getItem, setItemAsync: setItem, deleteItemAsync: removeItem };
});
