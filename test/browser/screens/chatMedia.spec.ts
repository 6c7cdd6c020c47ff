import { attach, clip, photo, priceList, sheetRow } from '../support/attachments';
import { bubble, button, openChat } from '../support/chat';
import { expect, shoot, test } from '../support/fixtures';
import { breakServer } from '../support/states';

test('chat with attachments', async ({ world, openPhone }) => {
  const newcomer = await world.signUp();
  await world.send('theo', newcomer, 'Made it to the lake just in time.');
  const theo = await openPhone('theo');
  await openChat(theo, 'Robin Ellis');
  await button(theo, 'Attach').click();
  await shoot(theo, 'chat-attach');
  await sheetRow(theo, 'Location').click();
  await shoot(theo, 'chat-location');
  await button(theo, 'Send location').click();
  await expect(bubble(theo, 'sent: Location')).toBeVisible();

  await theo.goOffline();
  await attach(theo, 'Photos and videos', await photo());
  await attach(theo, 'File', priceList);
  await shoot(theo, 'chat-uploading');
  await theo.goOnline();
  await expect(bubble(theo, 'sent: File')).toBeVisible();

  const robin = await openPhone(newcomer);
  await openChat(robin, 'Theo Marsh');
  await expect(bubble(robin, ': File')).toBeVisible();
  await shoot(robin, 'chat-media');
  const mend = await breakServer(robin, /\/media\//);
  await bubble(robin, ': Photo').click();
  await expect(button(robin, 'Try again')).toBeVisible();
  await shoot(robin, 'chat-viewer-error');
  mend();
  await button(robin, 'Try again').click();
  await expect(button(robin, 'Zoom in')).toBeVisible();
  await shoot(robin, 'chat-viewer');

  await attach(theo, 'Photos and videos', await clip());
  const video = bubble(theo, /(sent|read): Video/);
  await expect(video).toBeVisible();
  await shoot(theo, 'chat-media-sent');
  await video.click();
  await shoot(theo, 'chat-video');
});

test('chat with a translation', async ({ world, openPhone }) => {
  await world.send(
    'theo',
    'omar',
    '¡Muchas gracias por la clase! ¿Puedo llevar a mi hermana el sábado?',
  );
  const phone = await openPhone('omar');
  await openChat(phone, 'Theo Marsh');
  await bubble(phone, ': ¡Muchas gracias').click();
  await shoot(phone, 'chat-message-menu');
  await sheetRow(phone, 'Translate').click();
  await expect(button(phone, 'Show original')).toBeVisible();
  await shoot(phone, 'chat-translated');
});
