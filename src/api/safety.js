import { api } from './client';

/** Gives `{ notices }`: sentences that the blocker should read once. */
export const sendBlock = (userId) => api.post('/blocks', { userId });
export const sendReport = (report) => api.post('/reports', report);
export const fetchBlocks = (cursor) => api.get('/blocks', { params: { cursor } });
export const fetchPastMatches = (cursor) => api.get('/matches/past', { params: { cursor } });
export const removeBlock = (userId) => api.delete(`/blocks/${userId}`);
