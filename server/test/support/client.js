import { setTimeout as pause } from 'node:timers/promises';

import { io } from 'socket.io-client';

/** Waits for `check()` to give something truthy, and gives it. */
export async function eventually(check, timeoutMs = 10_000) {
  for (const deadline = performance.now() + timeoutMs; performance.now() < deadline; await pause(20)) {
    const result = await check();
    if (result) return result;
  }
  throw new Error(`Still not true after ${timeoutMs} ms: ${check}`);
}

/**
 * Calls the server over HTTP. `get`, `post`, `put`, `patch` and `delete` give `{ status, body, headers }`;
 * the same five under `ok` give the body, and throw on a refusal.
 */
export function createClient(url, token) {
  async function request(method, path, payload) {
    const isJson = payload !== undefined && !(payload instanceof FormData);
    const response = await fetch(new URL(path, url), {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(payload) : payload,
    });
    const gaveJson = response.headers.get('content-type')?.includes('json');
    const body = gaveJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, body, headers: response.headers };
  }

  const client = { token, request, ok: {} };
  for (const name of ['get', 'post', 'put', 'patch', 'delete']) {
    client[name] = (path, payload) => request(name.toUpperCase(), path, payload);
    client.ok[name] = async (path, payload) => {
      const { status, body } = await client[name](path, payload);
      if (status >= 300) throw new Error(`${name} ${path} gave ${status}: ${JSON.stringify(body)}`);
      return body;
    };
  }

  client.upload = (path, bytes, fileName = 'upload') => {
    const form = new FormData();
    form.append('file', new Blob([bytes]), fileName);
    return client.post(path, form);
  };

  /** A connected socket. `heard(event)` lists that event's payloads so far. Rejects if the server refuses. */
  client.connect = async () => {
    const socket = io(url, { transports: ['websocket'], auth: { token }, reconnection: false, forceNew: true });
    const events = [];
    socket.onAny((name, payload) => events.push({ name, payload }));
    socket.heard = (name) => events.filter((event) => event.name === name).map(({ payload }) => payload);
    await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
    return socket;
  };
  return client;
}
