import { timings } from '@meanwhile/contract';
import { addressOf } from '@meanwhile/dev/seed/cast';
import { clip, photo, sheetRow } from '../support/attachments';
import { expect, test, type Phone } from '../support/fixtures';
import { card, drag, feedTab, newFollower, publish, reaction, replyField } from '../support/flow';
import { onboarding } from '../support/onboarding';
import { openTab } from '../support/phone';
import { button, field } from '../support/self';

async function startPost(phone: Phone, text: string, ...files: ReturnType<typeof photo>[]) {
  await button(phone, 'New post').click();
  await field(phone, 'Your post').fill(text);
  if (!files.length) return;
  const chooser = phone.waitForEvent('filechooser');
  await button(phone, 'Library').click();
  await (await chooser).setFiles(await Promise.all(files));
  await expect(button(phone, /^Remove /)).toHaveCount(files.length);
}

test('acceptance check 2: a 15-year-old gets no adult toggle and no restricted post', async ({
  world,
  openPhone,
}) => {
  const kofi = await world.person('kofi');
  await publish(kofi, 'Fresh rolls at noon.');
  const restricted = await publish(kofi, 'Rum tasting tonight.', { ageRestricted: true });

  const teen = await openPhone();
  const app = onboarding(teen, world);
  await app.startAtAge(15);
  await app.giveName();
  await expect(app.heading('Add a photo')).toBeVisible();
  await expect(app.adultToggle).toBeHidden();
  await app.button('Continue without a photo').click();
  await expect(app.heading('Add a photo')).toBeHidden();
  await app.button('Skip').click();
  await expect(feedTab(teen, 'For you')).toBeChecked();
  await expect(teen.getByRole('article').first()).toBeVisible();

  await teen.openLink(`meanwhile://people/${kofi.id}`);
  await button(teen, /^Follow( Kofi Mensah)?$/).click();
  await button(teen, 'Back').click();
  await feedTab(teen, 'Following').click();
  await expect(card(teen, 'Fresh rolls')).toBeVisible();
  await expect(teen.getByText(/Rum tasting|Age-restricted/)).toHaveCount(0);
  await teen.openLink(`meanwhile://posts/${restricted.id}`);
  await expect(app.heading('This post isn’t available')).toBeVisible();

  const adult = await openPhone(await world.signUp(), 'Flow');
  await adult.openLink(`meanwhile://posts/${restricted.id}`);
  await button(adult, 'Confirm my age').click();
  await expect(adult.getByText('Rum tasting')).toHaveCount(0);
  await button(adult, 'I’m 18 or older').click();
  await expect(card(adult, 'Rum tasting')).toBeVisible();
});

test('acceptance check 3: three photos swipe in place, without opening the post', async ({
  world,
  openPhone,
}) => {
  const phone = await openPhone(await world.signUp(), 'Flow');
  await startPost(phone, 'Three evenings at the lake.', photo(), photo(), photo());
  await button(phone, 'Post').click();

  const post = card(phone, 'Three evenings');
  const carousel = post.getByRole('slider');
  await expect(carousel).toHaveAccessibleName('Photo 1 of 3');
  for (const [x, place] of [
    [-180, 2],
    [-180, 3],
    [-180, 3],
    [180, 2],
  ]) {
    await drag(carousel, { x });
    await expect(carousel).toHaveText(`${place}/3`);
  }
  await expect(carousel.locator('img[src^="http"]').nth(1)).toBeInViewport({ ratio: 0.95 });
  await expect(replyField(phone)).toBeHidden();

  await carousel.click();
  await expect(replyField(phone)).toBeVisible();
  await button(post, 'Post options').click();
  await sheetRow(phone, 'Delete').click();
  await expect(phone.getByRole('heading', { name: 'Delete this post?' })).toBeVisible();
  await sheetRow(phone, 'Delete').click();
  await button(phone, 'Go to Flow').click();
  await expect(phone.getByRole('article').first()).toBeVisible();
  await expect(post).toBeHidden();

  await startPost(phone, 'And the water moving.', clip());
  await button(phone, 'Post').click();
  const video = card(phone, 'water moving').locator('video');
  await expect(video).toHaveJSProperty('paused', false);
  await expect(video).toHaveJSProperty('muted', true);
  await openTab(phone, 'Messages');
  await expect(phone.locator('video')).toHaveCount(0);
});

