import { z } from 'zod';
import { id, instant } from './inputs';
import { person } from './people';
import { byId, type Routes } from './route';

export const callTimings = {
  ringMs: 30_000,
  /** How long a call outlives a phone's connection, so that a change of network does not end it. */
  graceMs: 15_000,
} as const;

export const call = z.object({
  id,
  conversationId: id,
  callerId: id,
  calleeId: id,
  /** So that a ringing phone can show who it is without asking. */
  caller: person,
  mode: z.enum(['voice', 'video']),
  state: z.enum(['ringing', 'active', 'ended', 'missed', 'declined']),
  startedAt: instant,
  answeredAt: instant.nullable(),
  endedAt: instant.nullable(),
});
export type Call = z.infer<typeof call>;

/** What one phone of a call tells the other. The server passes it on and keeps none of it. */
export const callSignal = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['offer', 'answer']),
    sdp: z.string().max(100_000),
    round: z.int32().min(1),
  }),
  z.object({
    type: z.literal('candidate'),
    candidate: z.string().max(1000),
    sdpMid: z.string().max(100).nullish(),
    sdpMLineIndex: z.int32().min(0).nullish(),
  }),
  z.object({ type: z.literal('status'), isMuted: z.boolean(), isCameraOn: z.boolean() }),
  z.object({ type: z.literal('rejoined') }),
]);
export type CallSignal = z.infer<typeof callSignal>;

const iceServer = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
});
export type IceServer = z.infer<typeof iceServer>;

const aboutCall = z.object({ callId: id });
const withCall = z.object({ call });

export const callEvents = {
  'call:invite': {
    summary: 'Rings someone whom you follow.',
    payload: z.object({ calleeId: id, mode: call.shape.mode }),
    answer: withCall,
  },
  'call:accept': { summary: 'Answers, on this phone.', payload: aboutCall, answer: withCall },
  'call:decline': { summary: 'Turns down a ringing call.', payload: aboutCall, answer: withCall },
  'call:end': { summary: 'Hangs up.', payload: aboutCall, answer: withCall },
  'call:signal': {
    summary: 'Passes a signal to the other phone of an answered call.',
    payload: aboutCall.extend({ signal: callSignal }),
    answer: z.object({}),
  },
  'call:rejoin': {
    summary: 'After reconnecting, moves this phone’s side of a call to its new socket.',
    payload: aboutCall,
    answer: withCall,
  },
} as const;

export interface CallServerEvents {
  /** To every phone of the callee. */
  'call:invite': Call;
  /** To both people, except the socket that answered. */
  'call:accept': Call;
  /** To both people, however the call ended. */
  'call:end': Call;
  'call:signal': { callId: string; signal: CallSignal };
}

export const callRoutes = {
  getIncomingCall: {
    method: 'GET',
    path: '/me/incoming-call',
    summary: 'The call that is ringing for you, for a phone that has only just connected.',
    answer: z.object({ call: call.nullable() }),
  },
  getIceServers: {
    method: 'GET',
    path: '/calls/:id/ice-servers',
    summary: 'The relay for your answered call, with short-lived credentials.',
    params: byId,
    answer: z.object({ iceServers: z.array(iceServer) }),
  },
} as const satisfies Routes;
