import { z } from 'zod';
import { agent, agentCategory, price } from './agents';
import { because, id, typedText } from './inputs';
import { limits } from './limits';
import { message } from './messages';
import { person } from './people';
import { byId, pageOf, paging, type Routes } from './route';

/** A Digital Self as others see it. Its persona, tone samples and knowledge stay private. */
export const hubAgent = agent
  .pick({
    id: true,
    ownerId: true,
    name: true,
    tagline: true,
    category: true,
    pricePerMessageCredits: true,
    ratingAvg: true,
    ratingCount: true,
    createdAt: true,
  })
  .extend({ owner: person });
export type HubAgent = z.infer<typeof hubAgent>;

/** `friends` are the Digital Selves of the people whom you follow. */
export const hubCategory = z.enum([...agentCategory.options, 'friends']);
export type HubCategory = z.infer<typeof hubCategory>;

const stars = z.int().min(1).max(limits.stars);

/** A Digital Self, and where the signed-in person stands with it. */
const agentDetails = hubAgent.extend({
  /** Whether it takes your messages now: it is active and open to chat, or its owner answers. */
  isAvailable: z.boolean(),
  /** Your Agent Chat with it, once you have written. */
  conversationId: id.nullable(),
  yourRating: stars.nullable(),
  /** True once it has answered you. */
  canRate: z.boolean(),
  /** The owner has taken your chat over, so messages are free. */
  ownerAnswers: z.boolean(),
});
export type AgentDetails = z.infer<typeof agentDetails>;

const question = z
  .object({
    clientId: id,
    body: typedText(limits.messageLength, 'message_too_long').default(''),
    /** The price that the visitor agreed to. */
    price: price.default(0),
    /** A document for the Digital Self to read. With one, `body` may be empty. */
    uploadId: id.optional(),
  })
  .refine(({ body, uploadId }) => body || uploadId, { ...because('text_missing'), path: ['body'] });
export type AgentQuestion = z.infer<typeof question>;

const exchange = z.object({
  message,
  /** Null when the owner answers in person. Nothing is charged then. */
  reply: message.nullable(),
});
export type AgentExchange = z.infer<typeof exchange>;

export const hubRoutes = {
  searchAgents: {
    method: 'GET',
    path: '/agents',
    summary: 'Other people’s Digital Selves, best rated first. `q` ignores case and accents.',
    query: paging.extend({
      q: typedText(limits.searchLength).default(''),
      category: hubCategory.optional(),
    }),
    answer: pageOf(hubAgent),
  },
  getAgent: {
    method: 'GET',
    path: '/agents/:id',
    summary: 'One Digital Self, with your chat and your rating.',
    params: byId,
    answer: agentDetails,
  },
  chatWithAgent: {
    method: 'POST',
    path: '/agents/:id/chat',
    summary:
      'Asks a Digital Self and waits for its reply. A message that it could not answer is refunded and withdrawn. A repeated `clientId` is charged once.',
    params: byId,
    body: question,
    answer: exchange,
  },
  rateAgent: {
    method: 'PUT',
    path: '/agents/:id/rating',
    summary: 'Gives or changes your rating of a Digital Self that has answered you.',
    params: byId,
    body: z.object({ stars }),
    answer: agentDetails,
  },
} as const satisfies Routes;
