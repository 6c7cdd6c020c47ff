import type { ClientEventName } from './events';
import type { Route } from './route';
import { routes, type RouteName } from './routes';

export interface Allowance {
  times: number;
  minutes: number;
  /** A network is an IPv4 address or an IPv6 /64. A school or a carrier puts many people on one. */
  per: 'person' | 'network' | 'address';
  /** Too frequent to wait for: each server judges alone, and they pool their counts just after. */
  isBatched?: true;
}

export const allowances = {
  traffic: { times: 30_000, minutes: 1, per: 'network', isBatched: true },
  anonymous: { times: 1200, minutes: 1, per: 'network' },
  badTokens: { times: 1200, minutes: 1, per: 'network' },
  handshakes: { times: 1200, minutes: 1, per: 'network' },
  codes: { times: 30, minutes: 15, per: 'network' },
  guesses: { times: 100, minutes: 15, per: 'network' },
  addressCodes: { times: 5, minutes: 15, per: 'address' },
  dailyAddressCodes: { times: 20, minutes: 24 * 60, per: 'address' },

  connections: { times: 120, minutes: 1, per: 'person' },
  reads: { times: 1200, minutes: 1, per: 'person', isBatched: true },
  writes: { times: 600, minutes: 1, per: 'person', isBatched: true },
  events: { times: 1200, minutes: 1, per: 'person', isBatched: true },
  messages: { times: 600, minutes: 1, per: 'person', isBatched: true },
  posts: { times: 120, minutes: 10, per: 'person' },
  uploads: { times: 100, minutes: 10, per: 'person' },
  knowledge: { times: 300, minutes: 10, per: 'person' },
  calls: { times: 20, minutes: 5, per: 'person' },
  receipts: { times: 60, minutes: 1, per: 'person' },
  reports: { times: 60, minutes: 10, per: 'person' },
  rehearsals: { times: 30, minutes: 10, per: 'person' },
  transcriptions: { times: 30, minutes: 10, per: 'person' },

  // Spent on top of `writes`, and only by a request that may put the model to work.
  questions: { times: 60, minutes: 10, per: 'person' },
  greetings: { times: 120, minutes: 10, per: 'person' },
  translations: { times: 100, minutes: 10, per: 'person' },
} as const satisfies Record<string, Allowance>;

export type AllowanceName = keyof typeof allowances;

const routeAllowances: Partial<Record<RouteName, AllowanceName>> = {
  requestCode: 'codes',
  signIn: 'guesses',
  createPost: 'posts',
  upload: 'uploads',
  addKnowledge: 'knowledge',
  updateKnowledge: 'knowledge',
  addPurchase: 'receipts',
  report: 'reports',
  rehearse: 'rehearsals',
  transcribe: 'transcriptions',
};

const eventAllowances: Partial<Record<ClientEventName, AllowanceName>> = {
  'message:send': 'messages',
  'call:invite': 'calls',
};

export function allowanceOfRoute(name: RouteName): AllowanceName {
  const { isPublic, method }: Route = routes[name];
  const signedIn = method === 'GET' ? 'reads' : 'writes';
  return routeAllowances[name] ?? (isPublic ? 'anonymous' : signedIn);
}

export function allowanceOfEvent(name: ClientEventName): AllowanceName {
  return eventAllowances[name] ?? 'events';
}
