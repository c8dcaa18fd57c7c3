import { api } from './client';

export const fetchQueue = (cursor) => api.get('/moderation/reports', { params: { cursor } });
export const decideReport = (id, action) => api.post(`/moderation/reports/${id}`, { action });
export const fetchSuspensions = (cursor) => api.get('/moderation/suspensions', { params: { cursor } });
export const endSuspension = (id) => api.delete(`/moderation/suspensions/${id}`);
