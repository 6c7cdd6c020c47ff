import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { sql } from '@meanwhile/backend/src/db/database';
import { upload } from '../uploads/steps';

export const minor = { birthDate: '2015-03-01' };
export const notFound = { status: 404, code: 'not_found' };

export const on = ({ id }) => ({ params: { id } });
export const idsOf = (items) => items.map(({ id }) => id);

export function post(author, body = {}) {
  return author.call('createPost', {
    body: { clientId: randomUUID(), text: 'Fresh from the kiln', ...body },
  });
}

/** One plain colour, for as long as its name says. */
export const clip = (name) => readFileSync(new URL(`clips/${name}`, import.meta.url));

export async function moment(author, body = {}) {
  const { id } = await upload(author, clip('3s.mp4'));
  return post(author, { type: 'moment', uploadIds: [id], ...body });
}

export const setHighlight = (person, story, isHighlight) =>
  person.call('updatePost', { ...on(story), body: { isHighlight } });
export const reply = (author, to, body = {}) => post(author, { replyToId: to.id, ...body });
export const react = (person, { id }, kind) => person.call('react', { params: { id, kind } });
export const unreact = (person, { id }, kind) => person.call('unreact', { params: { id, kind } });
export const confirmAge = (person, isAdultConfirmed = true) =>
  person.call('updateMe', { body: { isAdultConfirmed } });

export function setStatus(app, { id }, status) {
  return app.ctx.db.run(sql`UPDATE users SET status = ${status} WHERE id = ${id}`);
}

/** Every page of a list. `between` runs after each. */
export async function readAll(person, route, { params, query } = {}, between?) {
  const items = [];
  let cursor;
  do {
    const page = await person.call(route, { params, query: { ...query, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
    await between?.();
  } while (cursor);
  return items;
}

export const profileTab = (viewer, person, tab) =>
  readAll(viewer, 'listUserPosts', { ...on(person), query: { tab } });

export const feed = (person, tab = 'following', between?) =>
  readAll(person, 'getFeed', { query: { tab } }, between);
