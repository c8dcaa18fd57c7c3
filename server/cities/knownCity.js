import { loadGazetteer } from './gazetteer.js';
import { invalid } from '../platform/refusal.js';

export async function knownCity(cityId) {
  const city = (await loadGazetteer()).byId(cityId);
  if (!city) throw invalid('Choose a city from the suggestions.', 'cityId');
  return city;
}
