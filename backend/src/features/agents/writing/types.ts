import type { Audience } from '@meanwhile/contract';

/** Who speaks, for whom and to whom. */
export interface Briefing {
  agentId: string;
  revision: number;
  agentName: string;
  persona: string;
  toneSamples: string[];
  avoidTopics: string[];
  /** A reader may be under 18. The model is not told who, so it cannot give that away. */
  involvesMinor: boolean;
  ownerName: string;
  personName: string;
  personLanguage: string;
  closeness: Audience;
  /** `YYYY-MM-DD`, where the owner is. */
  today: string;
}

/** What a message can come with that the model cannot perceive. A voice note, once heard, is text. */
export type Unseen = 'photo' | 'video' | 'file' | 'location pin' | 'voice note';

export interface Turn {
  /** `other` is a third person in a thread of comments. */
  author: 'person' | 'owner' | 'agent' | 'other';
  text: string;
  unseen?: Unseen | null;
}

/** Where the reply will stand, if not among direct messages. `file` is the visitor's latest. */
export type Setting =
  | { kind: 'comment'; post: string }
  | { kind: 'greeting' }
  | { kind: 'chat'; file?: { name: string; text: string } };

export interface ReplyRequest {
  briefing: Briefing;
  setting?: Setting;
  /** Oldest first. */
  history: Turn[];
  unanswered: Turn[];
}

export interface Draft {
  /** Null leaves the messages unanswered. */
  text: string | null;
  knowledgeIds: string[];
  /** All that the model was shown, cited or not. */
  promptKnowledgeIds?: string[];
  needsOwner: boolean;
  /** Set when the text gives crisis resources: what noticed the need. */
  referral?: 'phrase' | 'model';
}
