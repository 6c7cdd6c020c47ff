import { startSession } from '@meanwhile/backend/src/features/accounts/sessions';
import { createSocketRealtime } from '@meanwhile/mobile/src/api/socketRealtime';
import {
  chatApi,
  selectConversation,
  selectHistory,
} from '@meanwhile/mobile/src/features/chat/state/chatApi';
import { unreadApi } from '@meanwhile/mobile/src/features/chat/state/unreadApi';
import { beginSession } from '@meanwhile/mobile/src/features/session/sessionThunks';
import { launch } from '../../client/client';
import { memoryDevice } from '../../client/doubles/memoryDevice';
import type { TestPerson } from '../../support/person';
import type { TestApp } from '../../support/testApp';

/** The app's real store and socket on a phone of its own, with the Messages tab showing. */
export async function phoneOf(app: TestApp, { id, user }: TestPerson) {
  const device = memoryDevice();
  let client = await launch(app, device, createSocketRealtime);
  const afresh = { forceRefetch: true };
  const showMessagesTab = () =>
    Promise.all([
      client.dispatch(chatApi.endpoints.listConversationIds.initiate('', afresh)),
      client.dispatch(unreadApi.endpoints.countUnread.initiate(undefined, afresh)),
    ]);
  await client.dispatch(beginSession({ ...(await startSession(app.ctx, app.ctx.db, id)), user }));
  await showMessagesTab();

  return {
    device,
    dispatch: (action) => client.dispatch(action),
    state: () => client.state(),
    quit: () => client.quit(),
    open: (chat) => client.dispatch(chatApi.endpoints.getHistory.initiate(chat.id, afresh)),
    view: (chat) => selectConversation(client.state(), chat.id),
    history: (chat) => selectHistory(client.state(), chat.id),
    badge: () => unreadApi.endpoints.countUnread.select()(client.state()).data?.conversations,
    async relaunch() {
      await client.flush();
      client.quit();
      client = await launch(app, device, createSocketRealtime);
      await showMessagesTab();
    },
  };
}
