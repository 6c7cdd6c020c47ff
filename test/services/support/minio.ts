import { randomUUID } from 'node:crypto';
import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import { loopback, startService } from './service';

const urlAt = (port: number) => `http://${loopback}:${port}`;

const isReady = (port: number) =>
  fetch(`${urlAt(port)}/minio/health/cluster`).then(
    ({ ok }) => ok,
    () => false,
  );

/** An S3 server with one empty bucket. `settings` points the server at it. */
export async function startMinio() {
  const credentials = { accessKeyId: 'meanwhile', secretAccessKey: randomUUID() };
  const env = {
    MINIO_ROOT_USER: credentials.accessKeyId,
    MINIO_ROOT_PASSWORD: credentials.secretAccessKey,
    MINIO_UPDATE: 'off',
    MINIO_BROWSER: 'off',
  };
  const service = await startService(
    'minio',
    ({ port, folder }) => ['server', '--quiet', `--address=${loopback}:${port}`, `${folder}/data`],
    { env, isReady },
  );
  const endpoint = urlAt(service.port);
  const client = new S3Client({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  await client.send(new CreateBucketCommand({ Bucket: 'media' })).catch(async (error) => {
    await service.stop();
    throw error;
  });
  const settings = {
    S3_URL: endpoint,
    S3_BUCKET: 'media',
    S3_ACCESS_KEY: credentials.accessKeyId,
    S3_SECRET_KEY: credentials.secretAccessKey,
  };
  return { ...service, settings };
}
