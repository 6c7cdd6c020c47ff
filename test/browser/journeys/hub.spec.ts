import { priceList } from '../support/attachments';
import { bubble, composer, openChat, row, write } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { sendGift } from '../support/gifts';
import {
  agentCard,
  balance,
  choice,
  openHub,
  payingVisitor,
  replyFrom,
  starterQuestion,
} from '../support/hub';
import { openTab } from '../support/phone';
import { button, entry, field, openStudio, selfTab } from '../support/self';
import { holdMic } from '../support/voice';

const HOUR_MS = 3_600_000;

test('acceptance check 10: when the model fails, a paid message is refunded and the balance is unchanged', async ({
  world,
  openPhone,
}) => {
  const robin = await payingVisitor(world);
  const phone = await openPhone(robin);
  await openHub(phone);
  await agentCard(phone, 'Crumb').click();
  await expect(phone.getByRole('dialog')).toContainText('5 credits a message');
  await button(phone, 'Agree and chat').click();

  await composer(phone).fill(starterQuestion);
  await phone.goOffline();
  await expect(phone.getByText('Paid messages need a connection')).toBeVisible();
  await expect(button(phone, 'Send')).toBeDisabled();
  await phone.goOnline();

  await world.setModel('fail');
  await write(phone, starterQuestion);
  await expect(phone.getByText('your 5 credits were refunded')).toBeVisible();
  await expect(bubble(phone, `not sent: ${starterQuestion}`)).toBeVisible();
  await expect(balance(phone, 50)).toBeVisible();
  expect(await robin.call('getWallet', {})).toMatchObject({ credits: 50 });

  await world.setModel('ok');
  // The answer to the retry is lost on its way back, so the app has to repeat it.
  await phone.route(
    '**/agents/*/chat',
    (route) => route.fetch().then(() => route.abort('internetdisconnected')),
    { times: 1 },
  );
  const repeated = phone.waitForResponse('**/agents/*/chat');
  await button(phone, 'Try again').click();
  expect((await repeated).ok()).toBe(true);
  await expect(replyFrom(phone, 'Kofi Mensah', 'once a day')).toHaveCount(1);
  await expect(bubble(phone, starterQuestion)).toHaveCount(1);
  await expect(balance(phone, 45)).toBeVisible();
  expect(await robin.call('getWallet', {})).toMatchObject({ credits: 45 });
});

test('a visitor finds an agent, gives it a gift, asks by voice and file, and rates it; its owner raises the price and takes over', async ({
  world,
  openPhone,
}) => {
  const [phone, kofi] = await Promise.all([
    openPhone(await payingVisitor(world)),
    openPhone('kofi'),
  ]);
  await openHub(phone);
  await choice(phone, 'Friends').click();
  await expect(phone.getByText('No friends here yet')).toBeVisible();
  await choice(phone, 'All').click();
  await phone.getByRole('searchbox', { name: 'Search agents' }).fill('CRÜMB');
  await expect(agentCard(phone, 'Trailhead')).toBeHidden();
  await agentCard(phone, 'Crumb').click();
  await button(phone, 'Agree and chat').click();
  await expect(phone.getByText('You’re talking to an AI')).toBeVisible();
  await expect(phone.getByText('Kofi Mensah can read this chat')).toBeVisible();

  await button(phone, 'Send a gift').click();
  await sendGift(phone, 'Coffee');
  await expect(phone.getByText('A gift from you')).toBeVisible();
  await expect(balance(phone, 40)).toBeVisible();

  await holdMic(phone, 1, button(phone, 'Dictate a message'));
  await phone.mouse.up();
  await expect(composer(phone)).toHaveValue(/^Sample text/);
  const chooser = phone.waitForEvent('filechooser');
  await button(phone, 'Attach a file').click();
  await (await chooser).setFiles(priceList);
  await expect(button(phone, `Remove ${priceList.name}`)).toBeVisible();
  await world.setModel('fail');
  await write(phone, starterQuestion);
  await expect(phone.getByText('were refunded')).toBeVisible();
  await world.setModel('ok');
  await button(phone, 'Try again').click();
  await expect(replyFrom(phone, 'Kofi Mensah', 'once a day')).toBeVisible();
  await expect(bubble(phone, starterQuestion)).toContainText(priceList.name);
  await button(phone, 'Rate this agent').click();
  await choice(phone, '4 stars').click();
  await button(phone, 'Save rating').click();
  await expect(button(phone, 'Save rating')).toBeHidden();

  await selfTab(kofi).click();
  await expect(entry(kofi, 'Robin Ellis').first()).toContainText('Agent Chat');
  await openStudio(kofi);
  await button(kofi, /^Hub listing/).click();
  await field(kofi, 'Credits a message').fill('1001');
  await button(kofi, 'Save').click();
  await expect(kofi.getByText('Choose a whole number from 0 to 1,000')).toBeVisible();
  await field(kofi, 'Credits a message').fill('9');
  await expect(kofi.getByText('You earn 6.3 credits a reply')).toBeVisible();
  await button(kofi, 'Save').click();
  await expect(button(kofi, /^Hub listing/)).toContainText('9 credits a message');

  await write(phone, 'Why are my loaves flat?');
  await expect(phone.getByRole('dialog')).toContainText('gone up from 5 to 9');
  await button(phone, 'Agree and chat').click();
  await expect(balance(phone, 35)).toBeVisible();
  await button(phone, 'Try again').click();
  await expect(replyFrom(phone, 'Kofi Mensah', 'proof')).toBeVisible();
  await expect(balance(phone, 26)).toBeVisible();

  await button(kofi, 'Back').click();
  await openTab(kofi, 'Messages');
  await expect(row(kofi, 'Robin Ellis')).toContainText('Agent Chat');
  await openChat(kofi, 'Robin Ellis');
  await expect(kofi.getByText('A gift for your Digital Self').first()).toBeVisible();
  await button(kofi, 'About Robin Ellis').click();
  await button(kofi.getByRole('dialog'), /^Take over/).click();
  await write(kofi, 'Kofi here. Bring a loaf by!');
  await expect(phone.getByText('has taken over and answers in person')).toBeVisible();

  await button(phone, 'Back').click();
  await expect(agentCard(phone, 'Crumb')).toContainText('6 ratings');
  await openTab(phone, 'Messages');
  await row(phone, 'Crumb').click();
  await phone.goOffline();
  await expect(phone.getByText('Messages will be sent when you’re back').last()).toBeVisible();
  await write(phone, 'Thank you.');
  await write(phone, 'I will!');
  await expect(bubble(phone, 'pending: I will!')).toBeVisible();
  await phone.goOnline();
  await expect(bubble(kofi, /^Robin Ellis, .*I will!/)).toBeVisible();
});

test('a minor is reminded to take a break every three hours, and a paused agent says so', async ({
  world,
  openPhone,
}) => {
  const birthDate = `${new Date().getFullYear() - 15}-01-01`;
  const phone = await openPhone(await world.signUp({ birthDate }));
  const reminder = phone.getByText('Remember to take a break');
  await openHub(phone);
  await agentCard(phone, 'Trailhead').click();
  await button(phone, 'Got it').click();
  await expect(reminder).toBeHidden();
  await world.skip(3.1 * HOUR_MS);
  await expect(reminder).toBeVisible();

  await (await world.person('yuna')).setAgent({ state: 'paused' });
  await write(phone, 'What do I pack?');
  await expect(phone.getByText('Trailhead is paused')).toBeVisible();
  await expect(bubble(phone, 'not sent: What do I pack?')).toBeVisible();
});
