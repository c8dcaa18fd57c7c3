import { api } from './client';

/** Both give `me`. */
export const putTrip = (trip) => api.put('/travel', trip);
export const deleteTrip = () => api.delete('/travel');
