import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { shifted } from '@meanwhile/backend/src/adapters/clock';
import type { ChatModel } from '@meanwhile/backend/src/adapters/model/model';
import type { Database } from '@meanwhile/backend/src/db/database';
import { storeUpload } from '@meanwhile/backend/src/features/uploads/service';
import { claimDueTimers, finishTimer } from '@meanwhile/backend/src/jobs/timers';
import type { Context, Dependencies } from '@meanwhile/backend/src/server/context';
import { jobs, routeHandlers } from '@meanwhile/backend/src/server/features';
import {
  routes,
  type Route,
  type RouteAnswer,
  type RouteInput,
  type RouteName,
  type Upload,
} from '@meanwhile/contract';
import { standInModel } from '../server/standInModel';
import type { Handle } from './cast';

export type SeedDependencies = Omit<Dependencies, 'clock' | 'models'>;

/** The server's own services, with a clock that the seed sets and nobody listening. */
export class Stage {
  now = new Date();
  readonly ids = {} as Record<Handle, string>;
  readonly ctx: Context;

  constructor(dependencies: SeedDependencies, db: Database) {
    this.ctx = {
      ...dependencies,
      db,
      clock: { now: () => this.now },
      models: { chat: standInModel() },
      publicUrl: `http://${dependencies.settings.host}`,
      live: { tell: () => undefined, hasSocket: async () => false, disconnect: () => undefined },
      wakeWorker: () => undefined,
      stopping: new AbortController().signal,
    };
  }

  /** Does what that person's request to a route would. */
  call<Name extends RouteName>(
    who: Handle,
    name: Name,
    input: RouteInput<Name> & { body?: unknown },
  ): Promise<RouteAnswer<Name>> {
    const route: Route = routes[name];
    const call = { ...input, body: route.body?.parse(input.body), userId: this.ids[who] };
    return routeHandlers[name](this.ctx, call as never);
  }

  async upload(who: Handle, content: Buffer, posterId?: string): Promise<Upload> {
    const folder = await mkdtemp(path.join(tmpdir(), 'meanwhile-seed-'));
    const file = path.join(folder, 'upload');
    try {
      await writeFile(file, content);
      return await storeUpload(this.ctx, this.ids[who], file, '', posterId);
    } finally {
      await rm(folder, { recursive: true });
    }
  }

  /** Lets time pass and does the work that falls due, with `complete` as the model if given. */
  async wait(ms: number, complete?: ChatModel['complete']): Promise<void> {
    this.now = shifted(this.now, ms);
    const { db, models } = this.ctx;
    const chat = complete ? { ...models.chat, complete } : models.chat;
    const ctx = { ...this.ctx, models: { ...models, chat } };
    for (const job of jobs) {
      const openings = new Map([[job.kind, job.concurrency(ctx)]]);
      for (const timer of await claimDueTimers(db, openings, this.now)) {
        const again = await job.run(ctx, timer, new AbortController().signal);
        if (again === 'finished') continue;
        if (again) throw new Error(`A ${job.kind} job of the seed did not finish.`);
        await finishTimer(db, timer);
      }
    }
  }
}
