import { button } from './chat';
import { expect, type Phone } from './fixtures';

export const mic = (phone: Phone) => button(phone, 'Record a voice note');

export async function speakFor(phone: Phone, seconds: number): Promise<void> {
  const elapsed = async () => Number((await phone.getByRole('timer').innerText()).split(':')[1]);
  await expect.poll(elapsed, { intervals: [100] }).toBeGreaterThan(seconds);
}

/** Presses the microphone, and leaves the finger on it. */
export async function holdMic(phone: Phone, seconds: number, control = mic(phone)): Promise<void> {
  await control.hover();
  await phone.mouse.down();
  await speakFor(phone, seconds);
}
