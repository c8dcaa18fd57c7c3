import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { absoluteUrl } from '../../api/links';
import { modelFilePath } from '../../api/models';
import { session } from '../session';

// In the cache, which backups skip. If the system clears it for space, the download is offered again.
const folder = () => new Directory(Paths.cache, 'models');

export const canKeepFiles = () => true;

/** The stored file, which has a `size`, or nothing. */
export async function openFile({ sha256 }) {
  const stored = new File(folder(), sha256);
  return stored.exists ? stored : undefined;
}

export async function readPart(stored, start, length) {
  const handle = stored.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export async function storeFromServer(file, { signal, onBytes }) {
  folder().create({ idempotent: true });
  await File.downloadFileAsync(absoluteUrl(modelFilePath(file)), new File(folder(), file.sha256), {
    headers: { Authorization: `Bearer ${session.get()?.token}` },
    idempotent: true,
    signal,
    onProgress: ({ bytesWritten }) => onBytes(bytesWritten),
  });
}

export async function removeFile(file) {
  (await openFile(file))?.delete();
}
