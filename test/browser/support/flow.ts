import { randomUUID } from 'node:crypto';
import type { NewPost } from '@meanwhile/contract';
import type { Locator } from '@playwright/test';
import type { TestPerson } from '../../support/person';
import type { Phone } from './phone';
import type { World } from './world';

export const card = (phone: Phone, hasText: string) =>
  phone.getByRole('article').filter({ hasText });
export const reaction = (post: Locator, name: 'Like' | 'Repost' | 'Save') =>
  post.getByRole('checkbox', { name });
export const feedTab = (phone: Phone, name: 'Following' | 'For you') =>
  phone.getByRole('radio', { name });
export const replyField = (phone: Phone) => phone.getByRole('textbox', { name: 'Write a reply' });

export const publish = (author: TestPerson, text: string, rest: Partial<NewPost> = {}) =>
  author.call('createPost', { body: { clientId: randomUUID(), text, ...rest } });

export async function newFollower(
  world: World,
  { id }: TestPerson,
  account?: Parameters<World['signUp']>[0],
) {
  const follower = await world.signUp(account);
  await follower.call('follow', { params: { id } });
  return follower;
}

/** Drags with the mouse through the middle of something. */
export async function drag(target: Locator, { x = 0, y = 0 }): Promise<void> {
  await target.hover();
  const box = await target.evaluate((element) => element.getBoundingClientRect().toJSON());
  const from = { x: box.x + (box.width - x) / 2, y: box.y + box.height / 2 };
  const { mouse } = target.page();
  await mouse.move(from.x, from.y);
  await mouse.down();
  await mouse.move(from.x + x, from.y + y, { steps: 8 });
  await mouse.up();
}
