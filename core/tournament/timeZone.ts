// Generated from @vvo/tzdb, whose full data is too large for the public pages.
// Regenerate it with `npx vitest run test/core/tournament/timeZone.test.ts --update`.
import TIME_ZONE_GROUPS from './timeZoneGroups.json';

const resolvedNames = new Map<string, string>();

function isSupportedByIntl(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const listEquivalentNames = (timeZone: string) =>
  TIME_ZONE_GROUPS.map((group) => group.split(' ')).find((names) => names.includes(timeZone)) ?? [];

/**
 * The name under which this runtime's Intl supports `timeZone`, such as Europe/Kiev for Europe/Kyiv
 * on an older Android. Returns undefined if it supports no equivalent name.
 */
export function resolveTimeZone(timeZone: string): string | undefined {
  const cached = resolvedNames.get(timeZone);
  if (cached) return cached;
  const resolved = isSupportedByIntl(timeZone)
    ? timeZone
    : listEquivalentNames(timeZone).find(isSupportedByIntl);
  if (resolved) resolvedNames.set(timeZone, resolved);
  return resolved;
}

export const isKnownTimeZone = (timeZone: string) => resolveTimeZone(timeZone) !== undefined;
