import { button } from '../support/chat';
import { buyCredits, packButton, postForGifts, storeButton } from '../support/credits';
import { expect, shoot, test } from '../support/fixtures';

test('credits', async ({ world, openPhone }) => {
  const phone = await openPhone(await world.signUp(), 'Profile');
  await button(phone, 'Earnings').click();
  await expect(phone.getByText('Nothing earned yet')).toBeVisible();
  await shoot(phone, 'earnings-empty');
  await button(phone, 'Back').click();

  await button(phone, 'Credits').click();
  await packButton(phone, '250').click();
  await shoot(phone, 'credits-store');
  await storeButton(phone, 'Buy').click();
  await expect(phone.getByText('250 credits added')).toBeVisible();
  await shoot(phone, 'credits');
  await buyCredits(phone, '50', 'Leave pending');
  await expect(phone.getByText('Your payment is pending.')).toBeVisible();
  await phone.goOffline();
  await shoot(phone, 'credits-pending-offline');
});

test('earnings', async ({ world, openPhone }) => {
  const maya = await world.person('maya');
  const give = await postForGifts(world, maya);
  while ((await maya.call('getEarnings', {})).payableCredits < 1000) await give('theo', 'trophy');
  const phone = await openPhone(maya, 'Profile');
  await button(phone, 'Earnings').click();
  await expect(phone.getByRole('heading', { name: 'Transactions' })).toBeVisible();
  await shoot(phone, 'earnings');
  await button(phone, 'Request a payout').click();
  await shoot(phone, 'earnings-confirm');
  await button(phone, 'Send request').click();
  await expect(phone.getByText('Payout on its way')).toBeVisible();
  await shoot(phone, 'earnings-pending');
  await phone.getByRole('slider').hover();
  await phone.mouse.wheel(0, 560);
  await shoot(phone, 'earnings-transactions');
});
