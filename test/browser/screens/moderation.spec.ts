import { expect, shoot, test } from '../support/fixtures';
import { card, newFollower, publish } from '../support/flow';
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
import { nameOperator } from '../support/settings';

test('a report, the Moderation Queue and a ban', async ({ world, openPhone }) => {
  nameOperator(world);
  const dex = await world.signUp({ handle: 'dex', displayName: 'Dex Harlow' });
  await publish(dex, scam);
  const [reporter, staff, offender] = await Promise.all([
    openPhone(await newFollower(world, dex), 'Flow'),
    openPhone(moderator, 'Profile'),
    openPhone(dex),
  ]);

  await card(reporter, scam).getByRole('button', { name: 'Post options' }).click();
  await fillReport(reporter, 'post', 'Spam or scam', 'He sent my sister the same thing.');
  await shoot(reporter, 'report');
  await sendReport(reporter);
  await shoot(reporter, 'report-thanks');

  await openQueue(staff);
  await expect(card(staff, 'As it was when reported').first()).toBeVisible();
  await shoot(staff, 'moderation-queue');
  await dismissOtherCases(world);
  await staff.getByRole('radio', { name: 'Decisions' }).click();
  await staff.getByRole('radio', { name: 'Reports' }).click();
  await card(staff, scam).getByRole('button', { name: 'Ban' }).click();
  await banReasonField(staff).fill(banReason);
  await shoot(staff, 'moderation-queue-ban');
  await confirm(staff, 'Ban Dex Harlow?', 'Ban');
  await expect(offender.getByText(banReason)).toBeVisible();
  await expect(offender.getByText('help@example.com')).toBeVisible();
  await shoot(offender, 'banned');

  await staff.getByRole('radio', { name: 'Decisions' }).click();
  await expect(card(staff, banReason)).toBeVisible();
  // A toast keeps the language that it was raised in.
  await expect(staff.getByRole('status').getByText('Banned', { exact: true })).toBeHidden();
  await shoot(staff, 'moderation-queue-decisions');
});
