import type { AgentAction, Silence } from '@meanwhile/contract';
import { expect } from 'vitest';

const twoMinutes = 120_000;
const aboutTenMinutes = 9 * 60_000;

const silenceOf = {
  pause: 'paused',
  switchOff: 'switched_off',
  takeover: 'taken_over',
  ownerBlock: 'blocked',
  visitorBlock: 'blocked',
} as const;
export type Obstacle = keyof typeof silenceOf;

/** The rules of one thread, kept message by message with no knowledge of how the server works. */
export class Referee {
  model: 'answers' | 'hangs' | 'fails' = 'answers';
  private now = 0;
  private readonly obstacles = new Set<Obstacle>();
  /** When each message that awaits a reply was sent. Every text is different. */
  private readonly owed = new Map<string, number>();
  /** Messages whose silence Activity has yet to explain. */
  private readonly cancelled = new Map<string, Silence>();
  private failingSince?: number;
  private lastEndedAt?: number;

  get isBlocked() {
    return this.obstacles.has('ownerBlock') || this.obstacles.has('visitorBlock');
  }

  get unanswered() {
    return [...this.owed.keys()];
  }

  visitorWrote(text: string) {
    if (this.obstacles.size === 0) this.owed.set(text, this.now);
  }

  ownerWrote() {
    this.cancel('owner_answered');
  }

  raised(obstacle: Obstacle) {
    this.obstacles.add(obstacle);
    this.cancel(silenceOf[obstacle]);
  }

  /** The obstacle that has stood longest is lifted. */
  lift(): Obstacle | undefined {
    const [oldest] = this.obstacles;
    this.obstacles.delete(oldest);
    return oldest;
  }

  passed(ms: number) {
    this.now += ms;
  }

  /** Judges what the server did in one step. */
  judge(newEntries: AgentAction[]) {
    if (this.model === 'fails' && this.overdue().length > 0) this.failingSince ??= this.now;
    for (const entry of newEntries) this.judgeEntry(entry);

    expect([...this.cancelled.keys()], 'silence left unexplained').toEqual([]);
    if (this.owed.size === 0) this.failingSince = undefined;
    // A reply that was queued behind another may follow it a moment later.
    const mayBeLate = this.failingSince !== undefined || this.lastEndedAt === this.now;
    if (this.model === 'answers' && !mayBeLate) {
      expect(this.overdue(), 'missing reply').toEqual([]);
    }
  }

  private judgeEntry({ question, silence }: AgentAction) {
    const texts = question.split('\n');
    if (silence && silence !== 'model_unavailable') {
      for (const text of texts) {
        expect(silence, `reason for silence on ${text}`).toBe(this.cancelled.get(text));
        this.cancelled.delete(text);
      }
      return;
    }

    expect(this.unanswered, 'forbidden or doubled reply').toEqual(expect.arrayContaining(texts));
    expect(this.overdue(), 'early reply').toContain(texts[0]);
    expect(texts, 'burst split in two').toEqual(expect.arrayContaining(this.burstFrom(texts[0])));
    if (silence) {
      const triedFor = this.now - (this.failingSince ?? this.now);
      expect(triedFor, 'gave up early').toBeGreaterThanOrEqual(aboutTenMinutes);
    } else {
      expect(this.model, 'reply that no model wrote').toBe('answers');
    }
    for (const text of texts) this.owed.delete(text);
    this.lastEndedAt = this.now;
  }

  private owedWhere(isMatch: (sentAt: number) => boolean) {
    return [...this.owed].filter(([, sentAt]) => isMatch(sentAt)).map(([text]) => text);
  }

  private overdue() {
    return this.owedWhere((sentAt) => sentAt + twoMinutes <= this.now);
  }

  private burstFrom(first: string) {
    const start = Number(this.owed.get(first));
    return this.owedWhere((sentAt) => sentAt >= start && sentAt < start + twoMinutes);
  }

  private cancel(silence: Silence) {
    for (const text of this.owed.keys()) this.cancelled.set(text, silence);
    this.owed.clear();
  }
}
