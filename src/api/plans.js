import { api } from './client';

/** `near` is already the centre of a grid cell, never an exact position. */
export function fetchPlans({ near, ...params }, signal) {
  return api.get('/plans', { params: { ...params, near: near && `${near.lat},${near.lon}` }, signal });
}

export const fetchOwnPlans = () => api.get('/plans/mine');
export const fetchPlan = (id) => api.get(`/plans/${encodeURIComponent(id)}`);
export const savePlan = (id, plan) => (id ? api.put(`/plans/${id}`, plan) : api.post('/plans', plan));
/** `action` is 'join', 'leave' or 'cancel'. */
export const actOnPlan = (id, action) => api.post(`/plans/${id}/${action}`, {});
