import { shifted, type Clock } from '@meanwhile/backend/src/adapters/clock';

/** Stands still until it is moved. */
export class FrozenClock implements Clock {
  private instant = new Date('2030-06-12T09:00:00.000Z');

  now(): Date {
    return new Date(this.instant);
  }

  /** The instant `ms` from now, as the API spells it. */
  in(ms: number): string {
    return shifted(this.instant, ms).toISOString();
  }

  set(instant: Date | string): void {
    this.instant = new Date(instant);
  }
}
