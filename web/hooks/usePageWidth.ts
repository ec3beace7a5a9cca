import { useSyncExternalStore } from 'react';

function subscribeToResize(onResize: () => void) {
  addEventListener('resize', onResize);
  return () => removeEventListener('resize', onResize);
}

/** The width of the viewport without its scroll bar. It is 0 on the server and during hydration. */
export const usePageWidth = () =>
  useSyncExternalStore(
    subscribeToResize,
    () => document.documentElement.clientWidth,
    () => 0,
  );
