import type { Edits } from '@meanwhile/contract';
import type { Locator } from '@playwright/test';
import { sheetRow } from '../support/attachments';
import { expect, test } from '../support/fixtures';
import { reaction, replyField } from '../support/flow';
import { countPlayers, momentInView, publishMoment, swipe } from '../support/momentPlayer';
import { openTab } from '../support/phone';
import { button } from '../support/self';

const words = 'A line that is long enough to wrap';
const edits: Edits = {
  filter: 'dusk',
  overlays: [
    {
      kind: 'text',
      text: words,
      color: 'amber',
      hasBackdrop: true,
      x: 0.45,
      y: 0.3,
      scale: 0.8,
      rotation: 12,
    },
  ],
};

/** Where the words lie on their stage, in hundredths of its width. */
const placeOfWords = (within: Locator) =>
  within.getByText(words).evaluate((text) => {
    const box = text.getBoundingClientRect();
    const stage = (text.closest('[data-testid=stage]') as Element).getBoundingClientRect();
    const lengths = [box.x - stage.x, box.y - stage.y, box.width, box.height];
    return lengths.map((length) => (100 * length) / stage.width);
  });

test('Moments turn one at a time, and only the one in view plays', async ({ world, openPhone }) => {
  const viewer = await world.signUp();
  const [first, second, third] = (await viewer.call('listMoments')).items;
  const phone = await openPhone(viewer, 'Moments');
  const moment = momentInView(phone);
  const players = () => countPlayers(phone);
  await expect(moment).toContainText(first.text);
  await expect.poll(players).toEqual({ alive: 3, playing: 2 });

  await swipe(phone, 'up');
  await expect(moment).toContainText(second.text);
  await expect.poll(players).toEqual({ alive: 3, playing: 2 });
  await phone.mouse.wheel(0, 120);
  await expect(moment).toContainText(third.text);
  await button(phone, 'Previous Moment').click();
  await expect(moment).toContainText(second.text);
  await swipe(phone, 'down');
  await swipe(phone, 'down');
  await expect(moment).toContainText(first.text);

  await button(moment, 'Pause').click();
  await expect.poll(players).toEqual({ alive: 3, playing: 0 });
  await button(moment, 'Play').click();
  await button(phone, 'Turn sound off').click();
  await expect.poll(players).toEqual({ alive: 3, playing: 1 });

  const caller = await world.signUp();
  await caller.call('follow', { params: { id: viewer.id } });
  await caller.emit('call:invite', { calleeId: viewer.id, mode: 'voice' });
  await expect.poll(players, 'under a call').toEqual({ alive: 0, playing: 0 });
  await button(phone, 'Decline').click();
  await expect.poll(players).toEqual({ alive: 3, playing: 1 });

  for (const name of ['Like', 'Repost', 'Save'] as const) await reaction(moment, name).check();
  await button(moment, /^Follow /).click();
  await button(moment, /^Reply/).click();
  await replyField(phone).fill('Worth the early start.');
  await button(phone, 'Send reply').click();
  await expect(phone.getByRole('article', { name: viewer.user.displayName })).toBeVisible();
  await phone.keyboard.press('Escape');
  await expect
    .poll(async () => (await viewer.call('getPost', { params: { id: first.id } })).yourReactions)
    .toHaveLength(3);
  await expect
    .poll(() => viewer.call('getProfile', { params: { id: first.authorId } }))
    .toMatchObject({ isFollowing: true });

  await openTab(phone, 'Messages');
  await expect.poll(players).toEqual({ alive: 0, playing: 0 });
});

test('a Moment keeps its edits on a card, in the grid and at any size', async ({
  world,
  openPhone,
}) => {
  const author = await world.signUp();
  const oldest = await publishMoment(author, 'The oldest.');
  const { id } = await publishMoment(author, 'The edited one.', { edits });
  await publishMoment(author, 'The newest.');
  const phone = await openPhone(author, 'Profile');
  const moment = momentInView(phone);
  const link = phone.getByRole('link', { name: /^Play Moment.*The edited one/ });

  await phone.openLink(`meanwhile://posts/${id}`);
  await expect(replyField(phone)).toBeVisible();
  const onCard = (await placeOfWords(link)).map((length) => expect.closeTo(length, 0));
  await link.click();
  for (const screen of [
    { width: 320, height: 568 },
    { width: 430, height: 932 },
  ]) {
    await phone.setViewportSize(screen);
    await expect(moment.getByTestId('stage')).toBeInViewport({ ratio: 0.99 });
    await expect.poll(() => placeOfWords(moment)).toEqual(onCard);
  }
  await button(phone, 'Back').click();
  await button(phone, 'Back').click();

  const tab = (name: string) => phone.getByRole('radio', { name });
  const topOfTabs = async () => (await tab('Posts').boundingBox())?.y ?? NaN;
  const unscrolled = await topOfTabs();
  await tab('Posts').evaluate((element) => element.scrollIntoView());
  const scrolled = await topOfTabs();
  expect(scrolled).toBeLessThan(unscrolled);
  await tab('Highlights').click();
  await expect(phone.getByText('No highlights yet')).toBeInViewport();
  await tab('Moments').click();
  await expect(link).toBeInViewport({ ratio: 0.99 });
  expect(await topOfTabs()).toBeCloseTo(scrolled, -1);
  await expect.poll(() => placeOfWords(link)).toEqual(onCard);
  await link.click();
  await expect(moment).toContainText('The edited one.');
  await button(moment, 'Post options').click();
  await sheetRow(phone, 'Delete').click();
  await button(phone, 'Delete').click();
  await expect(moment).toContainText('The oldest.');
  await button(phone, 'Back').click();
  await expect(phone.getByRole('link', { name: /^Play Moment/ })).toHaveCount(2);

  await (await world.signUp()).call('react', { params: { id: oldest.id, kind: 'like' } });
  await openTab(phone, 'Flow');
  await phone.getByRole('button', { name: /^Notifications/ }).click();
  await phone.getByRole('button', { name: /^New\. .*liked your Moment/ }).click();
  await expect(moment).toContainText('The oldest.');
});
