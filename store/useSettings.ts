import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales, type Locale } from 'expo-localization';
import * as z from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { err } from '@/core/result';
import { LANGUAGES, pickLanguage } from '@/lib/i18n/languages';
import { loadLanguage } from '@/lib/i18n/loadLanguage';
import { throwNotSaved, toResult } from '@/lib/errors';

export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;
export const THEMES = ['system', 'light', 'dark'] as const;

const settingsSchema = z.object({
  language: z.enum(LANGUAGE_CHOICES),
  theme: z.enum(THEMES),
  /** Conflict choices of this device that were overruled, and that the scorer has given up. */
  dismissedChoiceIds: z.array(z.string()).optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const useSettings = create<Settings>()(
  persist((): Settings => ({ language: 'system', theme: 'system' }), {
    name: 'settings',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored, defaults) => settingsSchema.catch(defaults).parse(stored),
    // The root layout reads them behind the splash screen.
    skipHydration: true,
  }),
);

export const resolveLanguage = (choice: Settings['language'], deviceLocales: Locale[]) =>
  choice === 'system' ? pickLanguage(deviceLocales.map((locale) => locale.languageTag)) : choice;

export const loadChosenLanguage = () =>
  loadLanguage(resolveLanguage(useSettings.getState().language, getLocales()));

export async function loadSettings() {
  await useSettings.persist.rehydrate();
  await loadChosenLanguage();
}

/** Applies at once. The outcome is that of storing it. */
export const changeSettings = (changes: Partial<Settings>) =>
  toResult(Promise.resolve(useSettings.setState(changes)).catch(throwNotSaved));

/** Keeps the current language if the new one cannot be downloaded. */
export const changeLanguage = (language: Settings['language']) =>
  loadLanguage(resolveLanguage(language, getLocales())).then(
    () => changeSettings({ language }),
    () => err('unreachable'),
  );
