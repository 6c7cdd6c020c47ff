import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Reels } from '../features/stories/reels';

export type TabRoutes = {
  Flow: undefined;
  Moments: undefined;
  Self: undefined;
  Messages: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Chat: { conversationId: string };
  NewConversation: undefined;
  Compose: undefined;
  /** With `isPlayed`, a Moment opens in the player and not above its replies. */
  Post: { postId: string; isPlayed?: boolean };
  MomentCreator: undefined;
  MomentPlayer: { authorId: string; postId: string };
  Saved: undefined;
  Stories: { reels: Reels; startId: string };
  NewStory: undefined;
  UserProfile: { userId: string };
  EditProfile: undefined;
  Followers: { userId: string };
  Following: { userId: string };
  PeopleSearch: undefined;
  Notifications: undefined;
  Credits: undefined;
  Earnings: undefined;
  AgentChat: { agentId: string };
  AgentSetup: undefined;
  AgentStudio: undefined;
  StudioIdentity: undefined;
  StudioListing: undefined;
  StudioTone: undefined;
  StudioKnowledge: undefined;
  StudioTopics: undefined;
  Rehearsal: undefined;
  Settings: undefined;
  Blocked: undefined;
  CloseFriends: undefined;
  NotificationChoices: undefined;
  Language: undefined;
  Rules: undefined;
  DeleteAccount: undefined;
  ModerationQueue: undefined;
};

export interface ProvenAddress {
  address: string;
  signUpToken: string;
}

export type OnboardingRoutes = {
  Address: undefined;
  /** `isRenewal` when the sign-up token ran out before the last step. */
  Code: { address: string; isRenewal?: boolean };
  BirthDate: ProvenAddress;
  Name: ProvenAddress;
  TooYoung: undefined;
  Rules: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type OnboardingProps<Name extends keyof OnboardingRoutes> = NativeStackScreenProps<
  OnboardingRoutes,
  Name
>;
