import { LIMITS } from '@tonight/rules/limits';

const megabytes = (bytes) => `${Math.ceil(bytes / 1_000_000)} MB`;

export function assertVideoFits(bytes) {
  if (bytes <= LIMITS.videoBytes) return;
  throw new Error(
    `This video is ${megabytes(bytes)}, and the limit is ${megabytes(LIMITS.videoBytes)}. Discard it and record a shorter one.`,
  );
}
