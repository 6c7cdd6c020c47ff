import { attach, clip, photo, priceList, sheetRow } from '../support/attachments';
import { bubble, button, openChat, row } from '../support/chat';
import { expect, test } from '../support/fixtures';

test('photos, videos and files are sent, cancelled, viewed and deleted', async ({
  world,
  openPhone,
}) => {
  const newcomer = await world.signUp();
  await world.send('theo', newcomer, 'Look at this');
  const [theo, robin] = await Promise.all([openPhone('theo'), openPhone(newcomer)]);
  await openChat(theo, 'Robin Ellis');
  await expect(bubble(theo, ': Look at this')).toBeVisible();

  await theo.goOffline();
  await attach(theo, 'Camera', await photo());
  await button(theo, 'Cancel upload').click();
  await expect(bubble(theo, /: Photo$/)).toBeHidden();
  await attach(theo, 'Photos and videos', await clip(), await photo());
  const heightOf = (label: string) => bubble(theo, label).evaluate((one) => one.clientHeight);
  const heightWhilePending = await heightOf('pending: Photo');
  await theo.goOnline();
  expect(await heightOf('sent: Photo')).toBe(heightWhilePending);
  await attach(theo, 'File', priceList);
  await expect(row(robin, 'Theo Marsh')).toContainText('File · Spring price list.csv');

  await openChat(robin, 'Theo Marsh');
  await expect(robin.getByRole('heading', { name: 'New messages' })).toHaveCount(1);
  await expect(bubble(robin, ': File')).toContainText('1 KB');
  await bubble(robin, ': Video').click();
  await expect(robin.locator('video')).toHaveJSProperty('ended', true);
  await expect(button(robin, 'Play')).toBeEnabled();
  await button(robin, 'Close').click();

  await bubble(robin, /: Photo$/).click();
  const shown = robin.getByRole('img', { name: 'Photo', exact: true });
  const width = async () => (await shown.boundingBox())?.width;
  await shown.dblclick();
  await expect.poll(width).toBe(975);
  await button(robin, 'Zoom out').click();
  await expect.poll(width).toBe(390);
  await robin.mouse.move(195, 400);
  await robin.mouse.down();
  await robin.mouse.move(195, 700, { steps: 8 });
  await robin.mouse.up();
  await expect(shown).toBeHidden();

  await bubble(robin, /: Photo$/).click();
  await expect(shown).toBeVisible();
  await bubble(theo, /: Photo$/).hover();
  await theo.mouse.down();
  await expect(sheetRow(theo, 'View photo')).toBeVisible();
  await theo.mouse.up();
  await sheetRow(theo, 'Delete message').click();
  await expect(shown).toBeHidden();
});

test('a location needs the permission and a confirmation, and opens the maps app', async ({
  world,
  openPhone,
}) => {
  await world.send('theo', await world.signUp(), 'On my way');
  const phone = await openPhone('theo');
  await openChat(phone, 'Robin Ellis');
  await phone.deny('location');
  await button(phone, 'Attach').click();
  await sheetRow(phone, 'Location').click();
  await expect(phone.getByRole('heading', { name: 'Allow your location' })).toBeVisible();
  await button(phone, 'Not now').click();
  await button(phone, 'Close').click();
  await button(phone, 'Attach').click();
  await expect(sheetRow(phone, 'Location')).toBeDisabled();

  await phone.allow('location');
  await button(phone, 'Settings').click();
  await sheetRow(phone, 'Location').click();
  await expect(phone.getByText('38.7075° N, 9.1365° W')).toBeVisible();
  await expect(bubble(phone, ': Location')).toBeHidden();
  await button(phone, 'Send location').click();

  const opened: string[] = [];
  phone.on('dialog', (mapsApp) => {
    opened.push(mapsApp.message());
    return mapsApp.dismiss();
  });
  await bubble(phone, 'sent: Location · 38.7075° N').click();
  await expect.poll(() => opened.join()).toContain('38.70751, -9.13647');
});

test('a translation fails, is retried and copied, and gives way to the original', async ({
  world,
  openPhone,
}) => {
  const original = 'Bom dia! A aula de sábado ainda acontece?';
  const robin = await world.signUp();
  const { id } = await world.send(robin, 'theo', original);
  const phone = await openPhone('theo');
  await phone.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openChat(phone, 'Robin Ellis');
  const message = bubble(phone, /^Robin Ellis, /);

  await world.setModel('fail');
  await message.click();
  await expect(sheetRow(phone, 'Copy')).toBeVisible();
  await expect(sheetRow(phone, 'Delete')).toBeHidden();
  await sheetRow(phone, 'Translate').click();
  await expect(phone.getByText(/^Not translated\./)).toBeVisible();
  await world.setModel('ok');
  await button(phone, 'Try again').click();
  await expect(button(phone, 'Show original')).toBeVisible();
  const { text } = await (await world.person('theo')).call('translateMessage', { params: { id } });
  expect(text).not.toBe(original);
  await expect(message).toContainText(text);

  await message.click();
  await sheetRow(phone, 'Copy').click();
  await expect.poll(() => phone.evaluate(() => navigator.clipboard.readText())).toBe(text);
  await button(phone, 'Show original').click();
  await expect(message.getByText(original, { exact: true })).toBeVisible();
  await button(phone, 'Show translation').click();
  await robin.call('deleteMessage', { params: { id } });
  await expect(phone.getByText(text)).toBeHidden();
});
