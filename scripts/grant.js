// Goes through the running server, because the embedded database has room for one process only.
import { isIPv6 } from 'node:net';

const [email, tier, days] = process.argv.slice(2);
// As for the server, an empty setting counts as unset.
const setting = (name) => process.env[name]?.trim();
const host = setting('HOST') || '127.0.0.1';
const address = setting('PUBLIC_URL') || `http://${isIPv6(host) ? `[${host}]` : host}:${setting('PORT') || 3000}`;

function stop(message) {
  console.error(message);
  process.exit(1);
}

if (!/^\d{1,5}(\.\d+)?$/.test(days)) stop('Usage: npm run grant -- EMAIL gold|platinum|silver DAYS');
if (!setting('OPERATOR_TOKEN')) stop("Set OPERATOR_TOKEN to the running server's token.");

async function grant() {
  const response = await fetch(new URL('/operator/entitlements', address), {
    method: 'POST',
    headers: { authorization: `Bearer ${setting('OPERATOR_TOKEN')}`, 'content-type': 'application/json' },
    body: JSON.stringify({ email, tier: tier.toLowerCase(), expiresAt: new Date(Date.now() + days * 86_400_000) }),
  });
  return { ok: response.ok, reply: await response.json() };
}

const { ok, reply } = await grant().catch(() =>
  stop(`Tonight doesn't answer at ${address}. Start it, or set PUBLIC_URL.`),
);
if (!ok) stop(reply.message);
console.log(`${email} is on ${reply.tier}${reply.tierEndsAt ? ` until ${reply.tierEndsAt}` : ''}.`);
