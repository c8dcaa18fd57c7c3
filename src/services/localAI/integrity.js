import { PART_BYTES } from '@tonight/rules/models';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { openFile, readPart, removeFile } from './files';

const hex = (buffer) => Array.from(new Uint8Array(buffer), (byte) => byte.toString(16).padStart(2, '0')).join('');

export const isPresent = async (file) => (await openFile(file))?.size === file.bytes;

async function matches(stored, { bytes, partHashes }) {
  if (stored.size !== bytes) return false;
  for (const [index, hash] of partHashes.entries()) {
    const start = index * PART_BYTES;
    const part = await readPart(stored, start, Math.min(PART_BYTES, bytes - start));
    if (hex(await digest(CryptoDigestAlgorithm.SHA256, part)) !== hash) return false;
  }
  return true;
}

/** A damaged model aborts its engine or gives wrong words, so a file that fails is deleted, and this throws. */
export async function openVerified(file) {
  const stored = await openFile(file);
  if (stored && (await matches(stored, file))) return stored;
  await removeFile(file);
  throw new Error('A model file is damaged.');
}
