import { useGetAwaySummaryQuery } from './activityApi';

export function useThreadsNeedingYou(): number {
  return useGetAwaySummaryQuery(undefined, {
    selectFromResult: ({ data }) => ({ count: data?.threadsNeedingYou ?? 0 }),
  }).count;
}
