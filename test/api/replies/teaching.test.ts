import { expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { newThread, theWait } from '../../support/thread';

const app = useServer();

test('an entry is taught for as long as its owner keeps the note', async () => {
  const { owner, visitor, ask, entries } = await newThread(app);
  await ask();
  await app.advance(theWait);
  const [{ id: actionId }] = await entries();
  const body = { kind: 'note', text: 'At nine.', actionId };

  await visitor.call('addKnowledge', { body });
  expect(await entries()).toMatchObject([{ isTaught: false }]);
  const { id } = await owner.call('addKnowledge', { body });
  expect(await entries()).toMatchObject([{ isTaught: true }]);
  await owner.call('deleteKnowledge', { params: { id } });
  expect(await entries()).toMatchObject([{ isTaught: false }]);
});
