import { day } from '@meanwhile/backend/src/adapters/clock';
import type { RunningServer } from '@meanwhile/backend/src/server/startServer';
import { parseOrRefuse } from '@meanwhile/contract';
import express, { Router } from 'express';
import { z } from 'zod';
import { modelModes, type DevStatus } from '../devApi';
import type { Inbox } from './inbox';
import { clockMover, type MovableClock } from './movableClock';
import type { PushRelay } from './pushRelay';
import { receiptOrder, standInReceipt } from './standInStore';
import type { SwitchableModel } from './switchableModel';
import { listTestLogins, signInAs } from './testLogins';

interface StandIns {
  clock: MovableClock;
  inbox: Inbox;
  push: PushRelay;
  model: SwitchableModel;
  modelName: string | null;
}

const longestMove = 100 * 365 * day;

const inboxQuery = z.object({ to: z.string().optional() });
const clockMove = z.object({ advanceMs: z.number().min(0).max(longestMove).transform(Math.ceil) });
const modelChoice = z.object({ mode: z.enum(modelModes) });
const pushedPhone = z.object({ token: z.string() });
const loginChoice = z.object({ handle: z.string() });

export function devRoutes(server: RunningServer, standIns: StandIns): Router {
  const { clock, inbox, push, model, modelName } = standIns;
  const moveClock = clockMover(server, clock);
  const status = (): DevStatus => ({ leadMs: clock.leadMs, modelName, modelMode: model.mode });

  return Router()
    .use(express.json())
    .get('/status', (_request, response) => response.json(status()))
    .get('/inbox', ({ query }, response) =>
      response.json({ items: inbox.list(parseOrRefuse(inboxQuery, query).to) }),
    )
    .post('/pushes', ({ body }, response) =>
      response.json({ items: push.collect(parseOrRefuse(pushedPhone, body).token) }),
    )
    .post('/clock', async ({ body }, response) => {
      await moveClock(parseOrRefuse(clockMove, body).advanceMs);
      response.json(status());
    })
    .post('/model', ({ body }, response) => {
      model.mode = parseOrRefuse(modelChoice, body).mode;
      response.json(status());
    })
    .post('/receipts', ({ body }, response) =>
      response.json({ receipt: standInReceipt(parseOrRefuse(receiptOrder, body)) }),
    )
    .get('/logins', async (_request, response) =>
      response.json({ items: await listTestLogins(server.ctx) }),
    )
    .post('/sessions', async ({ body }, response) =>
      response.json(await signInAs(server.ctx, parseOrRefuse(loginChoice, body).handle)),
    );
}
