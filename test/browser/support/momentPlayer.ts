import { readFile } from 'node:fs/promises';
import type { NewPost } from '@meanwhile/contract';
import type { TestPerson } from '../../support/person';
import { drag, publish } from './flow';
import type { Phone } from './phone';

export const momentInView = (phone: Phone) => phone.getByRole('article', { name: /^Moment by/ });

export const swipe = (phone: Phone, way: 'up' | 'down') =>
  drag(phone.locator('body'), { y: way === 'up' ? -260 : 260 });

/** Clips and music alike play in a video element. */
export const countPlayers = (phone: Phone) =>
  phone.locator('video').evaluateAll((players: HTMLVideoElement[]) => ({
    alive: players.length,
    playing: players.filter(({ paused }) => !paused).length,
  }));

async function uploadSunrise(author: TestPerson, extension: string, posterId?: string) {
  const file = new URL(`../../../dev/seed/clips/sunrise.${extension}`, import.meta.url);
  const body = new FormData();
  body.set('file', new File([await readFile(file)], `sunrise.${extension}`));
  return (await author.call('upload', { body, query: { posterId } })).id;
}

export async function publishMoment(author: TestPerson, text: string, rest: Partial<NewPost> = {}) {
  const clipId = await uploadSunrise(author, 'mp4', await uploadSunrise(author, 'jpg'));
  return publish(author, text, { type: 'moment', uploadIds: [clipId], ...rest });
}
