import { Linking, Platform } from 'react-native';
import type { Maps } from '../location';

// A fixed number of decimals also keeps a tiny value from being written as `1e-7`.
const DECIMALS = 6;

export const maps: Maps = {
  async open({ lat, lng }, label) {
    const point = `${lat.toFixed(DECIMALS)},${lng.toFixed(DECIMALS)}`;
    const name = encodeURIComponent(label);
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?ll=${point}&q=${name}`
        : `geo:0,0?q=${point}(${name})`,
    );
  },
};
