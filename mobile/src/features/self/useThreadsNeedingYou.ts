import { useGetAwaySummaryQuery } from './activityApi';

export function useThreadsNeedingYou(): number {
  return useGetAwaySummaryQuery().data?.threadsNeedingYou ?? 0;
}
