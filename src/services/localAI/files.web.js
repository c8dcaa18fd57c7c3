import { api } from '../../api/client';
import { modelFilePath } from '../../api/models';

const shelf = () => caches.open('tonight-models');

// Browsers give storage and hashing only to HTTPS pages and to localhost.
export const canKeepFiles = () => 'caches' in window;

export async function openFile(file) {
  return (await (await shelf()).match(modelFilePath(file)))?.blob();
}

export async function readPart(blob, start, length) {
  return new Uint8Array(await blob.slice(start, start + length).arrayBuffer());
}

export async function storeFromServer(file, { signal, onBytes }) {
  const blob = await api.get(modelFilePath(file), {
    responseType: 'blob',
    timeout: 0,
    signal,
    onDownloadProgress: ({ loaded }) => onBytes(loaded),
  });
  await (await shelf()).put(modelFilePath(file), new Response(blob));
}

export async function removeFile(file) {
  await (await shelf()).delete(modelFilePath(file));
}
