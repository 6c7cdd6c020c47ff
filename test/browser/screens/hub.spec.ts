import { openChat, row, write } from '../support/chat';
import { expect, shoot, test } from '../support/fixtures';
import { celebration, sendGift } from '../support/gifts';
import {
  agentCard,
  choice,
  openHub,
  payingVisitor,
  replyFrom,
  starterQuestion,
} from '../support/hub';
import { moderator } from '../support/moderation';
import { button, openStudio, selfTab } from '../support/self';
import { nameOperator } from '../support/settings';
import { breakServer, shootOffline } from '../support/states';

test('the Hub and Agent Chat', async ({ world, openPhone }) => {
  const phone = await openPhone(await payingVisitor(world));
  await openHub(phone);
  await shoot(phone, 'agent-hub');
  await agentCard(phone, 'Crumb').click();
  await expect(button(phone, 'Agree and chat')).toBeVisible();
  await shoot(phone, 'paywall');
  await button(phone, 'Agree and chat').click();
  await shoot(phone, 'agent-chat-new');
  await write(phone, starterQuestion);
  await expect(replyFrom(phone, 'Kofi Mensah', 'once a day')).toBeVisible();
  await button(phone, 'Send a gift').click();
  await sendGift(phone, 'Coffee');
  await expect(celebration(phone, 'Coffee')).toBeVisible();
  await expect(celebration(phone, 'Coffee')).toBeHidden();
  await shoot(phone, 'agent-chat');
  await world.setModel('fail');
  await write(phone, 'Why are my loaves flat?');
  await expect(phone.getByText('were refunded')).toBeVisible();
  await shoot(phone, 'agent-chat-refunded');
  await world.setModel('slow');
  await button(phone, 'Try again').click();
  await shoot(phone, 'agent-chat-thinking');
  await button(phone, 'Rate this agent').click();
  await choice(phone, '4 stars').click();
  await shoot(phone, 'agent-chat-rating');
  await shootOffline(phone, 'agent-chat-rating');
  await breakServer(phone, /\/rating$/);
  await button(phone, 'Save rating').click();
  await expect(phone.getByRole('dialog').getByRole('alert')).toBeInViewport();
  await shoot(phone, 'agent-chat-rating-error');

  const kofi = await openPhone('kofi');
  await expect(row(kofi, 'Robin Ellis')).toBeVisible();
  await shoot(kofi, 'agent-chat-list');
  await openChat(kofi, 'Robin Ellis');
  await shoot(kofi, 'agent-chat-owner');
  await button(kofi, 'Back').click();
  await openStudio(kofi);
  await button(kofi, /^Hub listing/).click();
  await shoot(kofi, 'agent-studio-listing');
});

test('a suspended Digital Self', async ({ world, openPhone }) => {
  nameOperator(world);
  const [kofi, staff] = await Promise.all([world.person('kofi'), world.person(moderator)]);
  const { id: targetId } = await kofi.call('getMyAgent');
  await staff.call('report', { body: { targetKind: 'agent', targetId } });
  const { items } = await staff.call('listCases', { query: {} });
  const reason = 'It told several people to leave raw dough out for a week.';
  await staff.call('decideCase', {
    params: { id: items.find((item) => item.targetId === targetId).id },
    body: { action: 'suspend_agent', reason },
  });
  const phone = await openPhone(kofi);
  await selfTab(phone).click();
  await expect(phone.getByText(reason)).toBeVisible();
  await expect(phone.getByText('Appeal this suspension')).toBeVisible();
  await shoot(phone, 'self-suspended');
});
