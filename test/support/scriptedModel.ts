import type { ChatModel, ChatRequest } from '@meanwhile/backend/src/adapters/model/model';

/** Raw output, or the fields in which the JSON differs from the usual answer. */
type Output = string | { reply?: string | null; notes?: unknown[]; needsOwner?: boolean };
type Script = Output | ((request: ChatRequest) => Output | Promise<Output>);

export const usualReply = 'Thanks for writing! The studio opens at ten.';

export function outputText(output: Output): string {
  if (typeof output === 'string') return output;
  return JSON.stringify({ reply: usualReply, notes: [], needsOwner: false, ...output });
}

export function promptOf(request: Pick<ChatRequest, 'messages'>): string {
  return request.messages.map((message) => message.content).join('\n');
}

/** A model that does what the test says, and remembers what it was asked. */
export class ScriptedModel implements ChatModel {
  contextTokens = 8192;
  requests: ChatRequest[] = [];
  /** The calls that hang, each with the function that lets it go on. */
  readonly hanging = new Map<ChatRequest, () => void>();
  private script: Script = {};
  private hangs: (request: ChatRequest) => boolean = () => false;

  get prompts(): string[] {
    return this.requests.map(promptOf);
  }

  answer(script: Script = {}): void {
    this.script = script;
  }

  fail(): void {
    this.answer(() => Promise.reject(new Error('The model host is down.')));
  }

  /** New calls, or those picked, hang until `release` and then follow the script of that moment. */
  hang(pick: (request: ChatRequest) => boolean = () => true): void {
    this.hangs = pick;
  }

  release(): void {
    this.hangs = () => false;
    for (const goOn of this.hanging.values()) goOn();
  }

  reset(): void {
    this.answer();
    this.release();
    this.requests = [];
  }

  async complete(request: ChatRequest): Promise<string> {
    this.requests.push(request);
    if (this.hangs(request)) await this.untilReleased(request);
    return outputText(typeof this.script === 'function' ? await this.script(request) : this.script);
  }

  private untilReleased(request: ChatRequest): Promise<void> {
    const { signal } = request;
    return new Promise<void>((resolve, reject) => {
      signal?.throwIfAborted();
      signal?.addEventListener('abort', () => reject(signal.reason));
      this.hanging.set(request, resolve);
    }).finally(() => this.hanging.delete(request));
  }
}
