import type { Wallet } from '@meanwhile/contract';
import { useGetWalletQuery } from './walletApi';

interface WalletState {
  /** Missing until it has loaded once. The server's events then keep it current. */
  wallet?: Wallet;
  error?: unknown;
  refetch(): unknown;
}

export function useWallet(): WalletState {
  const { data, error, refetch } = useGetWalletQuery();
  return { wallet: data, error, refetch };
}
