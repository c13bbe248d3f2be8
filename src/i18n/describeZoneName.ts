import type { Zone } from '../lib/watch/zone';
import type { Translator } from './translator';

/** An unnamed zone is numbered by its index in `zones`. */
export function getZoneLabel({ t }: Translator, zone: Zone, zones: readonly Zone[]): string {
  const number = zones.indexOf(zone) + 1;
  return zone.name || t(zone.sector ? 'zones.numberedSector' : 'zones.numberedArea', { number });
}
