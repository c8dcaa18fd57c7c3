import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadObjectCommand,
  PutObjectCommand,
  S3Client,
  paginateListObjectsV2,
} from '@aws-sdk/client-s3';
import { SECOND_MS } from '@tonight/rules/durations';

/** The disk store's interface over an S3 bucket, which stays private: the server reads it for members. */
export function createS3Store({ s3Bucket: Bucket, s3Endpoint, s3Region, s3AccessKeyId, s3SecretAccessKey }) {
  const client = new S3Client({
    // With these three given, the SDK never asks a cloud's metadata address for them.
    credentials: { accessKeyId: s3AccessKeyId, secretAccessKey: s3SecretAccessKey },
    region: s3Region,
    defaultsMode: 'standard',
    endpoint: s3Endpoint,
    ignoreConfiguredEndpointUrls: true,
    forcePathStyle: Boolean(s3Endpoint),
    // Many S3-compatible stores refuse the trailing checksums that the SDK sends by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    maxAttempts: 2,
    requestHandler: {
      connectionTimeout: 3 * SECOND_MS,
      requestTimeout: 7 * SECOND_MS,
      throwOnRequestTimeout: true,
      // A download holds its connection for as long as the member's phone takes.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });

  return {
    async put(Key, Body) {
      await client.send(new PutObjectCommand({ Bucket, Key, Body }));
    },

    async sizeOf(Key) {
      try {
        return (await client.send(new HeadObjectCommand({ Bucket, Key }))).ContentLength;
      } catch (error) {
        if (error.name === 'NotFound') return null;
        throw error;
      }
    },

    async read(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      return (await client.send(new GetObjectCommand({ Bucket, Key, Range }))).Body;
    },

    async remove(Key) {
      await client.send(new DeleteObjectCommand({ Bucket, Key }));
    },

    async *names() {
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket })) {
        yield* Contents.map(({ Key }) => Key);
      }
    },
  };
}
