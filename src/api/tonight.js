import { api } from './client';

export const putStatus = (change) => api.put('/status', change);
export const fetchFeedPage = (params, signal) => api.get('/feed', { params, signal });
export const fetchCounts = ({ signal }) => api.get('/feed/counts', { signal });
export const fetchPingedYou = ({ signal }) => api.get('/pings', { signal });
export const fetchPerson = (id, signal) => api.get(`/people/${encodeURIComponent(id)}`, { signal });
export const postPing = (toId) => api.post('/pings', { toId });
