import { serverEvent } from '../../api/serverEvents';
import type { Listen } from '../../app/storeTypes';
import { earningsApi } from './earningsApi';

const { getEarnings, listTransactions } = earningsApi.endpoints;
const { getRunningQueryThunk } = earningsApi.util;
const afresh = { subscribe: false, forceRefetch: true };

export function earningsListeners(listen: Listen): void {
  listen({
    actionCreator: serverEvent('wallet:changed'),
    async effect(_, { dispatch, getState, cancelActiveListeners, pause }) {
      if (getEarnings.select()(getState()).isUninitialized) return;
      cancelActiveListeners();
      await pause(
        Promise.all([
          dispatch(getRunningQueryThunk('getEarnings', undefined)),
          dispatch(getRunningQueryThunk('listTransactions', undefined)),
        ]),
      );
      void dispatch(getEarnings.initiate(undefined, afresh));
      void dispatch(listTransactions.initiate(undefined, afresh));
    },
  });
}
