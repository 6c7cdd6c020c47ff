import { timings } from '@meanwhile/contract';
import { write } from '../../api/replies/commenting';
import { expect, test } from '../support/fixtures';
import { button, chooseFor, entry, newOwner, selfTab } from '../support/self';

test('a reply to a comment and a greeting are reviewed and deleted from Activity', async ({
  world,
  openPhone,
}) => {
  const [owner, theo] = await Promise.all([newOwner(world), world.person('theo')]);
  await owner.setAgent({ autoComment: true, greeter: true });
  const visit = () => theo.call('greet', { params: { id: owner.id } });
  const post = await write(owner, 'New strings today.');
  await write(theo, 'How much is a guitar lesson?', { replyToId: post.id });
  await world.skip(timings.replyWaitMs);
  await visit();

  const phone = await openPhone(owner);
  await selfTab(phone).click();
  const [comment, greeting] = [entry(phone, 'Comment ·'), entry(phone, 'A visitor')];
  await expect(comment).toContainText('30 euros');
  await expect(greeting).toContainText('I can tell you about guitar lessons');
  await expect(greeting).not.toContainText('Theo');

  await chooseFor(phone, 'How much', /^Open post/);
  await expect(phone.getByRole('article', { name: /Digital Self/ })).toContainText('30 euros');
  await button(phone, 'Back').click();

  await chooseFor(phone, 'How much', /^Take over/);
  await expect(phone.getByRole('dialog')).toBeHidden();
  await chooseFor(phone, 'How much', /^Hand back/);
  await expect(phone.getByRole('dialog')).toBeHidden();
  await chooseFor(phone, 'How much', /^Delete reply/);
  await button(phone, 'Delete').click();
  await expect(comment).toContainText('This reply was deleted.');

  await button(greeting, 'Delete greeting').click();
  await button(phone, 'Delete').click();
  await expect(greeting).toContainText('You deleted this greeting.');
  expect(await visit()).toEqual({ text: null });
});
