import { randomUUID } from 'node:crypto';
import { createWriteStream, openAsBlob } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';

import { fingerprint } from './fingerprint.js';

export async function fetchFromPublisher(url) {
  const response = await fetch(url).catch(({ cause, message }) => {
    throw new Error(`can't reach ${new URL(url).host} (${cause?.code ?? cause?.message ?? message})`);
  });
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  return response;
}

/** Brings one file into the folder, unpacked, and gives its fingerprint. Nothing is kept if its hash is wrong. */
export async function downloadInto(folder, { url, sha256 }, onProgress) {
  const response = await fetchFromPublisher(url);
  const total = Number(response.headers.get('content-length'));
  async function* counted(chunks) {
    let received = 0;
    for await (const chunk of chunks) {
      onProgress((received += chunk.length), total);
      yield chunk;
    }
  }

  const partial = join(folder.path, `${randomUUID()}.part`);
  try {
    const unpacking = url.endsWith('.gz') ? [createGunzip()] : [];
    await pipeline(response.body, counted, ...unpacking, createWriteStream(partial)).catch((error) => {
      throw new Error(`${url} wasn't saved whole (${error.message})`);
    });
    const file = await fingerprint(await openAsBlob(partial));
    if (sha256 && file.sha256 !== sha256) throw new Error(`${url} has the SHA-256 ${file.sha256}, not ${sha256}`);
    await rename(partial, folder.pathOf(file));
    return file;
  } finally {
    await rm(partial, { force: true });
  }
}
