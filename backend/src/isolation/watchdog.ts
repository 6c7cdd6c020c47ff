import { Worker } from 'node:worker_threads';
import type { Caps } from './runIsolated';

const watch = `
  const { ms, memoryBytes } = require('node:worker_threads').workerData;
  setInterval(() => {
    const isOver = process.uptime() * 1000 > ms || process.memoryUsage.rss() > memoryBytes;
    if (isOver) process.kill(process.pid, 'SIGKILL');
  }, 20);`;

/** Ends this process at either cap. It watches from a thread, since a parser may never yield. */
export function startWatchdog(caps: Caps): void {
  new Worker(watch, { eval: true, execArgv: [], workerData: caps });
}
