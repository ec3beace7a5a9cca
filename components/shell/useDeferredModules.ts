import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { reloadIfServerResponds } from '@/lib/webExport';
import type * as deferredModules from './deferredModules';

export type DeferredModules = typeof deferredModules;

const useLoadedModules = create<{ modules?: DeferredModules }>(() => ({}));

/** In a browser it rejects if the download fails, and may then be called again. */
export async function loadDeferredModules() {
  useLoadedModules.setState({ modules: await import('./deferredModules') });
}

/** `modules` is undefined until they are loaded. Unlike `React.lazy`, a failed load can be retried. */
export function useDeferredModules() {
  const modules = useLoadedModules((state) => state.modules);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!modules) loadDeferredModules().catch(() => setHasFailed(true));
  }, [modules]);

  function retry() {
    setHasFailed(false);
    // A server that responds but lacks the chunk has a newer release, with other chunk names.
    loadDeferredModules()
      .catch(reloadIfServerResponds)
      .catch(() => setHasFailed(true));
  }

  return { modules, hasFailed, retry };
}
