import type { Links } from '@meanwhile/mobile/src/device/device';
import { onMemoryChange } from './phoneMemory';
import { thisPhone } from './thisPhone';

/** The panel leaves a link in the phone's memory, and the phone takes it from there. */
export const links: Links = {
  open(url) {
    window.open(url, '_blank', 'noopener');
    return Promise.resolve();
  },
  subscribe(listener) {
    function take(): void {
      const url = thisPhone.read('link');
      if (!url) return;
      thisPhone.write('link', null);
      listener(url);
    }
    take();
    return onMemoryChange(take);
  },
};
