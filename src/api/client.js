import { SECOND_MS } from '@tonight/rules/durations';
import { create, isCancel } from 'axios';

import { SERVER_URL } from './address';
import { noteServerTime } from './clock';
import { reachable } from './reachability';
import { forgetSession, session, suspension, turnedAwayAsMinor } from '../services/session';

const GATEWAY_FAILURES = [502, 503, 504];

/** Every failed call. `message` is a sentence to show as written; `status` is 0 when no answer came. */
export class ApiError extends Error {
  constructor({ code, message, field, status = 0 }) {
    super(message);
    Object.assign(this, { code, field, status });
  }

  /** The server said no, so sending the same again won't help. */
  get refused() {
    return this.status >= 400 && this.status < 500;
  }
}

function describe({ code, response }) {
  if (response?.data?.message) return { ...response.data, status: response.status };
  if (code === 'ETIMEDOUT') return { code: 'timeout', message: 'That took too long. Try again.' };
  if (!response || GATEWAY_FAILURES.includes(response.status)) {
    return { code: 'offline', message: "Can't reach Tonight. Check your connection and try again." };
  }
  return { code: 'failed', message: 'Something went wrong on our side. Try again.', status: response.status };
}

const bearer = () => session.get() && `Bearer ${session.get().token}`;

/** Calls resolve to the reply's body, and reject with an ApiError. */
export const api = create({
  baseURL: SERVER_URL,
  timeout: 15 * SECOND_MS,
  transitional: { clarifyTimeoutError: true },
});

// Synchronous, so that a call is always sent as the account that made it.
api.interceptors.request.use(
  (request) => {
    if (bearer()) request.headers.Authorization = bearer();
    return request;
  },
  null,
  { synchronous: true },
);

api.interceptors.response.use(
  ({ data, headers }) => {
    reachable.set(true);
    if (headers['server-time']) noteServerTime(headers['server-time']);
    return data;
  },
  async (failure) => {
    if (isCancel(failure)) throw failure;
    const error = new ApiError(describe(failure));
    if (error.code !== 'timeout') reachable.set(error.code !== 'offline');
    if (error.code === 'underage') turnedAwayAsMinor.set(true);
    // A late refusal of an earlier account's call says nothing about this one.
    if (bearer() && failure.config?.headers.Authorization === bearer()) {
      if (error.status === 401 || error.code === 'underage') await forgetSession();
      if (error.code === 'suspended') suspension.set(error.message);
    }
    throw error;
  },
);
