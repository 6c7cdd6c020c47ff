import { z } from 'zod';
import { id, instant, typedText } from './inputs';
import { limits } from './limits';
import { person } from './people';
import { postType } from './posts';
import { byId, pageOf, paging, type Routes } from './route';
import { media } from './uploads';

/** `post` stands for Moments, stories and replies too. */
export const reportTargetKind = z.enum(['post', 'message', 'user', 'agent']);
export type ReportTargetKind = z.infer<typeof reportTargetKind>;

export const reportTarget = z.object({ targetKind: reportTargetKind, targetId: id });
export type ReportTarget = z.infer<typeof reportTarget>;

export const reportCategory = z.enum([
  'spam',
  'harassment',
  'hate',
  'violence',
  'sexual',
  'child_safety',
  'self_harm',
  'impersonation',
  'other',
]);
export type ReportCategory = z.infer<typeof reportCategory>;

const reason = typedText(limits.reasonLength).default('');

export const newReport = reportTarget.extend({ reason, category: reportCategory.default('other') });
export type NewReport = z.infer<typeof newReport>;

export const report = reportTarget.extend({
  id,
  reporterId: id,
  category: reportCategory,
  reason: z.string(),
  state: z.enum(['open', 'dismissed', 'actioned']),
  createdAt: instant,
});
export type Report = z.infer<typeof report>;

/** What was reported, as it was at the time. */
export const snapshot = z.object({
  kind: z.enum([...postType.options, 'reply', 'message', 'user', 'agent']),
  /** The name of a person or of a Digital Self. */
  title: z.string().nullable(),
  /** Its words, with those drawn on a Moment or heard in a voice note. Or a bio, or a tagline. */
  text: z.string(),
  media: z.array(media),
  byAgent: z.boolean(),
  createdAt: instant,
});
export type Snapshot = z.infer<typeof snapshot>;

export const caseAction = z.enum(['dismiss', 'remove', 'ban', 'suspend_agent']);
export type CaseAction = z.infer<typeof caseAction>;

/** All the open reports of one target. */
export const moderationCase = reportTarget.extend({
  id,
  /** Who wrote it, or whose profile or Digital Self it is. */
  author: person,
  snapshot,
  /** Latest first, up to a page of them. Who reported stays private. */
  reasons: z.array(z.object({ category: reportCategory, reason: z.string(), createdAt: instant })),
  count: z.int(),
  /** The decisions that suit it. */
  actions: z.array(caseAction),
  createdAt: instant,
});
export type ModerationCase = z.infer<typeof moderationCase>;

export const decision = z.object({
  id,
  action: z.enum([...caseAction.options, 'lift_ban', 'restore_agent']),
  moderator: person,
  /** Whose content, account or Digital Self it was about. */
  subject: person,
  /** The subject's Digital Self. */
  agentId: id,
  /** What had been reported. Null when an earlier decision is undone. */
  about: snapshot.shape.kind.nullable(),
  /** Its first words, and how many files it held. Never shown to its author, and gone with their account. */
  excerpt: z.object({ text: z.string(), mediaCount: z.int() }).nullable(),
  reason: z.string(),
  /** A ban or a suspension that still holds, and so can be undone. */
  isInForce: z.boolean(),
  createdAt: instant,
});
export type Decision = z.infer<typeof decision>;

export const moderationRoutes = {
  report: {
    method: 'POST',
    path: '/reports',
    summary:
      'Reports something that you can see, and hides it from you. A repeat answers with the first report.',
    body: newReport,
    answer: report,
  },
  listCases: {
    method: 'GET',
    path: '/moderation/cases',
    summary: 'For moderators: open reports, grouped by target, oldest first.',
    query: paging,
    answer: pageOf(moderationCase),
  },
  decideCase: {
    method: 'POST',
    path: '/moderation/cases/:id/decision',
    summary:
      'For moderators: closes a case. A ban or a suspension removes the reported post or message too. After either, the person is told the `reason`.',
    params: byId,
    body: z.object({ action: caseAction, reason }),
  },
  liftBan: {
    method: 'DELETE',
    path: '/moderation/users/:id/ban',
    summary: 'For moderators: lets a banned person sign in again.',
    params: byId,
  },
  restoreAgent: {
    method: 'DELETE',
    path: '/moderation/agents/:id/suspension',
    summary: 'For moderators: gives a suspended Digital Self back to its owner, paused.',
    params: byId,
  },
  listDecisions: {
    method: 'GET',
    path: '/moderation/decisions',
    summary: 'For moderators: who did what, newest first.',
    query: paging,
    answer: pageOf(decision),
  },
} as const satisfies Routes;
