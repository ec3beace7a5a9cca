import type { Score } from '@/core/match/sides';

/** Parses "25–20, 22–25". */
export const parseSets = (text: string): Score[] =>
  text.split(', ').map((set) => {
    const [A = 0, B = 0] = set.split('–').map(Number);
    return { A, B };
  });
