import { startWatchdog } from './watchdog';

/** The other end of `runIsolated`. */
export function answerTask<Task, Answer extends object>(
  work: (task: Task) => Promise<Answer>,
  explain: (error: unknown) => Answer,
): void {
  const [task, caps] = process.argv.slice(2).map((text) => JSON.parse(text));
  const answer = (message: Answer): void => void process.send?.(message);
  const refuse = (error: unknown): void => answer(explain(error));

  startWatchdog(caps);
  // A parser may also throw from a callback, outside the promise that it returned.
  process.on('uncaughtException', refuse);
  work(task).then(answer, refuse);
}
