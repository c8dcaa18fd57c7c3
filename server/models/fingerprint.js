import { createHash } from 'node:crypto';

import { PART_BYTES } from '@tonight/rules/models';

/** How a file is listed: its size, its SHA-256 and that of each of its parts. */
export async function fingerprint(blob) {
  const whole = createHash('sha256');
  const partHashes = [];
  for (let at = 0; at < blob.size; at += PART_BYTES) {
    const part = Buffer.from(await blob.slice(at, at + PART_BYTES).arrayBuffer());
    whole.update(part);
    partHashes.push(createHash('sha256').update(part).digest('hex'));
  }
  return { sha256: whole.digest('hex'), bytes: blob.size, partHashes };
}
