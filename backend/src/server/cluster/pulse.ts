interface Beat {
  serverId: string;
  number: number;
  isLast: boolean;
}

export const patienceBeats = 4;

/**
 * Notices lost events. Each server sends numbered beats the way its events go, to itself too, and skips
 * a number when it has lost an event. A gap or a sudden silence means that phones may be behind.
 */
export class Pulse {
  private number = 0;
  private doubtfulBeats = 0;
  private readonly heard = new Map<string, { number: number; silentBeats: number }>();

  constructor(
    private readonly serverId: string,
    private readonly onMissed: () => void,
  ) {
    this.heard.set(serverId, { number: 0, silentBeats: 0 });
  }

  /** Stays true a little longer than the break, since the others may take longer to come back. */
  get isOutOfTouch(): boolean {
    return this.doubtfulBeats > 0;
  }

  skip(): void {
    this.number++;
  }

  doubt(): void {
    this.doubtfulBeats = patienceBeats;
  }

  beat(isLast = false): Beat {
    for (const [serverId, last] of this.heard) {
      if (++last.silentBeats <= patienceBeats) continue;
      this.heard.delete(serverId);
      this.onMissed();
    }
    if (!this.heard.has(this.serverId)) this.doubt();
    else if (this.isOutOfTouch) this.doubtfulBeats--;
    return { serverId: this.serverId, number: ++this.number, isLast };
  }

  hear({ serverId, number, isLast }: Beat): void {
    if (number !== (this.heard.get(serverId)?.number ?? 0) + 1) this.onMissed();
    if (isLast) this.heard.delete(serverId);
    else this.heard.set(serverId, { number, silentBeats: 0 });
  }
}
