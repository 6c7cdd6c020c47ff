import { expect, test } from '../support/fixtures';
import { card, newFollower, publish } from '../support/flow';
import { celebration, giftChoice, giftPill, sendButton, sendGift } from '../support/gifts';
import { momentInView } from '../support/momentPlayer';
import { openNotifications } from '../support/notifications';
import { openTab } from '../support/phone';
import { button } from '../support/self';
import { rings } from '../support/stories';

test('acceptance check 9: with 50 credits, a gift of 100 asks for a top-up, and then plays on both phones', async ({
  world,
  openPhone,
}) => {
  const author = await world.signUp({ displayName: 'Nora Quinn' });
  const fan = await newFollower(world, author);
  await fan.buy('credits_50');
  await publish(author, 'The boat floats.');
  const [giver, receiver] = await Promise.all([openPhone(fan, 'Flow'), openPhone(author)]);

  await giftPill(card(giver, 'The boat floats.')).click();
  await sendGift(giver, 'Cake, 100 credits');
  await expect(giver.getByRole('heading', { name: 'Top up your credits' })).toBeVisible();
  await expect(giver.getByText('You have 50 credits and need 50 more.')).toBeVisible();
  expect(await author.call('getWallet')).toMatchObject({ earnedCredits: 0 });

  await button(giver, /^Buy 250 credits/).click();
  await giver.getByRole('button', { name: 'Buy', exact: true }).click();
  await expect(giver.getByRole('heading', { name: 'Top up your credits' })).toBeHidden();
  await expect(giftChoice(giver, 'Cake')).toBeChecked();
  await Promise.all([
    expect(celebration(giver, 'Cake sent to Nora Quinn')).toBeVisible(),
    expect(celebration(receiver, 'Cake from Robin Ellis')).toHaveCSS('pointer-events', 'none'),
    sendButton(giver).click(),
  ]);

  await openTab(receiver, 'Profile');
  await expect(button(receiver, 'Gifts received, 1')).toBeVisible();
  await expect(giftPill(card(giver, 'The boat floats.'))).toHaveText('1');
  await expect(celebration(giver, 'Cake')).toBeHidden();
  expect(await fan.call('getWallet')).toMatchObject({ credits: 200 });
  expect(await author.call('getWallet')).toMatchObject({ earnedCredits: 70 });
});

test('gifts go to a story and a Moment, not while offline, and play later from the notification', async ({
  world,
  openPhone,
}) => {
  const author = await world.signUp({ displayName: 'Nora Quinn' });
  const fan = await newFollower(world, author);
  await fan.buy('credits_50');
  await publish(author, 'Launch day.', { type: 'story' });
  const giver = await openPhone(fan, 'Moments');

  await giftPill(momentInView(giver)).click();
  await giftChoice(giver, 'Heart').click();
  await giver.goOffline();
  await expect(giver.getByText('You can send gifts when you’re back.')).toBeVisible();
  await expect(sendButton(giver)).toBeDisabled();
  await giver.goOnline();
  await sendButton(giver).click();
  await expect(giftPill(momentInView(giver))).toHaveText('1');

  await openTab(giver, 'Flow');
  await rings(giver, 'new').first().click();
  await giftPill(giver).click();
  await sendGift(giver, 'Sunflower');
  await expect(celebration(giver, 'Sunflower sent to Nora Quinn')).toBeVisible();

  const receiver = await openPhone(author, 'Flow');
  await openNotifications(receiver);
  await button(receiver, /Robin Ellis sent you a gift/).click();
  await expect(celebration(receiver, 'Sunflower from Robin Ellis')).toContainText('for your story');
});
