import type { Person, Post, ReportTarget, Snapshot } from '@meanwhile/contract';

/** Something to report, and the person who answers for it. */
export type Subject = { id: string; author: Person } & (
  { kind: Exclude<Snapshot['kind'], 'message'> } | { kind: 'message'; conversationId: string }
);

export function postSubject({ id, author, type, replyToId }: Post): Subject {
  return { id, author, kind: replyToId ? 'reply' : type };
}

export function targetOf({ id, kind }: Subject): ReportTarget {
  const isPost = kind !== 'message' && kind !== 'user' && kind !== 'agent';
  return { targetId: id, targetKind: isPost ? 'post' : kind };
}