test('acceptance check 4: a post hidden from one follower reaches the other', async ({
  world,
  openPhone,
}) => {
  const author = await world.signUp();
  const bea = await newFollower(world, author, { displayName: 'Bea Novak' });
  const cal = await newFollower(world, author, { displayName: 'Cal Reyes' });
  await publish(author, 'A quiet week.');
  const calsPhone = await openPhone(cal, 'Flow');
  await expect(card(calsPhone, 'A quiet week')).toBeVisible();

  const phone = await openPhone(author, 'Flow');
  await startPost(phone, 'Surprise party on Friday!');
  await button(phone, /^Who can see this/).click();
  await phone.getByRole('radio', { name: /^Hide from/ }).click();
  await phone.getByRole('searchbox').fill('Bea');
  await phone.getByRole('checkbox', { name: 'Bea Novak' }).click();
  await button(phone, 'Hide from 1 person').click();
  await button(phone, 'Post').click();
  await expect(card(phone, 'Surprise party')).toContainText('Hidden from 1 person');

  await drag(card(calsPhone, 'A quiet week'), { y: 160 });
  await expect(card(calsPhone, 'Surprise party')).toBeVisible();
  await expect(card(calsPhone, 'Surprise party')).not.toContainText('Hidden');

  const beasPhone = await openPhone(bea, 'Flow');
  await expect(card(beasPhone, 'A quiet week')).toBeVisible();
  await expect(card(beasPhone, 'Surprise party')).toBeHidden();
});

test('a reader replies, hides, saves offline, and shares a link that outlasts sign-in', async ({
  world,
  openPhone,
}) => {
  const maya = await world.person('maya');
  await maya.setAgent({ autoComment: true });
  const { id } = await publish(maya, 'The new glaze worked.');
  const phone = await openPhone(await newFollower(world, maya), 'Flow');
  const post = card(phone, 'The new glaze');

  await button(post, 'Reply').click();
  await replyField(phone).fill('How much do mugs cost?');
  await phone.route('**/posts', (route) => route.abort('internetdisconnected'), { times: 1 });
  await button(phone, 'Send reply').click();
  await expect(phone.getByRole('alert')).toContainText('We can’t reach Meanwhile');
  await expect(replyField(phone)).toHaveValue('How much do mugs cost?');
  await button(phone, 'Send reply').click();
  await expect(card(phone, 'How much do mugs')).toHaveCount(1);
  await expect(replyField(phone)).toHaveValue('');
  await world.skip(timings.replyWaitMs);
  await expect(card(phone, '£24')).toContainText('Digital Self');
  await button(phone, 'Back').click();

  await button(post, 'Post options').click();
  await sheetRow(phone, 'Hide post').click();
  await expect(post).toBeHidden();
  await button(phone, 'Undo').click();
  await expect(post).toBeVisible();

  await phone.goOffline();
  await reaction(post, 'Like').click();
  await reaction(post, 'Save').click();
  await expect
    .poll(() => phone.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/^(?=.*kind\W+save)(?=.*isHidden\W+false)/);
  await phone.reload();
  await expect(phone.getByText('You’re offline')).toBeVisible();
  await expect(reaction(post, 'Like')).toHaveAccessibleName('Like, 1');
  const saved = phone.waitForResponse(
    (answer) => answer.request().method() === 'PUT' && answer.url().endsWith('/save'),
  );
  await phone.goOnline();
  await saved;
  expect((await maya.call('getPost', { params: { id } })).counts.likes).toBe(1);

  await openTab(phone, 'Profile');
  await button(phone, 'Saved').click();
  await phone.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(post, 'Post options').click();
  await sheetRow(phone, 'Copy link').click();
  await expect(phone.getByText('Link copied')).toBeVisible();
  const link = await phone.evaluate(() => navigator.clipboard.readText());

  const other = await openPhone();
  await other.openLink(link);
  const app = onboarding(other, world);
  await app.giveAddress(addressOf('theo'));
  await app.giveCode(addressOf('theo'));
  await expect(card(other, 'How much do mugs')).toBeVisible();
});

test('a feed that arrives under another screen is laid out as on a phone', async ({
  openPhone,
}) => {
  const phone = await openPhone('maya', 'Flow');
  await phone.setViewportSize({ width: 320, height: 568 });
  await phone.route(
    /\/feed\?.*forYou/,
    async (route) => {
      await expect(field(phone, 'Your post')).toBeVisible();
      await route.continue();
    },
    { times: 1 },
  );
  await feedTab(phone, 'For you').click();
  await button(phone, 'New post').click();
  const covered = phone.getByRole('article', { includeHidden: true }).first();
  await expect.poll(() => covered.evaluate((row) => row.clientHeight)).toBeGreaterThan(0);
  await expect(covered).toBeHidden();
});
