// Goes through the running server, because the embedded database has room for one process only.
const [email, tier, days] = process.argv.slice(2);
const { OPERATOR_TOKEN, HOST = '127.0.0.1', PORT = 3000, PUBLIC_URL = `http://${HOST}:${PORT}` } = process.env;

function stop(message) {
  console.error(message);
  process.exit(1);
}

if (!(Number(days) >= 0 && Number(days) <= 36_500)) stop('Usage: npm run grant -- EMAIL gold|platinum|silver DAYS');
if (!OPERATOR_TOKEN) stop("Set OPERATOR_TOKEN to the running server's token.");

const response = await fetch(new URL('/operator/entitlements', PUBLIC_URL), {
  method: 'POST',
  headers: { authorization: `Bearer ${OPERATOR_TOKEN}`, 'content-type': 'application/json' },
  body: JSON.stringify({ email, tier: tier.toLowerCase(), expiresAt: new Date(Date.now() + days * 86_400_000) }),
}).catch(() => stop(`No server answers at ${PUBLIC_URL}. Start it, or set PUBLIC_URL.`));

const reply = await response.json();
if (!response.ok) stop(reply.message);
console.log(`${email} is on ${reply.tier}${reply.tierEndsAt ? ` until ${reply.tierEndsAt}` : ''}.`);
