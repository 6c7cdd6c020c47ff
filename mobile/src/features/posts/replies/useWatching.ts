import { useIsInView } from '../../../navigation/useIsInView';

const LOOK_AGAIN_MS = 10_000;

/** Query options that keep an open post current, since no event tells its readers of a reply. */
export function useWatching(): { pollingInterval: number } {
  return { pollingInterval: useIsInView() ? LOOK_AGAIN_MS : 0 };
}
