import type { Listen } from '../../app/storeTypes';
import { reloadProfile } from '../people/peopleApi';
import { postsApi } from '../posts/postsApi';
import { selectMyId } from '../session/sessionSlice';

export function profileListeners(listen: Listen): void {
  listen({
    matcher: postsApi.endpoints.deletePost.matchFulfilled,
    effect(_, { dispatch, getState }) {
      const myId = selectMyId(getState());
      if (myId) dispatch(reloadProfile(myId));
    },
  });
}
