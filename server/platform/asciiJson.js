// The feed writes its JSON as ASCII text, whose length is its size and whose bytes are a plain copy. One character
// outside ASCII would double the whole reply in memory and slow its encoding.

const escaped = (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

export const asciiJson = (value) => JSON.stringify(value).replace(/[^\0-\x7f]/g, escaped);

/** Writes straight to the response: `reply.send` would scan the text twice, and a Buffer adds work for the collector. */
export function sendAsciiJson(reply, json) {
  // That skips the reply's schema, so tests send it back through.
  if (reply.server.settings?.checkReplies) return void reply.send(JSON.parse(Buffer.from(json, 'latin1')));
  reply.header('content-type', 'application/json; charset=utf-8').header('content-length', json.length).hijack();
  // Requests that shared a catch-up are all worked out first and then all written, since each write to a socket
  // empties the processor's caches.
  Promise.resolve().then(() => reply.raw.writeHead(200, reply.getHeaders()).end(json, 'latin1'));
}
