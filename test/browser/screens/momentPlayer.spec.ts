import { filterId, stickerId, type Overlay } from '@meanwhile/contract';
import { expect, shoot, test } from '../support/fixtures';
import { replyField } from '../support/flow';
import { momentInView, publishMoment, swipe } from '../support/momentPlayer';
import { button } from '../support/self';

const everySticker = stickerId.options.map((id, index): Overlay => ({
  kind: 'sticker',
  stickerId: id,
  x: 0.16 + (index % 3) * 0.26,
  y: 0.26 + Math.floor(index / 3) * 0.15,
  scale: 0.9,
  rotation: 0,
}));

test('the Moments player', async ({ openPhone }) => {
  const phone = await openPhone('maya', 'Moments');
  const moment = momentInView(phone);
  await expect(moment).toBeVisible();
  await shoot(phone, 'moments');
  await button(moment, /^Reply/).click();
  await shoot(phone, 'moments-replies');
  await phone.keyboard.press('Escape');
  await swipe(phone, 'up');
  await button(moment, 'Pause').click();
  await phone.goOffline();
  await shoot(phone, 'moments-paused-offline');
  await phone.goOnline();
  // Someone else's Moment has the tallest rail.
  await swipe(phone, 'down');
  await phone.setViewportSize({ width: 320, height: 568 });
  await shoot(phone, 'moments-small-phone');
  await phone.setViewportSize({ width: 430, height: 932 });
  await shoot(phone, 'moments-large-phone');
});

test('Moments on a profile and on a card', async ({ world, openPhone }) => {
  const author = await world.signUp({ displayName: 'Wilhelmina Featherstonehaugh-Oyelaran' });
  const phone = await openPhone(author, 'Profile');
  const tab = (name: string) => phone.getByRole('radio', { name }).click();
  await tab('Moments');
  await phone.mouse.wheel(0, 600);
  await shoot(phone, 'moments-grid-empty');

  await tab('Posts');
  const { id } = await publishMoment(author, 'One of each, since I could not choose. '.repeat(4), {
    audience: 'followers',
    musicTrackId: 'drift',
    edits: { filter: null, overlays: everySticker },
  });
  for (const filter of filterId.options)
    await publishMoment(author, '', { edits: { filter, overlays: [] } });
  await tab('Moments');
  await phone
    .getByRole('link', { name: /^Play Moment/ })
    .first()
    .hover();
  await phone.mouse.wheel(0, 400);
  await shoot(phone, 'moments-grid');

  await phone.openLink(`meanwhile://posts/${id}`);
  await expect(replyField(phone)).toBeVisible();
  await shoot(phone, 'moments-card');
  await phone.getByRole('link', { name: /^Play Moment/ }).click();
  await shoot(phone, 'moments-stickers');
});
