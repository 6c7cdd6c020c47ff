import { Counter, Histogram, Registry } from 'prom-client';
import type { Models } from '../adapters/model/model';

export class Metrics {
  readonly registry = new Registry();

  readonly replyLateness = new Histogram({
    name: 'meanwhile_reply_lateness_seconds',
    help: 'From the end of a wait until its reply is stored, the model’s time included.',
    labelNames: ['trigger'],
    buckets: [0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10, 30, 60, 120, 600],
    registers: [this.registry],
  });

  readonly requestTime = new Histogram({
    name: 'meanwhile_request_seconds',
    help: 'How long HTTP requests take.',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10, 120],
    registers: [this.registry],
  });

  private readonly modelTime = new Histogram({
    name: 'meanwhile_model_seconds',
    help: 'How long a model takes to answer.',
    labelNames: ['model'],
    buckets: [0.1, 0.25, 0.5, 1, 2.5, 5, 10, 30, 60, 120],
    registers: [this.registry],
  });

  private readonly modelFailures = new Counter({
    name: 'meanwhile_model_failures_total',
    help: 'Model calls that failed or timed out. A cancelled call is no failure.',
    labelNames: ['model'],
    registers: [this.registry],
  });

  /** `address` is where they are served. */
  constructor(readonly address: { host: string; port: number }) {}

  /** The same models, with each call timed and each failure counted. */
  measure({ chat, embedding, speech }: Models): Models {
    return {
      chat: {
        ...chat,
        complete: this.timed('chat', chat.complete.bind(chat), ({ signal }) => signal),
      },
      embedding: embedding && {
        ...embedding,
        embed: this.timed('embedding', embedding.embed.bind(embedding), (_, signal?) => signal),
      },
      speech: speech && {
        transcribe: this.timed('speech', speech.transcribe.bind(speech), (_, signal?) => signal),
      },
    };
  }

  private timed<Input extends unknown[], Answer>(
    model: keyof Models,
    call: (...input: Input) => Promise<Answer>,
    signalOf: (...input: NoInfer<Input>) => AbortSignal | undefined,
  ): (...input: Input) => Promise<Answer> {
    // A series that starts at 1 would hide the first failure from `rate`.
    this.modelFailures.inc({ model }, 0);
    return async (...input) => {
      const record = this.modelTime.startTimer({ model });
      try {
        const answer = await call(...input);
        record();
        return answer;
      } catch (error) {
        if (!signalOf(...input)?.aborted) this.modelFailures.inc({ model });
        throw error;
      }
    };
  }
}
