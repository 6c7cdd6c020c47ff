import { expect, shoot, test } from '../support/fixtures';
import { card, newFollower } from '../support/flow';
import { celebration, giftChoice, giftPill, sendButton } from '../support/gifts';
import { openNotifications } from '../support/notifications';
import { button } from '../support/self';

test('the gift shop', async ({ world, openPhone }) => {
  const fan = await newFollower(world, await world.person('maya'));
  await fan.buy('credits_50');
  const phone = await openPhone(fan, 'Flow');
  const pill = giftPill(card(phone, 'Kiln day!'));
  await pill.hover();
  await shoot(phone, 'gift-pill');
  await pill.click();
  await giftChoice(phone, 'Cake').click();
  await shoot(phone, 'gift-shop');
  await sendButton(phone).click();
  await expect(button(phone, /^Buy 250 credits/)).toBeVisible();
  await shoot(phone, 'gift-top-up');
});

test('a gift received', async ({ openPhone }) => {
  const phone = await openPhone('maya', 'Flow');
  await openNotifications(phone);
  await button(phone, /Inês Duarte sent you a gift/)
    .first()
    .click();
  await expect(celebration(phone, 'Lantern')).toBeVisible();
  await shoot(phone, 'gift-received');
});
