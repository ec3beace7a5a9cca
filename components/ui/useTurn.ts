import { createContext, use, useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

/** A few frames. A modal that is unmounted cannot report that it has gone. */
const CLOSING_MS = 60;

/** The id of the layer that a new one opens over, or null over a screen. */
export const LayerBelow = createContext<string | null>(null);

const useQueue = create<{ id: string; below: string | null }[]>(() => []);

/**
 * Whether a layer may open yet. iOS shows one modal over each thing, and refuses another until that
 * one has gone. React Native never asks again, and the unseen modal then swallows every tap.
 */
export function useTurn(id: string) {
  const below = use(LayerBelow);
  const takesTurns = Platform.OS === 'ios';

  useLayoutEffect(() => {
    if (!takesTurns) return;
    const place = { id, below };
    const leave = () => useQueue.setState((all) => all.filter((each) => each !== place), true);
    useQueue.setState((all) => [...all, place], true);
    return () => void setTimeout(leave, CLOSING_MS);
  }, [takesTurns, id, below]);

  return useQueue((all) => !takesTurns || all.find((each) => each.below === below)?.id === id);
}
