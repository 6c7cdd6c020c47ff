import type { z } from 'zod';
import { accountRoutes } from './accounts';
import { activityRoutes } from './activity';
import { agentRoutes } from './agents';
import { callRoutes } from './calls';
import { deletionRoutes } from './deletion';
import { giftRoutes } from './gifts';
import { greetingRoutes } from './greetings';
import { hubRoutes } from './hub';
import { knowledgeRoutes } from './knowledge';
import { messageRoutes } from './messages';
import { moderationRoutes } from './moderation';
import { notificationRoutes } from './notifications';
import { peopleRoutes } from './people';
import { feedRoutes, postRoutes } from './posts';
import { rehearsalRoutes } from './rehearsal';
import { settingsRoutes } from './settings';
import { storyRoutes } from './stories';
import { threadRoutes } from './threads';
import { uploadRoutes } from './uploads';
import { walletRoutes } from './wallet';

export const routes = {
  ...accountRoutes,
  ...deletionRoutes,
  ...peopleRoutes,
  ...uploadRoutes,
  ...messageRoutes,
  ...callRoutes,
  ...agentRoutes,
  ...knowledgeRoutes,
  ...threadRoutes,
  ...activityRoutes,
  ...greetingRoutes,
  ...hubRoutes,
  ...postRoutes,
  ...feedRoutes,
  ...storyRoutes,
  ...rehearsalRoutes,
  ...notificationRoutes,
  ...giftRoutes,
  ...walletRoutes,
  ...settingsRoutes,
  ...moderationRoutes,
};

export type RouteName = keyof typeof routes;
type RouteOf<Name extends RouteName> = (typeof routes)[Name];
type PartsOf<Name extends RouteName> = keyof RouteOf<Name> & ('params' | 'query' | 'body');

/** What a caller sends. */
export type RouteInput<Name extends RouteName> = {
  [Part in PartsOf<Name>]: z.input<RouteOf<Name>[Part]>;
};

/** The same once it is checked and tidied. */
export type RouteRequest<Name extends RouteName> = {
  [Part in PartsOf<Name>]: z.output<RouteOf<Name>[Part]>;
};

export type RouteAnswer<Name extends RouteName> =
  RouteOf<Name> extends { answer: infer Answer } ? z.output<Answer> : void;

export type PublicRouteName = {
  [Name in RouteName]: RouteOf<Name> extends { isPublic: true } ? Name : never;
}[RouteName];

export function pathTo(name: RouteName, params: Record<string, string> = {}): string {
  return routes[name].path.replace(/:(\w+)/g, (_, key: string) =>
    encodeURIComponent(params[key] ?? ''),
  );
}
