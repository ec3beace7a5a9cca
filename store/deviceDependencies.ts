import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { Platform } from 'react-native';
import { v4 } from 'uuid';
import { keychain } from '@/lib/account/keychain';
import { signInBrowser } from '@/lib/account/signInBrowser';
import { createHttpApi } from '@/lib/api/httpApi';
import { serverAddress, watchConnection } from '@/lib/api/network';
import { measureLastEventAge } from '@/lib/eventAge';
import { takeOverTabs } from '@/lib/storage/tabs';
import type { Dependencies } from './dependencies';

const randomBytes = (length: number) => getRandomValues(new Uint8Array(length));

const serverAt = (address: string): Dependencies['server'] => ({
  api: createHttpApi(address),
  watchConnection: (report) => watchConnection(address, report),
});

export function createDeviceDependencies(): Dependencies {
  const address = serverAddress();
  return {
    storage: AsyncStorage,
    secrets: keychain,
    browser: signInBrowser,
    server: address ? serverAt(address) : undefined,
    now: () => Date.now(),
    measureLastEventAge,
    randomBytes,
    // expo-crypto's own randomUUID throws on a page served over plain http.
    newId: () => v4({ random: randomBytes(16) }),
    takeOverTabs:
      Platform.OS === 'web' ? (handlers) => takeOverTabs('rallybook', handlers) : undefined,
  };
}
