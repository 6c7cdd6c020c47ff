export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const second = 1000;
export const minute = 60 * second;
export const hour = 60 * minute;
export const day = 24 * hour;

export function shifted(instant: Date | string, ms: number): Date {
  return new Date(new Date(instant).getTime() + ms);
}
