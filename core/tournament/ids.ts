import type { Fixture, Tournament } from '@/core/schemas/tournament';

const INDEX_AT = 9;

const digitsOf = (id: string, at: number) => parseInt(id.slice(at, at + 4), 16);

/** Flips bits in four of a UUID's random digits. Hashing 5,000 ids would take far longer. */
function flipBits(id: string, at: number, mask: number): string {
  const digits = (digitsOf(id, at) ^ mask).toString(16).padStart(4, '0');
  return id.slice(0, at) + digits + id.slice(at + 4);
}

export const nthFixtureId = (scheduleId: string, index: number) =>
  flipBits(scheduleId, INDEX_AT, index + 1);

export const indexInDraw = (scheduleId: string, fixtureId: string) =>
  (digitsOf(scheduleId, INDEX_AT) ^ digitsOf(fixtureId, INDEX_AT)) - 1;

/** The same on every device, so two that start one fixture write to one match. */
export const matchIdOf = (fixtureId: string) => flipBits(fixtureId, 0, 0xffff);

/** Undefined for a match of a discarded schedule, which is an ordinary match from then on. */
export function fixtureOfMatch({ schedule }: Tournament, matchId: string): Fixture | undefined {
  const fixtureId = matchIdOf(matchId); // Flipping twice gives the first id back.
  return schedule?.fixtures.find(({ id }) => id === fixtureId);
}
