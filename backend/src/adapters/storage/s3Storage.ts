import type { Readable } from 'node:stream';
import { NotFound, S3 } from '@aws-sdk/client-s3';
import { minute, second } from '../clock';
import type { Storage } from './storage';

interface Bucket {
  url: string;
  name: string;
  region: string;
  accessKey: string;
  secretKey: string;
}

// A slow phone holds a connection for as long as it plays, so the usual 50 would soon be taken.
const agent = { maxSockets: Infinity };

export function s3Storage({ url, name: Bucket, region, accessKey, secretKey }: Bucket): Storage {
  const s3 = new S3({
    endpoint: url,
    region,
    credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
    // Compatible servers often lack a host name for each bucket, and trailing checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 10 * second,
      socketTimeout: minute,
      httpAgent: agent,
      httpsAgent: agent,
    },
  });

  return {
    async write(Key, Body, ContentLength) {
      // The client does not watch its body, and would wait for the rest of a broken one.
      const broken = new AbortController();
      Body.on('error', (error) => broken.abort(error));
      await s3
        .putObject({ Bucket, Key, Body, ContentLength }, { abortSignal: broken.signal })
        .finally(() => Body.destroy());
    },
    async size(Key) {
      try {
        return (await s3.headObject({ Bucket, Key })).ContentLength;
      } catch (error) {
        if (error instanceof NotFound) return undefined;
        throw error;
      }
    },
    async read(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      return (await s3.getObject({ Bucket, Key, Range })).Body as Readable;
    },
    remove: async (Key) => void (await s3.deleteObject({ Bucket, Key })),
  };
}
