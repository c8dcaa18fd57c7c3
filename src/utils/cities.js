/** "Bavaria, Germany": what tells a city from others of its name. */
export function cityQualifier({ name, region, country, countryName }) {
  return [region !== name && region, countryName ?? country].filter(Boolean).join(', ');
}
