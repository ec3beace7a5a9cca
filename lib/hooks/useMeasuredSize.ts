import { useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/**
 * The size, in whole points, of the view that takes `ref` and `onLayout`. It is undefined in the
 * first render, and is set before that render is painted.
 */
export function useMeasuredSize() {
  const ref = useRef<View>(null);
  const [size, setSize] = useState<Size>();

  useLayoutEffect(() => {
    const view = ref.current;
    if (view?.offsetWidth) setSize({ width: view.offsetWidth, height: view.offsetHeight });
  }, []);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const [width, height] = [Math.round(layout.width), Math.round(layout.height)];
    // On the web, a hidden screen has no size.
    if (width > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }

  return { ref, size, onLayout };
}
