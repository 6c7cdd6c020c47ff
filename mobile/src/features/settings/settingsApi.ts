import type { RouteAnswer, RouteInput } from '@meanwhile/contract';
import { api, fromRoute, outcomeOf } from '../../api/api';

type Choice = RouteInput<'setNotificationChoice'>['body'];

export const settingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOperator: build.query<RouteAnswer<'getOperator'>, void>({ ...fromRoute('getOperator') }),
    getNotificationChoices: build.query<RouteAnswer<'getNotificationChoices'>, void>({
      ...fromRoute('getNotificationChoices'),
    }),
    setNotificationChoice: build.mutation<void, Choice>({
      ...fromRoute('setNotificationChoice', (body: Choice) => ({ body })),
      async onQueryStarted({ topic, isOn }, { dispatch, queryFulfilled }) {
        if ('error' in (await outcomeOf(queryFulfilled))) return;
        dispatch(
          settingsApi.util.updateQueryData('getNotificationChoices', undefined, ({ muted }) => ({
            muted: isOn ? muted.filter((other) => other !== topic) : [...muted, topic],
          })),
        );
      },
    }),
  }),
});
