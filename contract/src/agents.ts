import { z } from 'zod';
import { audience, because, id, instant, typedText } from './inputs';
import { limits } from './limits';
import type { Routes } from './route';

export const agentCategory = z.enum(['experts', 'creators', 'characters']);
export type AgentCategory = z.infer<typeof agentCategory>;

/** Credits for one message in Agent Chat. Zero is free. */
export const price = z.int(because('price_invalid')).min(0).max(limits.agentPrice);

export const agentSettings = z.object({
  name: typedText(limits.agentNameLength).min(1, because('name_missing')),
  persona: typedText(limits.personaLength),
  toneSamples: z
    .array(typedText(limits.toneSampleLength))
    .overwrite((samples) => samples.filter(Boolean))
    .min(limits.toneSamples.min, because('tone_samples_missing'))
    .max(limits.toneSamples.max, because('tone_samples_too_many')),
  avoidTopics: z
    .array(typedText(limits.avoidTopicLength))
    .overwrite((topics) => [...new Set(topics.filter(Boolean))])
    .max(limits.avoidTopics, because('topics_too_many')),
  autoDm: z.boolean(),
  /** Whose direct messages it answers. */
  answers: audience,
  autoComment: z.boolean(),
  greeter: z.boolean(),
  openToChat: z.boolean(),
  /** The public line on its card in the Hub. */
  tagline: typedText(limits.taglineLength),
  category: agentCategory,
  pricePerMessageCredits: price,
});

export const agent = agentSettings.extend({
  id,
  ownerId: id,
  toneSamples: z.array(z.string()),
  state: z.enum(['draft', 'active', 'paused', 'suspended']),
  /** The moderator's words, for as long as it is suspended. */
  suspensionReason: z.string(),
  /** Null until someone has rated it. */
  ratingAvg: z.number().nullable(),
  ratingCount: z.int(),
  createdAt: instant,
});
export type Agent = z.infer<typeof agent>;

const agentChanges = agentSettings.extend({ state: z.enum(['active', 'paused']) }).partial();
export type AgentChanges = z.infer<typeof agentChanges>;

export const agentRoutes = {
  getMyAgent: { method: 'GET', path: '/me/agent', summary: 'Your Digital Self.', answer: agent },
  updateMyAgent: {
    method: 'PATCH',
    path: '/me/agent',
    summary: 'Edits, activates, pauses or resumes your Digital Self.',
    body: agentChanges,
    answer: agent,
  },
} as const satisfies Routes;
