// Hermes has no crypto.getRandomValues, so this comes before any module that makes an id.
import 'react-native-get-random-values';
import { name } from '@meanwhile/mobile/app.json';
import { App } from '@meanwhile/mobile/src/app/App';
import type { Device } from '@meanwhile/mobile/src/device/device';
import { nativeDevice } from '@meanwhile/mobile/src/device/native/nativeDevice';
import { useState, type ReactElement } from 'react';
import { AppRegistry, DevSettings } from 'react-native';
import { createDevApi } from '../devApi';
import type { Memo } from '../device/memo';
import { standInBilling } from '../device/standInBilling';
import { standInPush } from '../device/standInPush';
import { PushBanner, type Banner } from './PushBanner';
import { StoreSheet, type Offer } from './StoreSheet';

const serverUrl = process.env.MEANWHILE_SERVER_URL || 'http://localhost:4000';
const devApi = createDevApi(serverUrl);

function memo(key: string): Memo {
  const { storage } = nativeDevice;
  return { read: () => storage.getItem(key), write: (text) => storage.setItem(key, text) };
}

function DevPhone(): ReactElement {
  const [offer, setOffer] = useState<Offer | null>(null);
  const [banner, setBanner] = useState<Banner | null>(null);
  const [device] = useState<Device>(() => ({
    ...nativeDevice,
    billing: standInBilling({
      devApi,
      records: memo('stand-in/purchases'),
      askBuyer: (pack, price) => new Promise((answer) => setOffer({ pack, price, answer })),
      restartApp: () => DevSettings.reload(),
    }),
    push: standInPush({
      devApi,
      savedToken: memo('stand-in/pushToken'),
      raiseBanner: (message, onTap) => setBanner({ message, onTap }),
    }),
  }));

  return (
    <>
      <App device={device} serverUrl={serverUrl} />
      {banner && <PushBanner {...banner} onClose={() => setBanner(null)} />}
      {offer && <StoreSheet {...offer} onClose={() => setOffer(null)} />}
    </>
  );
}

AppRegistry.registerComponent(name, () => DevPhone);
