import { find, setCache } from 'geo-tz/all';
import { LRUCache } from 'lru-cache';

// geo-tz reads the outlines near a border from disk, and would otherwise keep them all.
setCache({ store: new LRUCache({ max: 8 }) });

/** Usually one IANA zone; two where the ground is disputed, and an `Etc/` zone at sea. */
export const zonesAt = ({ lat, lon }) => find(lat, lon);
