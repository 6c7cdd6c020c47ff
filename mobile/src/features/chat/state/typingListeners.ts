import { timings } from '@meanwhile/contract';
import { serverEvent } from '../../../api/serverEvents';
import type { Listen } from '../../../app/storeTypes';
import { selectMyId } from '../../session/sessionSlice';
import { typing } from './typing';

const typed = serverEvent('typing');

export function typingListeners(listen: Listen): void {
  listen({
    actionCreator: typed,
    async effect({ payload: { conversationId } }, { condition, dispatch }) {
      dispatch(typing.actions.started(conversationId));
      const isStillTyping = await condition(
        (action) => typed.match(action) && action.payload.conversationId === conversationId,
        timings.typingLastsMs,
      );
      if (!isStillTyping) dispatch(typing.actions.stopped(conversationId));
    },
  });

  listen({
    actionCreator: serverEvent('message:new'),
    effect({ payload: { byAgent, conversationId, senderId } }, { dispatch, getState }) {
      if (byAgent || senderId === selectMyId(getState())) return;
      dispatch(typing.actions.stopped(conversationId));
    },
  });
}
