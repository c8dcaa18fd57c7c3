// Cities that locals name as one though their parts have codes of their own. By country and name: the codes of the
// regions or counties that make up the city, then how many km from the centre that holds, where they also cover
// other towns.
export const METROS = {
  'AE Dubai': [['03'], 35],
  'AR Buenos Aires': [['07']],
  'AT Vienna': [['09']],
  'BE Brussels': [['BRU']],
  'CH Zürich': [['ZH.112.261']],
  'CI Abidjan': [['93'], 15],
  'CL Santiago': [['12.131']],
  'CN Beijing': [['22'], 30],
  'CN Shanghai': [['23'], 35],
  'CU Havana': [['02']],
  'CZ Prague': [['52']],
  'DE Berlin': [['16']],
  'DE Hamburg': [['04']],
  'EG Cairo': [['11'], 20],
  'GB London': [['ENG.GLA']],
  'HK Hong Kong': [['']],
  'HU Budapest': [['05']],
  'ID Jakarta': [['04']],
  'IE Dublin': [['L.33']],
  'IN Delhi': [['07']],
  'IN Mumbai': [['16.518', '16.519']],
  'JP Tokyo': [['40'], 15],
  'KE Nairobi': [['05']],
  'KR Busan': [['10']],
  'KR Seoul': [['11']],
  'MC Monaco': [['']],
  'MO Macau': [['']],
  'MX Mexico City': [['09']],
  'MY Kuala Lumpur': [['14']],
  'NG Lagos': [['05'], 19],
  'NZ Auckland': [['E7'], 25],
  'PE Lima': [['LMA', '15.1501']],
  'RS Belgrade': [['SE.0'], 10],
  'RU Moscow': [['48'], 25],
  'RU Saint Petersburg': [['66'], 20],
  'SG Singapore': [['']],
  'TH Bangkok': [['40']],
  'TR Ankara': [['68'], 20],
  'TR Istanbul': [['34'], 40],
  'TW Taipei': [['04.TPE']],
  'US New York City': [['NY.005', 'NY.047', 'NY.061', 'NY.081', 'NY.085']],
  'US Washington': [['DC']],
  'VE Caracas': [['25', '15'], 13],
  'VN Ho Chi Minh City': [['20'], 25],
};

// How many of a place's administrative codes it takes to tell its municipality.
const COUNTRIES_BY_DEPTH = {
  2: 'AR AU BR CO DK GB HR ID IS JP MX NL NO NZ PT RO SE',
  3: 'AT CA CH CL CZ ES FI GR IT PH PL SK ZA',
  4: 'BE DE FR',
};
const DEPTHS = new Map(
  Object.entries(COUNTRIES_BY_DEPTH).flatMap(([depth, list]) => list.split(' ').map((code) => [code, Number(depth)])),
);

/** A key that the places of one municipality share, if the codes tell. */
export function municipalityOf({ country, admin }) {
  const depth = DEPTHS.get(country);
  return depth && admin[depth - 1] ? [country, ...admin.slice(0, depth)].join('.') : undefined;
}
