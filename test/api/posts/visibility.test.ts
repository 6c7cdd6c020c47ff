import { expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { uploadPhoto } from '../uploads/steps';
import {
  confirmAge,
  feed,
  idsOf,
  minor,
  moment,
  notFound,
  on,
  post,
  profileTab,
  react,
  readAll,
  reply,
  setHighlight,
  setStatus,
} from './steps';

const app = useServer();

const follows = ({ viewer, author }) => viewer.call('follow', on(author));
const unfollows = ({ viewer, author }) => viewer.call('unfollow', on(author));
const befriended = ({ viewer, author }) => author.call('addCloseFriend', on(viewer));
const unfriended = ({ viewer, author }) => author.call('removeCloseFriend', on(viewer));
const blocks = ({ viewer, author }) => viewer.call('block', on(author));
const isBlocked = ({ viewer, author }) => author.call('block', on(viewer));
const confirms = ({ viewer }) => confirmAge(viewer);
const unconfirms = ({ viewer }) => confirmAge(viewer, false);
const deleted = ({ author, subject }) => author.call('deletePost', on(subject));
const banned = ({ author }) => setStatus(app, author, 'banned');
const gone = ({ author }) => setStatus(app, author, 'deleted');

/** With no timer left to erase the story, only the rule can hide it. */
async function expired({ subject }) {
  await app.dropPendingWork();
  app.clock.set(subject.expiresAt);
}

async function noLongerKept({ author, subject }) {
  await expired({ subject });
  await setHighlight(author, subject, false);
}

const story = { type: 'story' };
const highlight = { ...story, isHighlight: true };
const followers = { audience: 'followers' };
const friends = { audience: 'close_friends' };
const restricted = { ageRestricted: true };

const direct = [
  'link',
  'profile',
  'replies',
  'replyLink',
  'answers',
  'answerLink',
  'saved',
  'notifications',
  'liking',
  'replying',
];
const followed = [...direct, 'following'];
const everywhere = [...followed, 'forYou', 'repost'];
const blurred = ['link blurred', 'profile blurred', 'repost blurred'];
const asMoment = [...direct.filter((name) => name !== 'profile'), 'player', 'momentsTab'];
const asStory = [...direct.filter((name) => !['profile', 'saved'].includes(name)), 'seeing'];

const table = {
  'public, to a stranger': { shows: everywhere },
  'public, to a minor': { account: minor, shows: everywhere },
  'followers, to a stranger': { body: followers },
  'followers, to a follower': { body: followers, before: [follows], shows: followed },
  'followers, to a later follower': {
    body: followers,
    after: follows,
    shows: followed.filter((name) => !['saved', 'notifications'].includes(name)),
  },
  'followers, to a close friend': { body: followers, before: [befriended], shows: direct },
  'followers, after unfollowing': { body: followers, before: [follows], after: unfollows },
  'close friends, to a stranger': { body: friends },
  'close friends, to a follower': { body: friends, before: [follows] },
  'close friends, to one': { body: friends, before: [follows, befriended], shows: followed },
  'close friends, to a former one': {
    body: friends,
    before: [follows, befriended],
    after: unfriended,
  },
  'hidden from this friend': { hideFrom: 'viewer', before: [follows, befriended] },
  'hidden from someone else': { hideFrom: 'other', before: [follows], shows: everywhere },
  'author blocked': { before: [follows], after: blocks },
  'blocked by the author': { before: [follows], after: isBlocked },
  'restricted, to a minor': { body: restricted, account: minor, before: [follows] },
  'restricted, unconfirmed': { body: restricted, before: [follows], shows: blurred },
  'restricted, confirmed': { body: restricted, before: [confirms], shows: everywhere },
  'restricted, no longer confirmed': {
    body: restricted,
    before: [confirms],
    after: unconfirms,
    shows: blurred,
  },
  'post deleted': { before: [follows], after: deleted },
  'author banned': { before: [follows], after: banned },
  'account deleted': { before: [follows], after: gone },
  'Moment, to a stranger': { make: moment, shows: [...asMoment, 'following', 'repost'] },
  'Moment for followers, to a stranger': { make: moment, body: followers },
  'Moment for followers, to one': {
    make: moment,
    body: followers,
    before: [follows],
    shows: asMoment,
  },
  'Moment, author blocked': { make: moment, after: blocks },
  'Moment restricted, to a minor': { make: moment, body: restricted, account: minor },
  'Moment restricted, unconfirmed': {
    make: moment,
    body: restricted,
    shows: ['link blurred', 'momentsTab blurred', 'repost blurred'],
  },
  'story, to a stranger': { body: story, shows: asStory },
  'story, to a follower': { body: story, before: [follows], shows: [...asStory, 'rings'] },
  'story, expired': { body: story, before: [follows], after: expired },
  'highlight, expired': {
    body: highlight,
    before: [follows],
    after: expired,
    shows: [...asStory, 'highlights'],
  },
  'highlight, expired and removed': { body: highlight, before: [follows], after: noLongerKept },
  'highlight, deleted': { body: highlight, before: [follows], after: deleted },
  'highlight for close friends, to a follower': {
    body: { ...highlight, ...friends },
    before: [follows],
  },
  'highlight hidden from this follower': { body: highlight, hideFrom: 'viewer', before: [follows] },
  'highlight restricted, to a minor': {
    body: { ...highlight, ...restricted },
    account: minor,
    before: [follows],
  },
};

function unlessMissing(attempt) {
  return attempt.catch((error) => void expect(error).toMatchObject(notFound));
}

async function surfacesShowing({ viewer, author, friend, subject, comment, answer }) {
  const find = async (list, { id }) => (await list).find((item) => (item.opens ?? item).id === id);
  const surfaces = {
    link: () => viewer.call('getPost', on(subject)),
    profile: () => find(readAll(viewer, 'listUserPosts', on(author)), subject),
    repost: () => find(readAll(viewer, 'listUserPosts', on(friend)), subject),
    following: () => find(feed(viewer), subject),
    forYou: () => find(feed(viewer, 'forYou'), subject),
    player: () => find(readAll(viewer, 'listMoments'), subject),
    momentsTab: () => find(profileTab(viewer, author, 'moments'), subject),
    rings: () => find(readAll(viewer, 'listStories'), subject),
    highlights: () => find(profileTab(viewer, author, 'highlights'), subject),
    seeing: () => viewer.call('markStorySeen', on(subject)).then(() => subject),
    saved: () => find(readAll(viewer, 'listSavedPosts'), subject),
    notifications: () => find(readAll(viewer, 'listNotifications'), subject),
    replies: () => find(readAll(viewer, 'listReplies', on(subject)), comment),
    replyLink: () => viewer.call('getPost', on(comment)),
    answers: () => find(readAll(viewer, 'listReplies', on(comment)), answer),
    answerLink: () => viewer.call('getPost', on(answer)),
    liking: () => react(viewer, subject, 'like').then(() => subject),
    replying: () => reply(viewer, subject),
  };
  const showing = [];
  for (const [name, look] of Object.entries(surfaces)) {
    const seen = await unlessMissing(look());
    if (seen) showing.push(seen.isBlurred ? `${name} blurred` : name);
  }
  return showing.sort();
}

test.each(Object.entries(table))('%s', async (_, row) => {
  const { make = post, account, body, hideFrom, before = [], after, shows = [] } = row;
  const [viewer, author, friend, other] = await Promise.all(
    [account, {}, {}, {}].map((details) => app.signUp(details)),
  );
  const people = { viewer, author, friend, other };
  await Promise.all([
    confirmAge(friend),
    author.call('addCloseFriend', on(friend)),
    viewer.call('follow', on(friend)),
  ]);
  for (const step of before) await step(people);

  const subject = await make(author, { ...body, hiddenFrom: hideFrom && [people[hideFrom].id] });
  const comment = await reply(friend, subject);
  const answer = await reply(friend, comment);
  if (subject.type !== 'story') {
    if (subject.audience === 'public') await react(friend, subject, 'repost');
    await unlessMissing(react(viewer, subject, 'save'));
  }
  const own = await unlessMissing(reply(viewer, subject));
  if (own) await Promise.all([reply(friend, own), react(friend, own, 'like')]);
  await after?.({ ...people, subject });

  expect(await surfacesShowing({ ...people, subject, comment, answer })).toEqual(shows.toSorted());
});

test('a blurred post gives away no text, media or hidden list', async () => {
  const [author, viewer, other] = await Promise.all([app.signUp(), app.signUp(), app.signUp()]);
  const uploadIds = [(await uploadPhoto(author)).id];
  const subject = await post(author, { ...restricted, uploadIds, hiddenFrom: [other.id] });
  expect(subject).toMatchObject({
    isBlurred: false,
    media: [{ kind: 'image' }],
    hiddenFrom: [other.id],
  });
  expect(await viewer.call('getPost', on(subject))).toMatchObject({
    isBlurred: true,
    text: '',
    media: [],
    hiddenFrom: [],
  });
});

test('a blocked person’s reply goes, and its whole thread with it', async () => {
  const [author, viewer, pest] = await Promise.all([app.signUp(), app.signUp(), app.signUp()]);
  const subject = await post(author);
  const underPest = await reply(author, await reply(pest, subject));
  const kept = await reply(author, subject);
  await reply(pest, kept);
  await viewer.call('block', on(pest));
  expect(await readAll(viewer, 'listReplies', on(subject))).toMatchObject([
    { id: kept.id, answers: [] },
  ]);
  await expect(viewer.call('getPost', on(underPest))).rejects.toMatchObject(notFound);
});

test('hiding keeps a post out of both tabs until it is undone', async () => {
  const [author, viewer] = await Promise.all([app.signUp(), app.signUp()]);
  await follows({ viewer, author });
  const subject = await post(author);
  await viewer.call('hidePost', on(subject));
  expect(await feed(viewer)).toEqual([]);
  expect(idsOf(await feed(viewer, 'forYou'))).not.toContain(subject.id);
  await viewer.call('unhidePost', on(subject));
  expect(idsOf(await feed(viewer))).toEqual([subject.id]);
});
