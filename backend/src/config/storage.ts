import { z } from 'zod';
import { folderStorage } from '../adapters/storage/folderStorage';
import { s3Storage } from '../adapters/storage/s3Storage';
import type { Storage } from '../adapters/storage/storage';
import { readSettings, webUrl, type Environment } from './environment';

export const folderSettings = z.object({
  MEDIA_FOLDER: z.string('the folder that holds uploads, or set S3_URL'),
});

const bucketSettings = z.object({
  MEDIA_FOLDER: z.never('left out when S3_URL is set').optional(),
  S3_URL: webUrl,
  S3_BUCKET: z.string('the name of a private bucket at S3_URL'),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY: z.string('a key that may list, read, write and delete in the bucket'),
  S3_SECRET_KEY: z.string('the secret of S3_ACCESS_KEY'),
});

export function storageSettings(env: Environment): typeof folderSettings | typeof bucketSettings {
  return env.S3_URL?.trim() ? bucketSettings : folderSettings;
}

export function storageFromEnvironment(env: Environment): Storage {
  const settings = readSettings(storageSettings(env), env);
  if (!('S3_URL' in settings)) return folderStorage(settings.MEDIA_FOLDER);
  return s3Storage({
    url: settings.S3_URL,
    name: settings.S3_BUCKET,
    region: settings.S3_REGION,
    accessKey: settings.S3_ACCESS_KEY,
    secretKey: settings.S3_SECRET_KEY,
  });
}
