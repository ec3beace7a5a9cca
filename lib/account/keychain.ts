import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';
import type { SecretStorage } from './secrets';

/** A browser has no keychain, only the storage of the page's origin. */
export const keychain: SecretStorage =
  Platform.OS === 'web'
    ? AsyncStorage
    : { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync };
