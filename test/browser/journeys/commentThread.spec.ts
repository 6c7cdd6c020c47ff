import { expect, test } from '../support/fixtures';
import { publish, replyField } from '../support/flow';
import { button } from '../support/self';

test('the owner alone takes a comment thread over, and hands it back on its own screen', async ({
  world,
  openPhone,
}) => {
  const [kofi, robin] = await Promise.all([world.person('kofi'), world.signUp()]);
  const post = await publish(kofi, 'Fresh rolls at noon.');
  const comment = await publish(robin, 'Is there any rye left?', { replyToId: post.id });
  const [owner, visitor] = await Promise.all([openPhone(kofi), openPhone(robin)]);

  await owner.openLink(`meanwhile://posts/${post.id}`);
  await visitor.openLink(`meanwhile://posts/${post.id}`);
  await button(owner, 'Take over').click();
  await expect(button(owner, /^Hand back/)).toBeVisible();
  await expect(replyField(visitor)).toBeVisible();
  await expect(button(visitor, /^(Take over|Hand back)/)).toHaveCount(0);

  await button(owner, 'Back').click();
  await owner.openLink(`meanwhile://posts/${comment.id}`);
  await button(owner, /^Hand back/).click();
  await expect(button(owner, /^Hand back/)).toBeHidden();
});
