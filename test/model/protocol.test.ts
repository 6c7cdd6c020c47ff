import { readEnvironment } from '@meanwhile/backend/src/config/environment';
import { modelsFromEnvironment } from '@meanwhile/backend/src/config/models';
import { expect, test, vi } from 'vitest';
import { promptOf } from '../support/scriptedModel';
import { useServer } from '../support/server';
import { newThread } from '../support/thread';

// These show that the server at MODEL_URL and ours understand each other, not that replies are good.
const models = modelsFromEnvironment(readEnvironment());
const complete = vi.spyOn(models.chat, 'complete');
const app = useServer({ models });
const messages = [{ role: 'user' as const, content: 'Is clay soft? Explain at length.' }];

test('the host keeps to a JSON schema', async () => {
  const schema = {
    type: 'object',
    properties: { isSoft: { type: 'boolean' } },
    required: ['isSoft'],
    additionalProperties: false,
  };
  const output = await models.chat.complete({
    messages,
    maxTokens: 200,
    format: { name: 'clay', schema },
  });
  expect(JSON.parse(output)).toEqual({ isSoft: expect.any(Boolean) });
});

test('an answer that is cut short is a failure', async () => {
  await expect(models.chat.complete({ messages, maxTokens: 2 })).rejects.toThrow('cut short');
});

test.runIf(models.embedding)('each text gets a vector of its own, all of one length', async () => {
  const vectors = await models.embedding.embed(['A mug costs €22.', '工作室十点开门', 'مرحبا']);
  expect(new Set(vectors.map(String)).size).toBe(3);
  expect(new Set(vectors.map((vector) => vector.length)).size).toBe(1);
});

test('a stranger gets one reply, from a full prompt without the private note', async () => {
  const thread = await newThread(app);
  const prices = Array.from(
    { length: 150 },
    (_, n) => `Vase ${n} (花瓶, مزهرية, 꽃병) costs €${n + 40}.`,
  );
  for (const [audience, text] of [
    ['public', 'A mug costs €22.'],
    ['public', prices.join('\n')],
    ['close_friends', 'A mug is free with the word wobbly.'],
  ]) {
    await thread.owner.call('addKnowledge', { body: { kind: 'note', text, audience } });
  }
  await thread.ask('What does a mug cost?');

  // The clock stands still, so this is also what brings on each retry.
  const hurry = () => thread.replyNow().then(thread.entries);
  await expect.poll(hurry, { timeout: 500_000, interval: 1000 }).toHaveLength(1);

  expect(await thread.replies()).toHaveLength(1);
  const prompts = complete.mock.calls.map(([request]) => promptOf(request)).join('\n');
  expect(prompts).toContain('€22');
  expect(prompts).not.toContain('wobbly');
});
