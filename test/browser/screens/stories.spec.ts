import { button } from '../support/chat';
import { expect, shoot, test } from '../support/fixtures';
import { openTab } from '../support/phone';
import { heading } from '../support/profile';
import { highlights, keepSwitch, rings, shareStory } from '../support/stories';

const DAY_MS = 24 * 60 * 60 * 1000;

test('stories', async ({ openPhone }) => {
  const phone = await openPhone('maya', 'Flow');
  await expect(rings(phone, 'new').first()).toBeVisible();
  await shoot(phone, 'stories-row');
  await rings(phone, 'new').first().click();
  await button(phone, 'Pause story').click({ delay: 1000 });
  await shoot(phone, 'story');
  await button(phone, 'Close').click();

  await button(phone, 'Add to your story').click();
  await expect(button(phone, 'Take photo')).toBeEnabled();
  await shoot(phone, 'camera');
  await phone.getByRole('radio', { name: 'Video' }).click();
  await button(phone, 'Start recording').click();
  await expect(button(phone, 'Stop recording')).toBeEnabled();
  await shoot(phone, 'camera-recording');
  await button(phone, 'Stop recording').click();
  await phone.getByRole('textbox', { name: 'Caption' }).fill('This is the glaze I’m after.');
  await keepSwitch(phone).click();
  await shoot(phone, 'story-creator');
  await shareStory(phone);

  await phone.deny('camera');
  await button(phone, 'Add to your story').click();
  await button(phone, 'Not now').click();
  await expect(phone.getByText('Story shared')).toBeHidden();
  await shoot(phone, 'camera-denied');
  await button(phone, 'Close').click();

  await openTab(phone, 'Profile');
  await phone.getByRole('radio', { name: 'Highlights' }).click();
  await highlights(phone).first().hover();
  await phone.mouse.wheel(0, 400);
  await shoot(phone, 'profile-highlights');
  await highlights(phone).first().click();
  await button(phone, 'Pause story').click();
  await shoot(phone, 'story-own');
  await button(phone, 'Story options').click();
  await shoot(phone, 'story-menu');
});

test('an expired story', async ({ world, openPhone }) => {
  const { items } = await (await world.person('maya')).call('listStories');
  const phone = await openPhone('maya', 'Flow');
  await expect(rings(phone, 'new').first()).toBeVisible();
  await phone.goOffline();
  await phone.clock.setSystemTime(Date.now() + DAY_MS);
  await phone.openLink(`meanwhile://posts/${items.find((story) => !story.isHighlight)?.id}`);
  await expect(heading(phone, 'This story is gone')).toBeVisible();
  await shoot(phone, 'story-expired');
});
