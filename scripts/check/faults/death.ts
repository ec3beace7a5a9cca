import type { Page } from '@playwright/test';
import type { Stored } from './phone';

/** The app dies at whichever of these comes first. */
interface Fate {
  /** Each key that is written or removed is two steps: just before it lands, and just after. */
  atStep: number;
  /** Only the keys that contain this text count as steps. */
  keyFilter: string;
  msAfterFirstTap: number;
}

/** The screen and the storage at the moment of death. */
export interface Remains {
  path: string;
  /** Of both teams together. */
  points: number;
  stored: Stored;
  /** The key whose write the kill hit, if any. */
  interruptedKey?: string;
}

/** It is text, because tsx puts helpers into functions that a page does not have. */
const script = ({ atStep, keyFilter, msAfterFirstTap }: Fate) => `{
  let steps = 0;
  let isDead = false;
  window.pointsShown = () => [...document.querySelectorAll('[aria-label^="Point, "]')]
    .reduce((sum, half) => sum + Number(/\\d+/.exec(half.ariaLabel)), 0);
  window.remains = new Promise((resolve) => {
    window.die = (interruptedKey) => {
      isDead = true;
      resolve({ path: location.pathname, points: pointsShown(), stored: { ...localStorage }, interruptedKey });
    };
  });
  const step = (key) => {
    if (key.includes('${keyFilter}') && steps++ === ${atStep}) die(key);
    if (isDead) throw new Error('The app is dead');
  };
  for (const name of ['setItem', 'removeItem']) {
    const write = Storage.prototype[name];
    Storage.prototype[name] = function (...values) {
      step(values[0]);
      write.apply(this, values);
      step(values[0]);
    };
  }
  addEventListener('pointerup', () => setTimeout(die, ${msAfterFirstTap}), { once: true, capture: true });
}`;

/** Launches the app and works it until it meets its fate, or else kills it at the end. */
export async function runUntilDead(
  page: Page,
  path: string,
  fate: Fate,
  work: () => Promise<void>,
) {
  await page.addInitScript(script(fate));
  await page.goto(path, { waitUntil: 'domcontentloaded' });
  const remains = page.evaluate<Remains>('remains');
  const working = work().then(() => page.evaluate('die()'));
  await Promise.race([remains, working]);
  const found = await remains;
  await page.close();
  await working.catch(() => {});
  return found;
}
