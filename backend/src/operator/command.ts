import type { Context } from '../server/context';

export type OperatorContext = Pick<Context, 'db' | 'clock'>;

export interface Command {
  /** The two words that choose it. */
  name: string;
  /** What follows them, as the help shows it. */
  takes?: string;
  summary: string;
  /** Answers with what to print. */
  run(ctx: OperatorContext, values: string[]): Promise<string>;
}

/** A mistake of the operator's. Its message is all that is printed. */
export class CommandError extends Error {}
