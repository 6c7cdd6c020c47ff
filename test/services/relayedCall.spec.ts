import { expectSoundAndPicture, startVideoCall, traffic } from '../browser/support/calls';
import { expect, test } from '../browser/support/fixtures';
import { startCoturn } from './support/coturn';

test('two phones hold a video call that is forced through coturn', async ({ world, openPhone }) => {
  const coturn = await startCoturn();
  try {
    world.site.ctx.settings.relay = { urls: [coturn.url], secret: coturn.secret };
    const { caller, callee } = await startVideoCall(world, openPhone, 'relay');
    for (const phone of [caller, callee]) {
      await expectSoundAndPicture(phone);
      expect((await traffic(phone)).route).toBe('relay');
    }
  } finally {
    await coturn.stop();
  }
});
