import {
  interfaceLanguageOf,
  type InterfaceLanguage,
  type MessageKind,
  type NotificationKind,
  type PostType,
  type PushMessage,
} from '@meanwhile/contract';
import { english } from './english';
import { spanish } from './spanish';

export type Wording = Pick<PushMessage, 'title' | 'body'>;

export interface Texts {
  notifications: Record<NotificationKind, (name: string, about: PostType) => Wording>;
  /** Stands for a message that has no words, by its kind. */
  attachments: Partial<Record<MessageKind, string>>;
  newMessage: string;
  badged(name: string): string;
  andMore(preview: string, count: number): string;
}

const byLanguage: Record<InterfaceLanguage, Texts> = { en: english, es: spanish };

export function textsIn(language: string): Texts {
  return byLanguage[interfaceLanguageOf(language)];
}
