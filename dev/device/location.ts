import type { Locator, Maps } from '@meanwhile/mobile/src/device/location';

/** Every dev phone stands in one square in Lisbon, so no real position reaches the dev database. */
export const locator: Locator = { current: async () => ({ lat: 38.70751, lng: -9.13647 }) };

export const maps: Maps = {
  async open({ lat, lng }, label) {
    alert(`A phone would now open its maps app at ${lat}, ${lng}, with the pin “${label}”.`);
  },
};
