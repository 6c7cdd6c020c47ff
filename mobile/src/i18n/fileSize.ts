import type { TFunction } from 'i18next';

const KILOBYTE = 1024;
const MEGABYTE = KILOBYTE * KILOBYTE;

export function formatFileSize(bytes: number, t: TFunction): string {
  return bytes < MEGABYTE
    ? t('media.kilobytes', { amount: Math.ceil(bytes / KILOBYTE) })
    : t('media.megabytes', { amount: Number((bytes / MEGABYTE).toFixed(1)) });
}
