import { connected } from '../../api/connectionSlice';
import { serverEvent } from '../../api/serverEvents';
import type { Listen } from '../../app/storeTypes';
import { reloadMe, showBan } from './sessionThunks';

export function sessionListeners(listen: Listen): void {
  listen({ actionCreator: connected, effect: (_, { dispatch }) => dispatch(reloadMe()) });
  listen({
    actionCreator: serverEvent('account:banned'),
    effect: ({ payload }, { dispatch }) => dispatch(showBan(payload.reason)),
  });
}
