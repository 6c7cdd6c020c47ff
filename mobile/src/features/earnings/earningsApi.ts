import type { Earnings, Page, Payout, WalletTransaction } from '@meanwhile/contract';
import { api, byCursor, fromRoute } from '../../api/api';

export const earningsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getEarnings: build.query<Earnings, void>({ ...fromRoute('getEarnings') }),
    listTransactions: build.infiniteQuery<Page<WalletTransaction>, void, string | null>({
      infiniteQueryOptions: byCursor,
      ...fromRoute('listTransactions', ({ pageParam }: { pageParam: string | null }) => ({
        query: { cursor: pageParam ?? undefined },
      })),
    }),
    requestPayout: build.mutation<Payout, string>({
      ...fromRoute('requestPayout', (clientId: string) => ({ body: { clientId } })),
    }),
  }),
});

export const { useGetEarningsQuery, useListTransactionsInfiniteQuery, useRequestPayoutMutation } =
  earningsApi;
