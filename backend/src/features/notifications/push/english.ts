import type { PostType } from '@meanwhile/contract';
import type { Texts } from './texts';

const nouns: Record<PostType, string> = { post: 'post', moment: 'Moment', story: 'story' };

export const english: Texts = {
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
