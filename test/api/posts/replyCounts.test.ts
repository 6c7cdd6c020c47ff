import { expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { newModerator, report } from '../moderation/steps';
import { confirmAge, feed, minor, on, post, readAll, reply } from './steps';

const app = useServer();

const blocks = ({ viewer, other }) => viewer.call('block', on(other));

async function bans({ author, other }) {
  await report(author, 'user', other);
  await (await newModerator(app)).decide(other, 'ban');
}

const ways = {
  'the viewer blocks their author': { hide: blocks },
  'their author blocks the viewer': {
    hide: ({ viewer, other }) => other.call('block', on(viewer)),
  },
  'the viewer reported them': {
    hide: ({ viewer, theirs }) => Promise.all(theirs.map((one) => report(viewer, 'post', one))),
  },
  'the viewer reported their author': {
    hide: ({ viewer, other }) => report(viewer, 'user', other),
  },
  'their author is banned': { hide: bans },
  'their author deleted the account': {
    async hide({ other }) {
      await other.call('deleteMe', { body: { handle: other.user.handle } });
      await app.dropPendingWork();
    },
  },
  'they are for followers': { reach: () => ({ audience: 'followers' }) },
  'they are hidden from the viewer': { reach: ({ id }) => ({ hiddenFrom: [id] }) },
  'they are age-restricted': { reach: () => ({ ageRestricted: true }) },
};

// With more blocks than replies, the count starts from the thread instead.
test.each(Object.keys(ways).flatMap((way) => [0, 6].map((strangers) => [way, strangers])))(
  'replies and the answers under them are not counted when %s, with %i other blocks',
  async (way, strangers) => {
    const { hide, reach } = ways[way];
    const [author, other, viewer] = await Promise.all([
      app.signUp(),
      app.signUp(),
      app.signUp(minor),
    ]);
    await Promise.all([
      viewer.call('follow', on(author)),
      author.call('follow', on(other)),
      confirmAge(author),
    ]);
    for (let count = 0; count < strangers; count++)
      await blocks({ viewer, other: await app.signUp() });
    const subject = await post(author);
    const open = await reply(author, subject);
    const theirs = [
      await reply(other, subject, reach?.(viewer)),
      await reply(other, open, reach?.(viewer)),
    ];
    await Promise.all([reply(author, theirs[0]), reply(viewer, open)]);
    await other.call('deletePost', on(await reply(other, subject)));
    expect((await author.call('getPost', on(subject))).counts.replies).toBe(5);
    await hide?.({ author, other, viewer, theirs });

    const counted = { id: subject.id, counts: { replies: 2 } };
    expect(await viewer.call('getPost', on(subject))).toMatchObject(counted);
    expect(await feed(viewer)).toMatchObject([counted]);
    expect(await readAll(viewer, 'listReplies', on(subject))).toMatchObject([
      { id: open.id, counts: { replies: 1 }, answers: [{ authorId: viewer.id }] },
    ]);
  },
);
