import { join } from 'node:path';

import { createDiskStore } from './diskStore.js';

export async function openMediaStore(settings) {
  if (!settings.s3Bucket) return createDiskStore(join(settings.dataDir, 'media'));
  // The SDK is large, so only those who use it load it.
  const { createS3Store } = await import('./s3Store.js');
  return createS3Store(settings);
}
