import { SECOND_MS } from '@tonight/rules/durations';

import { api, ApiError } from './client';
import { fileForm } from './fileForm';

const STALL_MS = 15 * SECOND_MS;

/** A chat that has closed is an answer, not an error, so that it replaces whatever is cached. */
const whenGone = (answer) => (error) => {
  if (error.status === 404) return answer;
  throw error;
};

export const fetchInbox = (cursor) => api.get('/chats', { params: { cursor } });
export const fetchThread = (id) => api.get(`/chats/${id}`).catch(whenGone(null));
export const fetchHistory = (id, cursor) =>
  api.get(`/chats/${id}/messages`, { params: { cursor } }).catch(whenGone({ messages: [], nextCursor: null }));
export const sendReadMark = (id, until) => api.post(`/chats/${id}/read`, { until });
export const sendUnmatch = (id) => api.delete(`/matches/${id}`);

/** A large file may take minutes, so this times out only after 15 s without progress. */
export async function postVideo(uri, { signal, onProgress }) {
  const request = new AbortController();
  const abort = () => request.abort();
  let stall;
  function progressed() {
    clearTimeout(stall);
    stall = setTimeout(abort, STALL_MS);
  }
  const form = await fileForm({ uri, name: 'video.mp4', type: 'video/mp4' });
  signal.addEventListener('abort', abort);
  if (signal.aborted) abort();
  progressed();
  try {
    return await api.post('/media/video', form, {
      timeout: 0,
      signal: request.signal,
      onUploadProgress({ progress = 0 }) {
        progressed();
        onProgress(progress);
      },
    });
  } catch (error) {
    throw request.signal.aborted ? new ApiError({ code: 'timeout', message: 'The upload stalled.' }) : error;
  } finally {
    clearTimeout(stall);
    signal.removeEventListener('abort', abort);
  }
}
