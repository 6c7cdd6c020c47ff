import { connected } from '../../api/connectionSlice';
import type { Listen } from '../../app/storeTypes';
import { reloadMe } from './sessionThunks';

export function sessionListeners(listen: Listen): void {
  listen({ actionCreator: connected, effect: (_, { dispatch }) => dispatch(reloadMe()) });
}
