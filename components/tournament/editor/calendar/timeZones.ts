import { rawTimeZones } from '@vvo/tzdb';
import { dotted } from '@/lib/i18n/text';

const PLACES = new Map(
  rawTimeZones.map((zone) => [zone.name, dotted(zone.countryName, zone.mainCities.join(', '))]),
);

const LINE_BREAK_OPPORTUNITY = '\u200B';

/** The chosen zone comes first, also if the device calls it by an older name. */
export const timeZoneOptions = (chosen: string) =>
  [...new Set([chosen, ...[...PLACES.keys()].sort()])].map((zone) => ({
    value: zone,
    label: zone.replaceAll('_', ' ').replaceAll('/', `/${LINE_BREAK_OPPORTUNITY}`),
    hint: PLACES.get(zone),
  }));
