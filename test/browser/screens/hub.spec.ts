import { openChat, row, write } from '../support/chat';
import { expect, shoot, test } from '../support/fixtures';
import {
  agentCard,
  choice,
  openHub,
  payingVisitor,
  replyFrom,
  starterQuestion,
} from '../support/hub';
import { button, openStudio } from '../support/self';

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
