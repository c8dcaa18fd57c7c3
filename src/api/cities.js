import { api } from './client';

/** Gives `{ city, alternatives }`; `city` is null far from any. */
export const cityAt = ({ lat, lon }) => api.post('/cities/locate', { lat, lon });

/** `near` goes into an address, which proxies log, so it is cut to about 10 km. */
export function citiesNamed(text, { near, districts, signal }) {
  const params = { q: text, districts, near: near ? `${near.lat.toFixed(1)},${near.lon.toFixed(1)}` : undefined };
  return api.get('/cities', { params, signal });
}
