import type { Locator } from '@playwright/test';
import { button } from './chat';
import type { Phone } from './fixtures';

const choice = (phone: Phone, name: string) => phone.getByRole('radio', { name, exact: true });

export async function pickClip(phone: Phone, file: Parameters<Phone['setInputFiles']>[1]) {
  const chooser = phone.waitForEvent('filechooser');
  await button(phone, 'Choose from library').click();
  await (await chooser).setFiles(file);
}

export async function chooseIn(phone: Phone, tray: 'Music' | 'Filters', name: string) {
  await button(phone, tray).click();
  await choice(phone, name).click();
}

export async function writeText(phone: Phone, text: string, color: string) {
  await button(phone, 'Text').click();
  await phone.getByRole('textbox', { name: 'Your text' }).fill(text);
  await choice(phone, color).click();
  await phone.getByRole('checkbox', { name: 'Backdrop' }).click();
}

export async function addSticker(phone: Phone, name: string) {
  await button(phone, 'Stickers').click();
  await button(phone, name).click();
}

async function centreOf(target: Locator) {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('There is nothing to take hold of.');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function dragBy(target: Locator, right: number, down: number) {
  const { mouse } = target.page();
  const { x, y } = await centreOf(target);
  await mouse.down();
  await mouse.move(x + right, y + down, { steps: 12 });
  await mouse.up();
}

/** Two fingers either side of the target spread apart while they make a quarter turn. */
export async function spreadAndTwist(target: Locator) {
  const { x, y } = await centreOf(target);
  const devTools = await target.page().context().newCDPSession(target.page());
  const steps = 15;
  for (let step = 0; step <= steps; step += 1) {
    const [reach, angle] = [40 + step * 4, ((step / steps) * Math.PI) / 2];
    await devTools.send('Input.dispatchTouchEvent', {
      type: step ? 'touchMove' : 'touchStart',
      touchPoints: [reach, -reach].map((arm, id) => ({
        id,
        x: x + arm * Math.cos(angle),
        y: y + arm * Math.sin(angle),
      })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** The filter's washes, and the box of each text and sticker in fractions of the stage. */
export function lookOf(phone: Phone, text: string) {
  return phone
    .getByTestId('stage')
    .filter({ hasText: text, visible: true })
    .evaluate((stage) => {
      const frame = stage.getBoundingClientRect();
      const washes = [...stage.children]
        .map((layer) => getComputedStyle(layer).backgroundImage)
        .filter((image) => image.includes('gradient'));
      const boxes = [...stage.querySelectorAll('svg, [dir]')].flatMap((art) => {
        const { x, y, width, height } = art.getBoundingClientRect();
        return [
          (x - frame.x) / frame.width,
          (y - frame.y) / frame.height,
          width / frame.width,
          height / frame.height,
        ];
      });
      return { washes, boxes };
    });
}

export const isSounding = (phone: Phone, track: string) =>
  phone
    .locator(`video[src*="${track}"][src$=".mp3"]`)
    .evaluateAll((players: HTMLVideoElement[]) =>
      players.some(({ paused, currentTime }) => !paused && currentTime > 0),
    );
