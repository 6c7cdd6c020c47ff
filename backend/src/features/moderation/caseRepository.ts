import {
  limits,
  type ModerationCase,
  type NewReport,
  type Report,
  type ReportTarget,
} from '@meanwhile/contract';
import { sql, type Queries, type Sql, type Transaction } from '../../db/database';
import { storedPerson, type StoredPerson } from '../people/fragments';
import type { Evidence, StoredSnapshot } from './snapshots';

export interface StoredCase extends Omit<ModerationCase, 'author' | 'snapshot' | 'actions'> {
  position: number;
  author: StoredPerson;
  snapshot: StoredSnapshot;
  isBanned: boolean;
  isSuspended: boolean;
}

function selectReports(source: Sql): Sql {
  return sql`
    SELECT report.id, reporter_id, target_kind, report.target_id, category, reason, state, report.created_at
    FROM ${source} report JOIN moderation_cases filed ON filed.id = case_id`;
}

export function findReport(
  db: Queries,
  reporterId: string,
  targetId: string,
): Promise<Report | undefined> {
  return db.first(sql`
    ${selectReports(sql`reports`)} WHERE reporter_id = ${reporterId} AND report.target_id = ${targetId}`);
}

/** Answers with the target's open case, which is `newId` only if it had none. */
export function ensureCase(
  tx: Transaction,
  newId: string,
  { targetKind, targetId, authorId, snapshot }: ReportTarget & Evidence,
  now: Date,
): Promise<{ id: string }> {
  return tx.one(sql`
    INSERT INTO moderation_cases (id, target_kind, target_id, author_id, snapshot, created_at)
    VALUES (${newId}, ${targetKind}, ${targetId}, ${authorId}, ${JSON.stringify(snapshot)}, ${now})
    ON CONFLICT (target_id) WHERE state = 'open' DO UPDATE SET state = 'open'
    RETURNING id`);
}

/** Of two at the same moment, both answer with the first. */
export function insertReport(
  tx: Transaction,
  report: NewReport & { reporterId: string; caseId: string },
  now: Date,
): Promise<Report> {
  const { reporterId, targetId, caseId, category, reason } = report;
  return tx.one(sql`
    WITH stored AS (
      INSERT INTO reports (reporter_id, target_id, case_id, category, reason, created_at, conversation_id)
      VALUES (${reporterId}, ${targetId}, ${caseId}, ${category}, ${reason}, ${now},
        (SELECT conversation_id FROM messages WHERE id = ${targetId}))
      ON CONFLICT (reporter_id, target_id) DO UPDATE SET id = reports.id
      RETURNING *)
    ${selectReports(sql`stored`)}`);
}

/** Nobody reads or decides a case about themselves. */
function openCasesFor(moderatorId: string): Sql {
  return sql`
    SELECT filed.id, filed.position, target_kind, target_id, snapshot, filed.created_at,
      ${storedPerson('author')} AS author, author.status = 'banned' AS is_banned,
      (SELECT state = 'suspended' FROM agents WHERE owner_id = author.id) AS is_suspended,
      (SELECT count(*) FROM reports WHERE case_id = filed.id) AS count,
      ARRAY(
        SELECT json_build_object('category', category, 'reason', reason, 'createdAt', iso(created_at))
        FROM reports WHERE case_id = filed.id ORDER BY position DESC LIMIT ${limits.pageSize}
      ) AS reasons
    FROM moderation_cases filed JOIN users author ON author.id = filed.author_id
    WHERE filed.state = 'open' AND author.status <> 'deleted' AND author.id <> ${moderatorId}`;
}

export function findOpenCases(db: Queries, moderatorId: string, after = 0): Promise<StoredCase[]> {
  return db.rows(sql`
    ${openCasesFor(moderatorId)} AND filed.position > ${after}
    ORDER BY filed.position LIMIT ${limits.pageSize + 1}`);
}

/** Locks its author too, so that a ban cannot follow a deletion. */
export function lockOpenCase(
  tx: Transaction,
  moderatorId: string,
  id: string,
): Promise<StoredCase | undefined> {
  return tx.first(sql`${openCasesFor(moderatorId)} AND filed.id = ${id} FOR NO KEY UPDATE`);
}

export function closeCase(
  tx: Transaction,
  id: string,
  state: 'dismissed' | 'actioned',
): Promise<void> {
  return tx.run(
    sql`UPDATE moderation_cases SET state = ${state}, snapshot = NULL WHERE id = ${id}`,
  );
}

export function deleteReports(tx: Transaction, caseId: string): Promise<void> {
  return tx.run(sql`DELETE FROM reports WHERE case_id = ${caseId}`);
}
