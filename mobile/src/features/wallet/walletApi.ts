import { creditPacks, type Wallet } from '@meanwhile/contract';
import { api, fromRoute, outcomeOf } from '../../api/api';
import type { Services } from '../../api/services';
import type { StorePrices } from '../../device/billing';

export const walletApi = api.injectEndpoints({
  endpoints: (build) => ({
    getWallet: build.query<Wallet, void>({ ...fromRoute('getWallet') }),
    getStorePrices: build.query<StorePrices, void>({
      queryFn(_, { extra }) {
        const { billing } = extra as Services;
        return billing ? outcomeOf(billing.prices(creditPacks)) : { data: {} };
      },
    }),
  }),
});

export const { useGetWalletQuery, useGetStorePricesQuery } = walletApi;
