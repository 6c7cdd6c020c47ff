import { serverEvent } from '../../api/serverEvents';
import type { Listen } from '../../app/storeTypes';
import { notificationsApi } from './notificationsApi';

const { listNotifications, countUnreadNotifications } = notificationsApi.endpoints;
const { getRunningQueryThunk } = notificationsApi.util;
const afresh = { subscribe: false, forceRefetch: true };

export function notificationListeners(listen: Listen): void {
  listen({
    actionCreator: serverEvent('notifications:changed'),
    // Invalidating a tag would drop the list while it is off screen, and leave nothing to read offline.
    async effect(_, { dispatch, getState, cancelActiveListeners, pause }) {
      cancelActiveListeners();
      await pause(
        Promise.all([
          dispatch(getRunningQueryThunk('listNotifications', undefined)),
          dispatch(getRunningQueryThunk('countUnreadNotifications', undefined)),
        ]),
      );
      if (!countUnreadNotifications.select()(getState()).isUninitialized)
        void dispatch(countUnreadNotifications.initiate(undefined, afresh));
      if (!listNotifications.select()(getState()).isUninitialized)
        void dispatch(listNotifications.initiate(undefined, afresh));
    },
  });
}
