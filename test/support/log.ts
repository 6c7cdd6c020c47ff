import { createLogger } from '@meanwhile/backend/src/config/logger';
import { levels } from 'pino';

/** The production logger, writing to memory. */
export class RecordedLog {
  lines: { level: number; msg: string }[] = [];
  readonly logger = createLogger('debug', { write: (line) => this.lines.push(JSON.parse(line)) });
  private expected: string[] = [];

  /** Lets this test log an error with that message. Any other error fails it. */
  expectError(message: string): void {
    this.expected.push(message);
  }

  /** Empties the log, and answers with the errors that nobody expected. */
  drain() {
    const unexpected = this.lines.filter(
      ({ level, msg }) => level >= levels.values.error && !this.expected.includes(msg),
    );
    this.lines = [];
    this.expected = [];
    return unexpected;
  }
}
