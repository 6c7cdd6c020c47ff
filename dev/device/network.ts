import type { Network } from '@meanwhile/mobile/src/device/device';
import { onMemoryChange } from './phoneMemory';
import { thisPhone } from './thisPhone';

export function isOnline(): boolean {
  return navigator.onLine && !thisPhone.isOn('offline');
}

export const network: Network = {
  subscribe(listener) {
    let reported: boolean | undefined;
    function report(): void {
      if (reported !== isOnline()) listener((reported = isOnline()));
    }
    report();
    addEventListener('online', report);
    addEventListener('offline', report);
    const stopWatchingMemory = onMemoryChange(report);
    return () => {
      removeEventListener('online', report);
      removeEventListener('offline', report);
      stopWatchingMemory();
    };
  },
};
