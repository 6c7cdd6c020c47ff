import type { TestPerson } from '../../support/person';
import { clip, photo } from '../support/attachments';
import { button } from '../support/chat';
import {
  addMedia,
  audienceRow,
  chooseAudience,
  failOnce,
  openCompose,
  postField,
} from '../support/compose';
import { expect, test } from '../support/fixtures';

const text = 'Dusk at Heron Lake.';

async function postsOf(person: TestPerson) {
  return (await person.call('listUserPosts', { params: { id: person.id }, query: {} })).items;
}

test('a draft with media outlasts being offline and a restart, and keeps its audience', async ({
  world,
  openPhone,
}) => {
  const [robin, theo] = await Promise.all([world.signUp(), world.person('theo')]);
  const phone = await openPhone(robin, 'Flow');
  await openCompose(phone);
  await expect(button(phone, 'Post')).toBeDisabled();
  await postField(phone).fill(text);
  await chooseAudience(phone, 'Hide from');
  await phone.getByRole('dialog').last().getByLabel('Search people').fill('theo');
  await phone.getByRole('checkbox', { name: /Theo Marsh/ }).click();
  await button(phone, 'Hide from 1 person').click();
  await phone.getByRole('switch', { name: 'Age-restricted' }).click();

  await phone.goOffline();
  await addMedia(phone, 'Library', [await photo(), await clip()]);
  await expect(phone.getByText('You’re offline. Your draft is saved')).toBeVisible();
  await expect(button(phone, 'Post')).toBeDisabled();
  await expect(
    phone.getByRole('img', { name: 'Video 2', exact: true }).locator('img'),
  ).toBeAttached();
  await button(phone, 'Back').click();
  await expect(phone.getByText('Draft saved')).toBeVisible();

  await phone.reload();
  await phone.goOnline();
  await openCompose(phone);
  await expect(postField(phone)).toHaveValue(text);
  await expect(audienceRow(phone)).toContainText('Everyone but Theo Marsh');
  await button(phone, 'Post').click();

  await expect(postField(phone)).toBeHidden();
  await expect(phone.getByText(text)).toBeInViewport();
  expect(await postsOf(robin)).toMatchObject([
    {
      text,
      audience: 'public',
      hiddenFrom: [theo.id],
      ageRestricted: true,
      media: [{ kind: 'image' }, { kind: 'video', thumbnailUrl: expect.any(String) }],
    },
  ]);
  await openCompose(phone);
  await expect(postField(phone)).toHaveValue('');
});

test('a failed upload and a lost answer keep the draft, and make one post', async ({
  world,
  openPhone,
}) => {
  const robin = await world.signUp();
  const phone = await openPhone(robin, 'Flow');
  await openCompose(phone);
  await postField(phone).fill(text);
  await chooseAudience(phone, 'Close friends');

  await failOnce(phone, '/uploads');
  await addMedia(phone, 'Camera', await photo());
  await expect(phone.getByText('Photo 1 didn’t upload.')).toBeVisible();
  await expect(button(phone, 'Post')).toBeDisabled();
  await button(phone, 'Try Photo 1 again').click();

  await failOnce(phone, '/posts', { isHandled: true });
  await button(phone, 'Post').click();
  await expect(phone.getByText('Your draft is saved.')).toBeVisible();
  expect(await postsOf(robin)).toHaveLength(1);
  await button(phone, 'Post').click();

  await expect(postField(phone)).toBeHidden();
  expect(await postsOf(robin)).toMatchObject([
    { text, audience: 'close_friends', media: [{ kind: 'image' }] },
  ]);
});

test('a teenager meets the limits, has no age flag, and discards a draft', async ({
  openPhone,
}) => {
  const phone = await openPhone('sami', 'Flow');
  await openCompose(phone);
  await postField(phone).fill('a'.repeat(2001));
  await expect(phone.getByText('2,001 / 2,000')).toBeVisible();
  await expect(button(phone, 'Post')).toBeDisabled();
  await expect(phone.getByRole('switch')).toHaveCount(0);

  await phone.goOffline();
  await addMedia(phone, 'Library', new Array(11).fill(await photo()));
  const tiles = phone.getByRole('button', { name: /^Remove Photo/ });
  await expect(tiles).toHaveCount(10);
  await expect(button(phone, 'Library')).toBeDisabled();
  await tiles.first().click();
  await expect(button(phone, 'Library')).toBeEnabled();

  await button(phone, 'Discard draft').click();
  await button(phone, 'Discard').click();
  await expect(postField(phone)).toHaveValue('');
  await expect(tiles).toHaveCount(0);
});
