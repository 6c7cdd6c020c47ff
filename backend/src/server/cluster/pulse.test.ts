import { expect, test, vi } from 'vitest';
import { patienceBeats, Pulse } from './pulse';

function twoServers() {
  const onMissed = vi.fn();
  const [near, far] = [new Pulse('near', onMissed), new Pulse('far', vi.fn())];
  function pass(...heard: Pulse[]) {
    for (let round = 0; round <= 2 * patienceBeats; round++) {
      for (const server of [near, far]) {
        const beat = server.beat();
        if (heard.includes(server)) near.hear(beat);
      }
    }
  }
  pass(near, far);
  return { near, far, onMissed, pass };
}

test('a server that joins and says goodbye has lost nothing', () => {
  const { near, far, onMissed, pass } = twoServers();
  near.hear(far.beat(true));
  pass(near);
  expect(onMissed).not.toHaveBeenCalled();
});

test('a server that falls silent is missed once', () => {
  const { near, onMissed, pass } = twoServers();
  pass(near);
  expect(onMissed).toHaveBeenCalledOnce();
  expect(near.isOutOfTouch).toBe(false);
});

test('an event that another server lost is missed once', () => {
  const { near, far, onMissed, pass } = twoServers();
  far.skip();
  pass(near, far);
  expect(onMissed).toHaveBeenCalledOnce();
});

test('a server that does not hear itself is out of touch, and catches up afterwards', () => {
  const { near, far, onMissed, pass } = twoServers();
  pass();
  expect(near.isOutOfTouch).toBe(true);
  onMissed.mockClear();
  pass(near, far);
  expect(onMissed).toHaveBeenCalled();
  expect(near.isOutOfTouch).toBe(false);
});
