import { api } from './client';

/** Gives `{ tier, expiresAt, expired }`; `expired` is the paid tier that a Silver member last held. */
export const fetchEntitlement = () => api.get('/billing/entitlement');
export const sendTestPurchase = (tier) => api.post('/billing/purchase', { tier });
