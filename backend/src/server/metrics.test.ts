import { expect, test, vi } from 'vitest';
import { Metrics } from './metrics';

test('an answer is timed, a failure is counted, and a cancelled call is neither', async () => {
  const metrics = new Metrics({ host: '127.0.0.1', port: 0 });
  const complete = vi.fn().mockResolvedValueOnce('Hello').mockRejectedValue(new Error('Down'));
  const { chat, speech } = metrics.measure({ chat: { contextTokens: 4096, complete } });
  const request = { messages: [], maxTokens: 1 };

  expect([chat.contextTokens, speech]).toEqual([4096, undefined]);
  expect(await chat.complete(request)).toBe('Hello');
  await expect(chat.complete(request)).rejects.toThrow('Down');
  await expect(chat.complete({ ...request, signal: AbortSignal.abort() })).rejects.toThrow('Down');

  const lines = (await metrics.registry.metrics()).split('\n');
  expect(lines).toContain('meanwhile_model_seconds_count{model="chat"} 1');
  expect(lines).toContain('meanwhile_model_failures_total{model="chat"} 1');
});
