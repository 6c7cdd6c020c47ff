import type { Silence } from '@meanwhile/contract';
import type { Sql, Transaction } from '../../../db/database';
import type { Context } from '../../../server/context';
import type { Thread } from '../replies/threadState';
import type { Wait } from '../replies/waitRepository';
import type { Draft, Turn } from '../writing/types';

export interface EndedWait extends Thread {
  personId: string;
  sourceId: string;
  silence: Silence | null;
  referral: Draft['referral'] | null;
  needsYou: boolean;
}

export interface Reply {
  wait: Wait;
  text: string;
}

/** All that differs between the places where an agent speaks. Its SQL reads the row aliased `wait`. */
export interface Venue {
  /** This and the next also read the row aliased `agent`. */
  isSwitchedOn: Sql;
  isInAudience(now: Date): Sql;
  /** Selects the thread's undeleted turns: `id, seq, sender_id, by_agent, kind, body, transcript`. */
  turns: Sql;
  lastSeq: Sql;
  /** The post that the thread is under. */
  postId?: Sql;
  /** A `Setting`, as JSON. */
  setting?: Sql;
  /** What there is to answer where people write nothing. */
  cue?: Turn;
  hourlyLimit: { replies: number; per: 'thread' | 'agent'; extraInCrisis: number };
  /** Whether a reply is still of use minutes after the model has failed. */
  triesAgain: boolean;
  /** The person waits on the line: nothing holds the reply, and a failure is told to them, not the owner. */
  isLive?: true;
  /** Anyone may read the reply, so it draws only on notes meant for everyone. */
  isPublic: boolean;
  /** Neither the model nor the owner learns who the person is, so nothing here needs the owner. */
  isAnonymous: boolean;
  /** Keeps out others who would write in these threads or count against the same limits. */
  lock(tx: Transaction, threads: Thread[]): Promise<unknown>;
  /** Answers with the ids of the stored replies, in order. */
  store(ctx: Context, tx: Transaction, replies: Reply[]): Promise<string[]>;
  /** Runs in the transaction that ends these waits, however they end. */
  onEnded?(ctx: Context, tx: Transaction, ended: EndedWait[]): Promise<void>;
}
