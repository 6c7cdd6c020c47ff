import { Linking } from 'react-native';
import type { Links } from '../device';

export const links: Links = {
  open: (url) => Linking.openURL(url),
  subscribe(listener) {
    void Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
