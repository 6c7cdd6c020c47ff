import type { MessageKind, NotificationKind, PostType, PushMessage } from '@meanwhile/contract';

export type Wording = Pick<PushMessage, 'title' | 'body'>;

export interface Texts {
  notifications: Record<NotificationKind, (name: string, about: PostType) => Wording>;
  /** Stands for a message that has no words, by its kind. */
  attachments: Partial<Record<MessageKind, string>>;
  newMessage: string;
  badged(name: string): string;
  andMore(preview: string, count: number): string;
}

const nouns: Record<PostType, string> = { post: 'post', moment: 'Moment', story: 'story' };

const english: Texts = {
  notifications: {
    needs_you: (name) => ({
      title: `${name} needs you`,
      body: 'Your Digital Self left this one for you.',
    }),
    follow: (name) => ({ title: 'New follower', body: `${name} followed you` }),
    missed_call: (name) => ({ title: 'Missed call', body: `${name} called you` }),
    like: (name, about) => ({ title: 'New like', body: `${name} liked your ${nouns[about]}` }),
    reply_like: (name) => ({ title: 'New like', body: `${name} liked your reply` }),
    repost: (name, about) => ({
      title: 'New repost',
      body: `${name} reposted your ${nouns[about]}`,
    }),
    reply: (name, about) => ({
      title: 'New reply',
      body:
        about === 'post' ? `${name} replied to you` : `${name} replied to you on a ${nouns[about]}`,
    }),
    gift: (name) => ({ title: 'New gift', body: `${name} sent you a gift` }),
    agent_reply: (name) => ({ title: english.badged(name), body: 'Replied to your comment' }),
    payout_settled: () => ({ title: 'Payout sent', body: 'Your payout was sent.' }),
    payout_failed: () => ({
      title: 'Payout failed',
      body: 'The credits are back in your earnings.',
    }),
  },
  attachments: {
    image: 'Photo',
    video: 'Video',
    voice: 'Voice note',
    file: 'File',
    location: 'Location',
  },
  newMessage: 'New message',
  badged: (name) => `Digital Self · ${name}`,
  andMore: (preview, count) => `${preview} (+${count} more)`,
};

const byLanguage = new Map([['en', english]]);

/** Takes a tag such as `en-GB`, and falls back to English. */
export function textsIn(language: string): Texts {
  return byLanguage.get(language.toLowerCase().replace(/-.*/, '')) ?? english;
}
