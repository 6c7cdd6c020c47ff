import type { Locator, Maps } from '@meanwhile/mobile/src/device/location';

/** Every dev phone stands by Bristol's harbour, so no real position reaches the dev database. */
export const locator: Locator = { current: async () => ({ lat: 51.44749, lng: -2.59856 }) };

export const maps: Maps = {
  async open({ lat, lng }, label) {
    alert(`A phone would now open its maps app at ${lat}, ${lng}, with the pin “${label}”.`);
  },
};
