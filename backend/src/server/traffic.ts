import { perServer } from './context';

/** Counts the requests and socket events that a server has taken and not yet answered. */
class Traffic {
  /** The server still answers, but asks to be sent nothing more. */
  isDraining = false;
  private unanswered = 0;
  private onQuiet?: () => void;

  begin(): void {
    this.unanswered++;
  }

  end(): void {
    if (--this.unanswered === 0) this.onQuiet?.();
  }

  async allAnswered(): Promise<void> {
    if (this.unanswered > 0) await new Promise<void>((resolve) => (this.onQuiet = resolve));
  }
}

export const trafficOf = perServer(() => new Traffic());
