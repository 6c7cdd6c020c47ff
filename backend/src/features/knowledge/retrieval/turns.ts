import { setImmediate as nextLoop } from 'node:timers/promises';

let lastTurn = Promise.resolve();

/** Await it between slices of long work. However many wait, one slice runs per turn of the event loop. */
export function takeTurn(): Promise<void> {
  lastTurn = lastTurn.then(() => nextLoop());
  return lastTurn;
}
