import { api } from './client';

export const fetchConfig = () => api.get('/config');
export const requestCode = (email) => api.post('/auth/code', { email });
export const beginProviderSignIn = (provider, platform) => api.post('/auth/provider', { provider, platform });
export const proveIdentity = (proof) => api.post('/auth/signin', proof);
export const revokeToken = () => api.post('/auth/signout', {});
export const fetchMe = () => api.get('/me');
export const eraseMe = () => api.delete('/me');
export const passAgeGate = (answer) => api.post('/age', answer);
export const putProfile = (profile) => api.post('/profile', profile);
export const patchProfile = (changes) => api.patch('/profile', changes);
