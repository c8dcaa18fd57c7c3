import { createHmac, hkdfSync, randomBytes, timingSafeEqual } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export const secretFile = (dataDir) => join(dataDir, 'secret');

async function generatedSecret(dataDir) {
  const file = secretFile(dataDir);
  if (existsSync(file)) return readFile(file, 'utf8');
  const draft = `${file}.${randomBytes(6).toString('hex')}`;
  await writeFile(draft, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
  // Linking never replaces, so processes that start together end up with the same secret.
  await link(draft, file).catch((error) => {
    if (error.code !== 'EEXIST') throw error;
  });
  await rm(draft);
  return readFile(file, 'utf8');
}

/** Keys and keyed hashes, a separate one for each purpose, all from the one secret. */
export async function openSecrets({ secretKey, dataDir }) {
  const secret = secretKey ?? (await generatedSecret(dataDir));
  const keys = {};
  const key = (purpose) => (keys[purpose] ??= Buffer.from(hkdfSync('sha256', secret, '', purpose, 32)));
  return { key, hash: (purpose, text) => createHmac('sha256', key(purpose)).update(text).digest('base64url') };
}

export function sameSecret(given, expected) {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}
