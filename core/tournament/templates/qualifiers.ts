import type { Source } from '@/core/schemas/fixture';
import { groupBy, range } from '../lists';
import { BYE } from '../sources';
import { listSeedLines } from '../stages/seeding';

/** One group's lines in the draw, by place. */
type Lines = number[];

const getMeetingRound = (line: number, other: number) => 32 - Math.clz32(line ^ other);

/** The later a group's teams would meet, the higher. */
function getSpread(lines: Lines): number {
  let spread = 0;
  for (const line of lines) for (const other of lines) spread += getMeetingRound(line, other);
  return spread;
}

/** Pairs each line with the nearest that is left, so that any part of the draw has one odd line at most. */
function pairNeighbours(lines: number[]): Map<number, number> {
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
  const neighbours = pairNeighbours(both);
  const getCounterpart = (line: number) =>
    both[(both.indexOf(line) + one.length) % both.length] ?? line;
  const dealt = new Set<number>();
  for (let line of one) {
    while (!dealt.has(line) && !dealt.has(getCounterpart(line))) {
      dealt.add(line);
      line = neighbours.get(getCounterpart(line)) ?? line;
    }
  }
  const first = one.map((line) => (dealt.has(line) ? line : getCounterpart(line)));
  return [first, first.map(getCounterpart)];
}

/** Evens out every two groups, in place. Once that gains nothing, no draw has later rematches. */
function evenOut(groups: Lines[], widest: number): boolean {
  let gained = false;
  for (const at of groups.keys()) {
    for (const [to, other] of groups.entries()) {
      const one = groups[at] ?? other;
      if (getSpread(one) === widest) break;
      if (one === other) continue;
      const shared = shareEvenly(one, other);
      if (getSpread(shared[0]) + getSpread(shared[1]) <= getSpread(one) + getSpread(other))
        continue;
      [groups[at], groups[to]] = shared;
      gained = true;
    }
  }
  return gained;
}

export interface Qualifiers {
  stageId: string;
  groupCount: number;
  /** The places that qualify from every group. */
  places: number[];
  /** The entries seeded above and below those, best first. */
  higher?: Source[];
  lower?: Source[];
}

const isSameGroup = (a?: Source, b?: Source) =>
  a?.kind === 'place' && b?.kind === 'place' && a.group === b.group;

/**
 * A padded draw of `qualifiers`. Higher places meet lower ones, byes go by place and then by group,
 * and teams of one group meet again as late as those two rules allow.
 */
export function drawQualifiers({
  stageId,
  groupCount,
  places,
  higher = [],
  lower = [],
}: Qualifiers): Source[] {
  const firstLowerSeed = higher.length + groupCount * places.length;
  const entryCount = firstLowerSeed + lower.length;
  const seeds = listSeedLines(entryCount);
  const groups = range(groupCount).map((group) =>
    places.map((_, index) => seeds.indexOf(higher.length + index * groupCount + group)),
  );
  const widest = getSpread(places.map((_, seed) => seeds.indexOf(seed)));
  while (evenOut(groups, widest));

  // The groups get their letters last, so that those with one more bye come first.
  const countByes = (lines: Lines) =>
    lines.filter((line) => (seeds[line ^ 1] ?? 0) >= entryCount).length;
  const draw = seeds.map((seed): Source => higher[seed] ?? BYE);
  groups
    .sort((a, b) => countByes(b) - countByes(a))
    .forEach((lines, group) =>
      places.forEach(
        (place, index) => (draw[lines[index] ?? 0] = { kind: 'place', stageId, group, place }),
      ),
    );

  const freeLines = lower.map((_, index) => seeds.indexOf(firstLowerSeed + index));
  for (const entry of lower) {
    const index = freeLines.findIndex((line) => !isSameGroup(entry, draw[line ^ 1]));
    for (const line of freeLines.splice(Math.max(0, index), 1)) draw[line] = entry;
  }
  return draw;
}
