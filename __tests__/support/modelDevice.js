// Stand-ins for what a phone gives the language features. Its files are kept in memory.
import { createHash } from 'node:crypto';

import axios from 'axios';

export const storedFiles = new Map();

class File {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  static async downloadFileAsync(url, destination, { headers, signal, onProgress }) {
    const { data } = await axios.get(url, { headers, signal, responseType: 'arraybuffer' });
    storedFiles.set(destination.uri, data);
    onProgress({ bytesWritten: data.length });
  }

  get exists() {
    return storedFiles.has(this.uri);
  }

  get size() {
    return storedFiles.get(this.uri).length;
  }

  create() {}
  delete = () => storedFiles.delete(this.uri);
  text = async () => storedFiles.get(this.uri).toString();
  base64 = async () => storedFiles.get(this.uri).toString('base64');

  open() {
    const bytes = storedFiles.get(this.uri);
    const handle = {
      offset: 0,
      close() {},
      readBytes: (length) => bytes.subarray(handle.offset, handle.offset + length),
    };
    return handle;
  }
}

export const fileSystemModule = {
  File,
  Directory: File,
  FileMode: { ReadOnly: 'r' },
  Paths: { cache: 'file:///cache', document: 'file:///documents' },
};

export const cryptoModule = {
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digest: async (algorithm, bytes) => new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer,
  randomUUID: () => crypto.randomUUID(),
};

/** Loads a module as Node does, outside Jest's sandbox, which can't read ES modules. */
export const fromNode = (path) => process.getBuiltinModule('node:module').createRequire(__filename)(path);
