const DELAY_THRESHOLD_MS = 2000;

/** Detects pending events of which none has been acknowledged for `DELAY_THRESHOLD_MS`. */
export function createDelayTimer(onDelayed: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let previousCount = 0;
  let isDelayed = false;

  function markDelayed() {
    isDelayed = true;
    onDelayed();
  }

  return {
    isDelayed: () => isDelayed,

    setPendingCount(count: number) {
      if (count < previousCount) {
        clearTimeout(timer);
        timer = undefined;
      }
      if (count > 0) timer ??= setTimeout(markDelayed, DELAY_THRESHOLD_MS);
      else isDelayed = false;
      previousCount = count;
    },
  };
}
