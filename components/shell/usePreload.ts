import { useGlobalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { LANGUAGES } from '@/lib/i18n/languages';
import { importCatalogue } from '@/lib/i18n/loadLanguage';
import { installServiceWorker } from '@/lib/webExport';
import { loadChosenLanguage } from '@/store/useSettings';
import { loadDeferredModules } from './useDeferredModules';

/** Lets the first screen finish its layout. */
const START_DELAY_MS = 500;
const RETRY_DELAY_MS = 10_000;

/** Resolves to whether nothing is left to download. */
async function preload() {
  const [isInstalled] = await Promise.all([installServiceWorker(), loadChunks()]);
  return isInstalled;
}

async function loadChunks() {
  await loadDeferredModules();
  await loadChosenLanguage();
  // A phone has every catalogue in its bundle.
  if (Platform.OS === 'web') await Promise.all(LANGUAGES.map(importCatalogue));
}

/** Loads in the background what the first screen did not need, so that all of it works offline. */
export function usePreload() {
  // The address holds a pass's secret until its requests, which go first, have ended.
  const isJoiningPass = !!useGlobalSearchParams()['#'];

  useEffect(() => {
    if (isJoiningPass) return;
    let isCancelled = false;
    let timer = setTimeout(run, START_DELAY_MS);
    async function run() {
      const isComplete = await preload().catch(() => false);
      if (!isComplete && !isCancelled) timer = setTimeout(run, RETRY_DELAY_MS);
    }
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [isJoiningPass]);
}
