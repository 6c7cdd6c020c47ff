import { randomUUID } from 'node:crypto';
import type { AgentChanges } from '@meanwhile/contract';
import type { TestPerson } from '../../support/person';
import type { TestApp } from '../../support/testApp';

export function write(author: TestPerson, text: string, rest = {}) {
  return author.call('createPost', { body: { clientId: randomUUID(), text, ...rest } });
}

/** A post whose author's Digital Self answers comments, with a follower's comment under it. */
export async function commentedPost(app: TestApp, agent: AgentChanges = {}, postFields = {}) {
  const [owner, visitor] = await Promise.all([
    app.owner({ autoDm: false, autoComment: true, ...agent }),
    app.owner({ autoComment: true }),
  ]);
  await visitor.call('follow', { params: { id: owner.id } });
  const post = await write(owner, 'Twelve harbour blue mugs, fresh from the kiln.', postFields);
  const comment = await write(visitor, 'When can I see them?', { replyToId: post.id });
  const params = { id: comment.id };
  return {
    owner,
    visitor,
    post,
    comment,
    params,
    answer: (author: TestPerson, text: string) => write(author, text, { replyToId: comment.id }),
    replies: async () =>
      (await owner.call('listReplies', { params })).items.filter(({ byAgent }) => byAgent),
    states: async () =>
      (await owner.call('listCommentThreads', { params: { id: post.id } })).threads,
  };
}
