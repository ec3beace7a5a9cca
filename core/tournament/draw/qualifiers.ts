import type { Source } from '@/core/schemas/tournament';
import { groupBy, range } from '../lists';
import { seedLines } from './knockout';
import { BYE } from './sheet';

/** One group's lines in the draw, by place. */
type Lines = number[];

const meetingRound = (line: number, other: number) => 32 - Math.clz32(line ^ other);

/** The later a group's teams would meet, the higher. */
function spreadOf(lines: Lines): number {
  let spread = 0;
  for (const line of lines) for (const other of lines) spread += meetingRound(line, other);
  return spread;
}

/** Pairs each line with the nearest that is left, so that any part of the draw has one odd line at most. */
function neighboursAmong(lines: number[]): Map<number, number> {
  const neighbours = new Map<number, number>();
  for (let round = 1; neighbours.size < lines.length; round++) {
    const single = lines.filter((line) => !neighbours.has(line));
    for (const [one = 0, other] of groupBy(single, (line) => line >> round).values()) {
      if (other !== undefined) neighbours.set(one, other).set(other, one);
    }
  }
  return neighbours;
}

/**
 * Deals two groups' lines out again so that each has half of those in any part of the draw.
 * Neighbours must go to different groups, and so must the two lines of a place. Those two rules
 * link the lines into rings, which are dealt alternately.
 */
function shareEvenly(one: Lines, other: Lines): [Lines, Lines] {
  const both = [...one, ...other];
  const neighbours = neighboursAmong(both);
  const rivalOf = (line: number) => both[(both.indexOf(line) + one.length) % both.length] ?? line;
  const dealt = new Set<number>();
  for (let line of one) {
    while (!dealt.has(line) && !dealt.has(rivalOf(line))) {
      dealt.add(line);
      line = neighbours.get(rivalOf(line)) ?? line;
    }
  }
  const first = one.map((line) => (dealt.has(line) ? line : rivalOf(line)));
  return [first, first.map(rivalOf)];
}

/** Evens out every two groups, in place. Once that gains nothing, no draw has later rematches. */
function evenOut(groups: Lines[], widest: number): boolean {
  let gained = false;
  for (const at of groups.keys()) {
    for (const [to, other] of groups.entries()) {
      const one = groups[at] ?? other;
      if (spreadOf(one) === widest) break;
      if (one === other) continue;
      const shared = shareEvenly(one, other);
      if (spreadOf(shared[0]) + spreadOf(shared[1]) <= spreadOf(one) + spreadOf(other)) continue;
      [groups[at], groups[to]] = shared;
      gained = true;
    }
  }
  return gained;
}

/**
 * A padded draw of each group's first places. Higher places meet lower ones, byes go by place and
 * then by group, and teams of one group meet again as late as those two rules allow.
 */
export function qualifiersDraw(groupCount: number, advancing: number): Source[] {
  const entrants = groupCount * advancing;
  const seeds = seedLines(entrants);
  const groups = range(groupCount).map((group) =>
    range(advancing).map((place) => seeds.indexOf(place * groupCount + group)),
  );
  const widest = spreadOf(range(advancing).map((seed) => seeds.indexOf(seed)));
  while (evenOut(groups, widest));

  // The groups get their letters last, so that those with one more bye come first.
  const byesOf = (lines: Lines) =>
    lines.filter((line) => (seeds[line ^ 1] ?? 0) >= entrants).length;
  const field = seeds.map(() => BYE);
  groups
    .sort((a, b) => byesOf(b) - byesOf(a))
    .forEach((lines, group) =>
      lines.forEach((line, index) => (field[line] = { kind: 'place', group, place: index + 1 })),
    );
  return field;
}
