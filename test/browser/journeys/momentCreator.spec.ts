import path from 'node:path';
import { clip } from '../support/attachments';
import { button } from '../support/chat';
import { chooseAudience, failOnce } from '../support/compose';
import { expect, test } from '../support/fixtures';
import {
  addSticker,
  chooseIn,
  dragBy,
  isSounding,
  lookOf,
  pickClip,
  spreadAndTwist,
  writeText,
} from '../support/momentCreator';
import type { TestPerson } from '../../support/person';

const words = 'Fresh from the kiln this morning';
const fixture = (name: string) => path.join(import.meta.dirname, '../../api', name);

async function momentsOf(author: TestPerson) {
  const { items } = await author.call('listUserPosts', {
    params: { id: author.id },
    query: { tab: 'moments' },
  });
  return items;
}

test('a recorded Moment with music, text, a filter and a sticker plays the same on a smaller phone', async ({
  world,
  openPhone,
}) => {
  const [robin, sam] = [await world.signUp(), await world.signUp({ displayName: 'Sam Okafor' })];
  const phone = await openPhone(robin, 'Moments');
  await button(phone, 'New Moment').click();
  await button(phone, 'Start recording').click();
  await button(phone, 'Stop recording').click();

  await chooseIn(phone, 'Music', 'Harbour');
  await expect.poll(() => isSounding(phone, 'harbour')).toBe(true);
  await button(phone, 'Done').click();
  await chooseIn(phone, 'Filters', 'Golden');
  await button(phone, 'Done').click();

  await writeText(phone, 'Fresh', 'Amber');
  await button(phone, 'Done').click();
  await dragBy(button(phone, 'Fresh'), 0, 120);
  await button(phone, 'Edit text').click();
  await phone.getByRole('textbox', { name: 'Your text' }).fill(words);
  await button(phone, 'Done').click();
  await dragBy(phone.getByTestId('overlay-handle'), -30, -40);
  await addSticker(phone, 'Heart');
  await button(phone, 'Remove sticker').click();
  await addSticker(phone, 'Mug');
  await spreadAndTwist(button(phone, 'Mug'));
  await phone
    .getByTestId('stage')
    .filter({ hasText: words })
    .click({ position: { x: 20, y: 20 } });
  await expect(phone.getByTestId('overlay-handle')).toBeHidden();
  const made = await lookOf(phone, words);
  expect(made.washes).not.toEqual([]);
  expect(made.boxes).toHaveLength(8);

  await button(phone, 'Next').click();
  await phone.getByRole('textbox', { name: 'Caption' }).fill('Opening day');
  await button(phone, 'Post Moment').click();
  await expect(phone.getByText('Your Moment is up')).toBeVisible();
  await expect(button(phone, 'Pause')).toBeVisible();
  await expect(phone.getByText(words).filter({ visible: true })).toBeInViewport();

  const [moment] = await momentsOf(robin);
  const [text, sticker] = moment?.edits?.overlays ?? [];
  expect(text).toMatchObject({ text: words, color: 'amber', hasBackdrop: true });
  expect(text?.y).toBeGreaterThan(0.55);
  expect(text?.scale).toBeLessThan(0.9);
  expect(text?.rotation).toBeLessThan(-5);
  expect(sticker?.scale).toBeGreaterThan(1.3);
  expect(sticker?.rotation).toBeGreaterThan(45);

  const other = await openPhone(sam);
  await other.setViewportSize({ width: 320, height: 568 });
  await other.openLink(`meanwhile://posts/${moment?.id}`);
  await other.getByRole('link', { name: /^Play Moment by Robin/ }).click();
  await expect.poll(() => isSounding(other, 'harbour')).toBe(true);
  await expect
    .poll(() => lookOf(other, words))
    .toEqual({ ...made, boxes: made.boxes.map((fraction) => expect.closeTo(fraction, 2)) });
});

test('edits outlast bad clips, a wrong tap and a lost answer, and make one Moment', async ({
  world,
  openPhone,
}) => {
  const robin = await world.signUp();
  const phone = await openPhone(robin, 'Moments');
  const good = await clip();
  await button(phone, 'New Moment').click();
  await pickClip(phone, good);
  await addSticker(phone, 'Sun');
  await button(phone, 'Close').click();
  await button(phone, 'Keep editing').click();
  await phone
    .getByTestId('stage')
    .filter({ visible: true })
    .click({ position: { x: 20, y: 20 } });
  await button(phone, 'Change clip').click();

  for (const [file, reason] of [
    [fixture('uploads/fixtures/located.mp4'), 'too short'],
    [fixture('posts/clips/62s.mp4'), 'too long'],
    [{ ...good, buffer: good.buffer.subarray(0, 200) }, 'couldn’t read'],
  ] as const) {
    await pickClip(phone, file);
    await expect(phone.getByRole('alert')).toContainText(reason);
    await expect(button(phone, 'Next')).toBeDisabled();
    await button(phone, 'Choose another clip').click();
  }

  // Only the server can tell what is wrong with these.
  for (const [file, reason] of [
    [fixture('posts/clips/62s-streamed.webm'), 'too long'],
    [{ ...good, buffer: Buffer.from('A shopping list') }, 'couldn’t read'],
  ] as const) {
    await pickClip(phone, file);
    await button(phone, 'Next').click();
    await button(phone, 'Post Moment').click();
    await expect(phone.getByRole('alert')).toContainText(reason);
    await button(phone, 'Choose another clip').click();
  }

  await pickClip(phone, good);
  await button(phone, 'Next').click();
  await chooseAudience(phone, 'Followers');
  await phone.goOffline();
  await expect(phone.getByText('post it when you’re back')).toBeVisible();
  await expect(button(phone, 'Post Moment')).toBeDisabled();
  await phone.goOnline();

  await failOnce(phone, '/posts', { isHandled: true });
  await button(phone, 'Post Moment').click();
  await expect(phone.getByRole('alert')).toContainText('Your edits are kept');
  await button(phone, 'Post Moment').click();
  await expect(phone.getByText('Your Moment is up')).toBeVisible();
  expect(await momentsOf(robin)).toMatchObject([
    { audience: 'followers', edits: { overlays: [{ stickerId: 'sun' }] } },
  ]);
});
