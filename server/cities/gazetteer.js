import { createLocator } from './locate.js';
import { textAt } from './packedTexts.js';
import { createSearch } from './search.js';
import { readTable } from './tableFile.js';
import { zonesAt } from './zones.js';

function createGazetteer(table) {
  const { places, areas, zones } = table;
  const townsAt = createLocator(table);
  const placesNamed = createSearch(table);
  const degrees = (stored) => Math.round(stored * 1e4) / 1e4;

  function cityOf(place) {
    const { region, country, countryName } = areas[places.area[place]];
    const town = places.town[place];
    return {
      id: String(places.id[place]),
      name: textAt(places.name, place),
      region: town === place ? region : textAt(places.name, town),
      country,
      countryName,
      lat: degrees(places.lat[place]),
      lon: degrees(places.lon[place]),
      timezone: zones[places.zone[place]],
    };
  }

  function locate(point) {
    const [city = null, ...alternatives] = townsAt(point).map(cityOf);
    return { city, alternatives };
  }

  return {
    /** The town that a local would name, or null far from any, and up to two others. */
    locate,

    /** Best first. A district's name finds its city, or with `districts` the district itself. */
    search: (text, options = {}) => placesNamed(text, options).map(cityOf),

    byId(id) {
      const place = /^[1-9]\d*$/.test(id) ? places.id.indexOf(Number(id)) : -1;
      return place < 0 ? undefined : cityOf(place);
    },

    zoneAt(point) {
      const found = zonesAt(point);
      const ofTown = found.length > 1 && locate(point).city?.timezone;
      return found.includes(ofTown) ? ofTown : found[0];
    },
  };
}

let loading;

/** The process's one gazetteer. The first call after an install prepares its table. */
export async function loadGazetteer() {
  loading ??= readTable().then(createGazetteer);
  return loading;
}
