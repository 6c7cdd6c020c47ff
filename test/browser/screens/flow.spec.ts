import { timings } from '@meanwhile/contract';
import { sheetRow } from '../support/attachments';
import { expect, shoot, test } from '../support/fixtures';
import { card, feedTab, publish, reaction, replyField } from '../support/flow';
import { openTab } from '../support/phone';
import { button } from '../support/self';

test('Flow and Saved', async ({ openPhone }) => {
  const phone = await openPhone('maya', 'Flow');
  const first = phone.getByRole('article', { name: /^Post by (?!Maya)/ }).first();
  await reaction(first, 'Like').check();
  await reaction(first, 'Save').check();
  await shoot(phone, 'flow');
  await first.hover();
  await phone.mouse.wheel(0, 1100);
  await shoot(phone, 'flow-further');
  await openTab(phone, 'Flow');
  await button(first, 'Post options').click();
  await shoot(phone, 'flow-menu');
  await sheetRow(phone, 'Hide post').click();
  await expect(button(phone, 'Undo')).toBeVisible();
  await phone.goOffline();
  await shoot(phone, 'flow-offline');
  await phone.goOnline();
  await openTab(phone, 'Profile');
  await button(phone, 'Saved').click();
  await expect(first).toBeVisible();
  await shoot(phone, 'saved');
});

test('a newcomer’s Flow, and posts opened from links', async ({ world, openPhone }) => {
  const [maya, theo] = await Promise.all([world.person('maya'), world.person('theo')]);
  await maya.setAgent({ autoComment: true });
  const post = await publish(maya, 'Forty mugs went into the kiln, and forty came out whole.');
  const restricted = await publish(maya, 'Sake cups, tested.', { ageRestricted: true });
  await publish(theo, 'How much do mugs cost?', { replyToId: post.id });
  await world.skip(timings.replyWaitMs);

  const phone = await openPhone(await world.signUp(), 'Flow');
  await expect(phone.getByRole('article').first()).toBeVisible();
  await shoot(phone, 'flow-newcomer');
  await feedTab(phone, 'Following').click();
  await shoot(phone, 'flow-empty');

  await phone.openLink(`meanwhile://posts/${post.id}`);
  await expect(card(phone, 'Digital Self')).toBeVisible();
  await button(phone, /^Reply to Theo/).click();
  await replyField(phone).fill('I’d like two as well!');
  await shoot(phone, 'post');
  await phone.openLink(`meanwhile://posts/${restricted.id}`);
  await expect(button(phone, 'Confirm my age')).toBeVisible();
  await shoot(phone, 'post-restricted');
});
