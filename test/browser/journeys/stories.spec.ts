import { sheetRow } from '../support/attachments';
import { button } from '../support/chat';
import { failOnce } from '../support/compose';
import { expect, test } from '../support/fixtures';
import { drag, newFollower } from '../support/flow';
import { openTab } from '../support/phone';
import { heading, shown } from '../support/profile';
import {
  highlights,
  keepSwitch,
  photographStory,
  rings,
  shareStory,
  storyPicture,
  storyPlace,
} from '../support/stories';

const HOUR_MS = 60 * 60 * 1000;

test('acceptance check 5: after 25 hours a story is gone, and a highlight stays on the profile', async ({
  world,
  openPhone,
}) => {
  const robin = await world.signUp();
  const sam = await newFollower(world, robin, { displayName: 'Sam Reed' });
  const author = await openPhone(robin, 'Flow');

  await photographStory(author, 'Only today');
  await failOnce(author, '/posts', { isHandled: true });
  await button(author, 'Share story').click();
  await expect(shown(author, /Your story is still here/)).toBeVisible();
  await shareStory(author);
  await photographStory(author, 'One to keep');
  await keepSwitch(author).click();
  await shareStory(author);
  const { items } = await sam.call('listStories');
  expect(items.map(({ text }) => text)).toEqual(['Only today', 'One to keep']);
  const link = `meanwhile://posts/${items[0]?.id}`;

  await sam.call('react', { params: { id: items[0]?.id ?? '', kind: 'like' } });
  await author.getByRole('button', { name: /^Notifications/ }).click();
  await author.getByRole('button', { name: /^New\. .*Sam Reed liked your story/ }).click();
  await expect(storyPicture(author)).toBeVisible();
  await button(author, 'Close').click();
  await button(author, 'Back').click();

  const follower = await openPhone(sam, 'Flow');
  await expect(rings(follower, 'new')).toHaveCount(1);
  await follower.openLink(link);
  await expect(storyPicture(follower)).toBeVisible();
  await button(follower, 'Close').click();
  await follower.goOffline();

  await world.skip(25 * HOUR_MS);
  await follower.clock.setSystemTime(Date.now() + 25 * HOUR_MS);
  await expect(button(author, 'Your story')).toBeHidden();
  await expect(rings(follower, 'new')).toBeHidden();
  await follower.openLink(link);
  await expect(heading(follower, 'This story is gone')).toBeVisible();

  await openTab(author, 'Profile');
  await author.getByRole('radio', { name: 'Highlights' }).click();
  await expect(highlights(author)).toHaveAccessibleName(/One to keep/);
  await highlights(author).click();
  await button(author, 'Story options').click();
  await sheetRow(author, 'Remove from highlights').click();
  await button(author, 'Remove').click();
  await expect(heading(author, 'No highlights yet')).toBeVisible();
});

test('stories are held, swiped, liked, answered and closed', async ({ openPhone }) => {
  const phone = await openPhone('maya', 'Flow');
  const picture = storyPicture(phone);
  await button(phone, 'Yuna Park’s story, new').click();
  await picture.hover();
  await phone.mouse.down();
  await expect(button(phone, 'Play story')).toBeAttached();
  await phone.mouse.up();
  await button(phone, 'Pause story').click();

  const first = (await picture.getAttribute('aria-label')) ?? '';
  await drag(picture, { x: -200 });
  await expect(picture).not.toHaveAccessibleName(first);
  await drag(picture, { x: 200 });
  await expect(picture).toHaveAccessibleName(first);

  await phone.getByRole('checkbox', { name: 'Like', exact: true }).check();
  await phone.getByRole('textbox', { name: /^Reply to/ }).fill('Where is this?');
  await button(phone, 'Send reply').click();
  await expect(shown(phone, /^Sent to/)).toBeVisible();

  await drag(picture, { y: 200 });
  await expect(button(phone, 'Yuna Park’s story, seen')).toBeAttached();
  await openTab(phone, 'Messages');
  await expect(shown(phone, /About your story: Where is this\?/)).toBeVisible();
});

test('a clip is recorded once the camera is allowed, then stepped through and deleted', async ({
  world,
  openPhone,
}) => {
  const robin = await world.signUp();
  const phone = await openPhone(robin, 'Flow');
  await phone.deny('camera');
  await button(phone, 'Add to your story').click();
  await expect(phone.getByRole('dialog', { name: 'Allow the camera' })).toBeVisible();
  await phone.allow('camera');
  await button(phone, 'Open settings').click();
  await phone.getByRole('radio', { name: 'Video' }).click();
  await button(phone, 'Start recording').click();
  await button(phone, 'Stop recording').click();
  await shareStory(phone);
  await photographStory(phone, 'And a photo');
  await shareStory(phone);

  const follower = await openPhone(await newFollower(world, robin), 'Flow');
  await rings(follower, 'new').click();
  await expect(storyPlace(follower, 'Story 2 of 2')).toBeVisible();
  await button(follower, 'Pause story').click();
  await storyPicture(follower).click({ position: { x: 40, y: 300 } });
  await expect(storyPlace(follower, 'Story 1 of 2')).toBeVisible();
  await storyPicture(follower).click();
  await expect(storyPlace(follower, 'Story 2 of 2')).toBeVisible();
  await button(follower, 'Play story').click();
  await expect(rings(follower, 'seen')).toBeVisible();

  await button(phone, 'Your story').click();
  await button(phone, 'Pause story').click();
  await button(phone, 'Previous story').press('Enter');
  await button(phone, 'Story options').click();
  await sheetRow(phone, 'Delete').click();
  await button(phone, 'Delete').click();
  await expect(storyPlace(phone, 'Story 1 of 1')).toBeVisible();
  await expect(button(phone, 'And a photo')).toBeVisible();
});
