import { minute, shifted } from '@meanwhile/backend/src/adapters/clock';
import type { Stage } from './stage';

type When = (now: Date) => Date;

/** Something that happened before the first start. Scenes of all themes play in order of time. */
export interface Scene {
  when: When;
  play(stage: Stage): Promise<unknown>;
}

export function scene(when: When, play: Scene['play']): Scene {
  return { when, play };
}

export function minutesAgo(minutes: number): When {
  return (now) => shifted(now, -minutes * minute);
}

/** `time` is local, so that nobody seems to chat at four in the morning. */
export function daysAgo(days: number, time: `${string}:${string}`): When {
  const [hours, minutes] = time.split(':').map(Number);
  return (now) => new Date(now.getFullYear(), now.getMonth(), now.getDate() - days, hours, minutes);
}
