import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { collectDefaultMetrics, Gauge, type Registry } from 'prom-client';
import { sql } from '../db/database';
import type { Context } from './context';
import { jobs } from './features';
import type { Metrics } from './metrics';
import type { RunningServer } from './startServer';

interface Backlog {
  kind: string;
  waiting: number;
  overdueSeconds: number;
}

function findBacklogs({ db, clock }: Context): Promise<Backlog[]> {
  return db.rows(sql`
    SELECT kind, count(due_at) AS waiting,
      greatest(extract(epoch FROM ${clock.now()}::timestamptz - min(due_at)), 0) AS overdue_seconds
    FROM unnest(${jobs.map((job) => job.kind)}::text[]) AS job (kind) LEFT JOIN timers USING (kind)
    GROUP BY kind`);
}

/** Answers with a function that brings the gauges up to date. */
function addGauges(registry: Registry, { ctx, io }: RunningServer): () => Promise<void> {
  const gauge = (name: string, help: string, ...labelNames: string[]): Gauge =>
    new Gauge({ name, help, labelNames, registers: [registry] });
  const sockets = gauge('meanwhile_sockets', 'Phones connected to this server.');
  const waiting = gauge('meanwhile_timers_waiting', 'Timers set by all servers.', 'kind');
  const overdue = gauge('meanwhile_timers_overdue_seconds', 'Age of the oldest due timer.', 'kind');

  return async () => {
    const backlogs = await findBacklogs(ctx).catch((err: unknown) => {
      ctx.log.warn({ err }, 'could not count timers');
      return [];
    });
    sockets.set(io.sockets.sockets.size);
    waiting.reset();
    overdue.reset();
    for (const backlog of backlogs) {
      waiting.set({ kind: backlog.kind }, backlog.waiting);
      overdue.set({ kind: backlog.kind }, backlog.overdueSeconds);
    }
  };
}

/** Serves Prometheus on a port of its own for as long as the process runs, and answers with the address. */
export async function serveMetrics(
  { registry, address }: Metrics,
  server: RunningServer,
): Promise<string> {
  collectDefaultMetrics({ register: registry });
  const updateGauges = addGauges(registry, server);
  const app = express().get('/metrics', async (_request, response) => {
    await updateGauges();
    response.type(registry.contentType).send(await registry.metrics());
  });

  const http = createServer(app).on('connection', (connection) => connection.unref());
  await once(http.listen(address).unref(), 'listening');
  return `http://${address.host}:${(http.address() as AddressInfo).port}/metrics`;
}
