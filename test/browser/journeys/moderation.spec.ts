import { activeAgent } from '../../support/activeAgent';
import { bubble, button, openChat, row, write } from '../support/chat';
import { expect, test, type Phone } from '../support/fixtures';
import { card, newFollower, publish } from '../support/flow';
import { sendGift } from '../support/gifts';
import {
  banReason,
  banReasonField,
  confirm,
  dismissOtherCases,
  fillReport,
  moderator,
  openQueue,
  scam,
  sendReport,
} from '../support/moderation';
import { onboarding } from '../support/onboarding';
import { openTab } from '../support/phone';
import { heading, shown, talkCard } from '../support/profile';
import { nameOperator } from '../support/settings';
import { rings } from '../support/stories';

const savedOn = (phone: Phone) =>
  expect.poll(() => phone.evaluate(() => JSON.stringify(localStorage)));

test('acceptance check 11: after A blocks B, B’s messages and gifts fail and A’s posts vanish for B', async ({
  world,
  openPhone,
}) => {
  const nora = await world.signUp({ displayName: 'Nora Quinn' });
  const robin = await newFollower(world, nora);
  await nora.call('follow', { params: { id: robin.id } });
  await Promise.all([robin.buy(), nora.setAgent(activeAgent)]);
  await publish(nora, 'The boat floats.');
  await publish(robin, 'Boats are overrated.');
  await world.send(nora, robin, 'Please stop.');
  const [a, b] = await Promise.all([openPhone(nora, 'Flow'), openPhone(robin, 'Flow')]);
  await expect(card(b, 'The boat floats.')).toBeVisible();
  await b.openLink(`meanwhile://people/${nora.id}`);
  await talkCard(b).click();
  await button(b, 'Send a gift').click();
  await savedOn(b).toContain('The boat floats.');
  await savedOn(a).toContain('Boats are overrated.');

  await card(a, 'Boats are overrated.').getByRole('button', { name: 'Post options' }).click();
  await button(a, 'Block Robin Ellis').click();
  await confirm(a, 'Block Robin Ellis?', 'Block');
  await expect(a.getByText('Robin Ellis is blocked')).toBeVisible();
  await expect(card(a, 'Boats are overrated.')).toBeHidden();
  await savedOn(a).not.toContain('Boats are overrated.');

  await savedOn(b).not.toContain('The boat floats.');
  await sendGift(b, 'Heart');
  await expect(b.getByRole('dialog').getByRole('alert')).toContainText('You weren’t charged');
  expect(await robin.call('getWallet')).toMatchObject({ credits: 50 });
  await b.keyboard.press('Escape');
  await button(b, 'Back').click();
  await expect(shown(b, 'This profile doesn’t exist')).toBeVisible();
  await button(b, 'Back').click();
  await expect(card(b, 'Boats are overrated.')).toBeVisible();
  await expect(card(b, 'The boat floats.')).toBeHidden();

  await openTab(b, 'Messages');
  await b.getByPlaceholder('Search').fill('Nora');
  await openChat(b, 'Nora Quinn');
  await write(b, 'Hello?');
  await expect(b.getByText('Not sent. You can’t reach this person.')).toBeVisible();

  await b.reload();
  await openTab(b, 'Flow');
  await expect(card(b, 'Boats are overrated.')).toBeVisible();
  await expect(card(b, 'The boat floats.')).toBeHidden();
});

test('a message reported on one phone leads to a ban from the moderator’s, until it is lifted', async ({
  world,
  openPhone,
}) => {
  nameOperator(world);
  const address = 'dex@example.com';
  const dex = await world.signUp({ address, displayName: 'Dex Harlow' });
  const robin = await world.signUp();
  await world.send(dex, robin, 'Hello, neighbour.');
  await world.send(dex, robin, scam);
  const [reporter, staff, offender] = await Promise.all([
    openPhone(robin),
    openPhone(moderator, 'Profile'),
    openPhone(dex),
  ]);

  await openChat(reporter, 'Dex Harlow');
  await bubble(reporter, scam).last().click();
  await fillReport(reporter, 'message', 'Spam or scam', 'He wants my code.');
  await savedOn(reporter).toContain(scam);
  await sendReport(reporter);
  await expect(reporter.getByText(scam)).toHaveCount(0);
  await button(reporter, 'Done').click();
  await button(reporter, 'Back').click();
  await expect(row(reporter, 'Dex Harlow')).toContainText('Hello, neighbour.');
  await savedOn(reporter).not.toContain(scam);

  await dismissOtherCases(world);
  await openQueue(staff);
  await expect(card(staff, scam)).toContainText('He wants my code.');
  await expect(staff.getByText('Hello, neighbour.')).toHaveCount(0);
  await card(staff, scam).getByRole('button', { name: 'Ban' }).click();
  await confirm(staff, 'Ban Dex Harlow?', 'Ban');
  await expect(staff.getByText('Tell them why.')).toBeVisible();
  await banReasonField(staff).fill(banReason);
  await confirm(staff, 'Ban Dex Harlow?', 'Ban');
  await expect(card(staff, scam)).toBeHidden();

  await expect(offender.getByText(banReason)).toBeVisible();
  const appeal = offender.getByRole('link', { name: 'Appeal this ban' });
  await expect(appeal).toContainText('help@example.com');
  await button(offender, 'Back to sign-in').click();
  const signIn = onboarding(offender, world);
  await signIn.giveAddress(address);
  await signIn.giveCode(address);
  await expect(heading(offender, 'Your account is banned')).toBeVisible();
  await expect(appeal).toBeVisible();
  await expect(offender.getByText(banReason)).toBeVisible();

  await staff.getByRole('radio', { name: 'Decisions' }).click();
  await expect(card(staff, banReason)).toContainText(scam);
  await card(staff, banReason).getByRole('button', { name: 'Lift ban' }).click();
  await confirm(staff, 'Lift the ban on Dex Harlow?', 'Lift ban');
  await expect(card(staff, 'Ban lifted')).toContainText('Dex Harlow');
});

test('a report keeps its words while offline, and covers a story, a Digital Self and an account', async ({
  world,
  openPhone,
}) => {
  const [maya, theo] = await Promise.all([world.person('maya'), world.person('theo')]);
  const phone = await openPhone(theo, 'Flow');
  await rings(phone, 'new').first().click();
  await button(phone, 'Story options').click();
  await fillReport(phone, 'story', 'Something else', 'That is my photo.');
  await phone.goOffline();
  await expect(phone.getByRole('dialog').getByText('You’re offline')).toBeVisible();
  await expect(button(phone, 'Send report')).toBeDisabled();
  await button(phone, 'Cancel').click();
  await button(phone, 'Keep editing').click();
  await expect(phone.getByRole('dialog').getByRole('textbox')).toHaveValue('That is my photo.');
  await phone.goOnline();
  await sendReport(phone);
  await button(phone, 'Done').click();

  await phone.openLink(`meanwhile://people/${maya.id}`);
  await expect(talkCard(phone)).toBeVisible();
  await button(phone, 'Profile options').click();
  await fillReport(phone, 'Digital Self', 'Impersonation');
  await sendReport(phone);
  await button(phone, 'Done').click();
  await expect(talkCard(phone)).toBeHidden();

  await button(phone, 'Profile options').click();
  await fillReport(phone, 'account', 'Harassment');
  await sendReport(phone);
  await button(phone, 'Block Maya Rao').click();
  await confirm(phone, 'Block Maya Rao?', 'Block');
  await expect(shown(phone, 'Maya Rao is blocked')).toBeVisible();
  await expect(heading(phone, 'Maya Rao')).toBeHidden();
});
