import { button } from '../support/chat';
import { failOnce } from '../support/compose';
import { buyCredits, endLatestPayout, packButton, postForGifts } from '../support/credits';
import { expect, test } from '../support/fixtures';
import { openTab } from '../support/phone';

test('the balance grows only by what was paid for, also through a crash', async ({
  world,
  openPhone,
}) => {
  const phone = await openPhone(await world.signUp(), 'Profile');
  const balance = phone.getByText('Your balance', { exact: true }).locator('+ *');
  await button(phone, 'Credits').click();

  for (const [choice, words] of [
    ['Cancel', 'You cancelled the purchase.'],
    ['Be refused', 'The store declined the payment'],
    ['Leave pending', 'Your payment is pending.'],
  ] as const) {
    await buyCredits(phone, '50', choice);
    await expect(phone.getByText(words)).toBeVisible();
    await expect(balance).toHaveText('0 credits');
  }

  await buyCredits(phone, '250');
  await expect(phone.getByText('250 credits added to your balance.')).toBeVisible();
  await expect(balance).toHaveText('250 credits');

  await failOnce(phone, '/wallet/purchases');
  await buyCredits(phone, '250');
  await expect(phone.getByText('There’s no need to buy again.')).toBeVisible();
  await phone.goOffline();
  await expect(phone.getByText('You can buy credits when you’re back.')).toBeVisible();
  await expect(packButton(phone, '50')).toBeDisabled();
  await phone.goOnline();
  await expect(balance).toHaveText('500 credits');
  await expect(phone.getByText('There’s no need to buy again.')).toBeHidden();

  const restarted = phone.waitForEvent('load');
  await buyCredits(phone, '1,000', 'Buy, then crash before finishing');
  await restarted;
  await expect(phone.getByText('The credits from your earlier purchase are in.')).toBeVisible();
  await openTab(phone, 'Profile');
  await button(phone, 'Credits').click();
  await expect(balance).toHaveText('1,550 credits');
});

test('gifts add up to a payout, which fails once and is then sent', async ({
  world,
  openPhone,
}) => {
  const robin = await world.signUp();
  const give = await postForGifts(world, robin);
  const phone = await openPhone(robin, 'Profile');
  async function requestPayout() {
    await button(phone, 'Request a payout').click();
    await expect(phone.getByText('1,050 credits leave your earned balance')).toBeVisible();
    await button(phone, 'Send request').click();
    await expect(phone.getByText('Payout on its way')).toBeVisible();
  }
  await button(phone, 'Earnings').click();
  await expect(phone.getByText('Nothing earned yet')).toBeVisible();

  await give('theo', 'crown');
  await expect(phone.getByText('Gift from Theo Marsh')).toBeVisible();
  await expect(phone.getByText('300 to go.')).toBeVisible();
  await expect(button(phone, 'Request a payout')).toBeHidden();
  const chart = phone.getByRole('slider', { name: 'Credits earned each day' });
  await expect(chart).toHaveAttribute('aria-valuetext', /^Best day: .*, 700 credits$/);
  await chart.click();
  await expect(chart).toHaveAttribute('aria-valuetext', /: 0 credits$/);

  await give('ines', 'rocket');
  await requestPayout();
  await endLatestPayout(world, robin, 'failed');
  await expect(phone.getByText('Payout didn’t go through')).toBeVisible();
  await phone.goOffline();
  await expect(button(phone, 'Request a payout')).toBeDisabled();
  await phone.goOnline();

  await requestPayout();
  await endLatestPayout(world, robin, 'done');
  await expect(phone.getByText('Payout sent')).toBeVisible();
  await expect(phone.getByText('1,000 to go.')).toBeVisible();
});
