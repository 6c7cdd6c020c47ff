import { randomUUID } from 'node:crypto';
import { minute, shifted } from '@meanwhile/backend/src/adapters/clock';
import { reactionKind, type NewPost, type ReactionKind } from '@meanwhile/contract';
import type { Handle } from './cast';
import { selfWrites, type SelfLine } from './chat';
import type { Medium } from './media';
import type { Scene } from './scene';
import type { Stage } from './stage';

type Comment = [speaker: Handle, text: string];

/** A reply to the post, then the answers to that reply. */
type Thread = [Comment, ...(Comment | SelfLine)[]];

interface Posting
  extends
    Partial<Omit<NewPost, 'clientId' | 'uploadIds'>>,
    Partial<Record<ReactionKind, Handle[]>> {
  text: string;
  media?: Medium[];
  threads?: Thread[];
}

async function reply(stage: Stage, replyToId: string, [speaker, text]: Comment): Promise<string> {
  stage.now = shifted(stage.now, 2 * minute);
  const body = { clientId: randomUUID(), text, replyToId };
  return (await stage.call(speaker, 'createPost', { body })).id;
}

export function posts(author: Handle, posting: Posting): Scene['play'] {
  const { media = [], threads = [] } = posting;
  return async (stage) => {
    const uploads = await Promise.all(media.map((upload) => upload(stage, author)));
    const uploadIds = uploads.map((upload) => upload.id);
    const { id } = await stage.call(author, 'createPost', {
      body: { ...posting, clientId: randomUUID(), uploadIds },
    });
    for (const kind of reactionKind.options) {
      for (const who of posting[kind] ?? [])
        await stage.call(who, 'react', { params: { id, kind } });
    }
    for (const [opening, ...answers] of threads) {
      const replyId = await reply(stage, id, opening);
      for (const answer of answers) {
        await (Array.isArray(answer) ? reply(stage, replyId, answer) : selfWrites(stage, answer));
      }
    }
  };
}
