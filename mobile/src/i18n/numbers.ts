import type { TFunction } from 'i18next';

const THOUSAND = 1000;
const MILLION = 1_000_000;

/** "999", "1.2K", "34K", "5.6M", rounded down. Hermes has no compact notation on iOS. */
export function formatCount(count: number, t: TFunction): string {
  if (count < THOUSAND) return String(count);
  const unit = count < MILLION ? THOUSAND : MILLION;
  const amount =
    count < 10 * unit ? Math.floor((count * 10) / unit) / 10 : Math.floor(count / unit);
  return t(unit === MILLION ? 'numbers.millions' : 'numbers.thousands', { amount });
}
