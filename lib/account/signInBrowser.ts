import { createURL, parse } from 'expo-linking';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import type { SignInBrowser } from './signIn';

const ROUTE = 'sign-in';

const authSession: SignInBrowser = {
  redirect: () => createURL(ROUTE),
  async open(url) {
    const result = await openAuthSessionAsync(url, createURL(ROUTE), {
      preferEphemeralSession: true,
    });
    return result.type === 'success' ? parse(result.url).queryParams : null;
  },
};

/** A popup would be a newer tab and take over from this one, so the page itself goes. */
const sameTab: SignInBrowser = {
  redirect() {
    const { origin, pathname } = window.location;
    // The export is served under its base path, and Metro serves at the root.
    const base = process.env.EXPO_BASE_URL ?? '';
    return `${origin}${pathname.startsWith(base) ? base : ''}/${ROUTE}`;
  },
  open: (url) =>
    new Promise((resolve) => {
      // Back from the provider's page can bring this one back as it was left.
      window.addEventListener('pageshow', () => resolve(null), { once: true });
      window.location.assign(url);
    }),
};

export const signInBrowser = Platform.OS === 'web' ? sameTab : authSession;

/** Whether the provider's cookies outlive a sign-in. Only iOS has ephemeral sessions. */
export const keepsProviderSession = Platform.OS !== 'ios';

export const openProviderSignOut = (serverUrl: string) =>
  openBrowserAsync(`${serverUrl}/auth/provider/signout`);
