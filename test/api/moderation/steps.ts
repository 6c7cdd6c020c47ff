import { saveRole } from '@meanwhile/backend/src/features/accounts/repository';
import { on, readAll } from '../posts/steps';

export const report = (person, targetKind, { id }, fields = {}) =>
  person.call('report', { body: { targetKind, targetId: id, reason: 'Unkind', ...fields } });

export async function newModerator(app) {
  const moderator = await app.signUp();
  await saveRole(app.ctx.db, moderator.id, 'moderator');
  const caseOf = async ({ id }) =>
    (await readAll(moderator, 'listCases')).find(({ targetId }) => targetId === id);
  const decide = async (target, action, reason?) =>
    moderator.call('decideCase', { ...on(await caseOf(target)), body: { action, reason } });
  return { moderator, caseOf, decide };
}

/** The names of the reads whose answers hold this text. A refused read holds nothing. */
export async function readsShowing(person, text, reads) {
  const showing = Object.entries(reads).map(async ([route, input]) => {
    const answer = await person.call(route, input).catch((refusal) => {
      if (![403, 404].includes(refusal.status)) throw refusal;
    });
    return JSON.stringify(answer ?? null).includes(text) ? [route] : [];
  });
  return (await Promise.all(showing)).flat();
}
