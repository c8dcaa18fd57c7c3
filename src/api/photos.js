import { MINUTE_MS } from '@tonight/rules/durations';

import { api } from './client';
import { fileForm } from './fileForm';

export const fetchOwnPhotos = () => api.get('/media/photos');

export async function sendPhoto(uri) {
  const form = await fileForm({ uri, name: 'photo.jpg', type: 'image/jpeg' });
  // A photo on a weak signal needs longer than other calls.
  return api.post('/media/photo', form, { timeout: MINUTE_MS, headers: { 'Content-Type': 'multipart/form-data' } });
}
