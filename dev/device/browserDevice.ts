import app from '@meanwhile/mobile/package.json';
import type { Device } from '@meanwhile/mobile/src/device/device';
import type { Permission } from '@meanwhile/mobile/src/device/permissions';
import { billing } from './billing';
import { Blur } from './Blur';
import { calling } from './calling';
import { Camera } from './Camera';
import { DatePicker } from './DatePicker';
import { documentPicker } from './documentPicker';
import { Gradient } from './Gradient';
import { keptFiles } from './keptFiles';
import { links } from './links';
import { locator, maps } from './location';
import { mediaPicker } from './mediaPicker';
import { MousePaging } from './MousePaging';
import { network } from './network';
import { push } from './push';
import { PullToRefresh } from './PullToRefresh';
import { soundPlayer } from './soundPlayer';
import { soundRecorder } from './soundRecorder';
import { thisPhone } from './thisPhone';
import { uploader } from './uploader';

async function isGranted(permission: Permission): Promise<boolean> {
  return !thisPhone.isOn(`deny-${permission}`);
}

export const browserDevice: Device = {
  keystore: {
    read: async () => thisPhone.read('refreshToken'),
    write: async (refreshToken) => thisPhone.write('refreshToken', refreshToken),
    async clear() {
      thisPhone.write('refreshToken', null);
      thisPhone.write('testLogin', null);
    },
  },
  storage: {
    getItem: async (key) => thisPhone.read(`app/${key}`),
    setItem: async (key, value) => thisPhone.write(`app/${key}`, value),
    removeItem: async (key) => thisPhone.write(`app/${key}`, null),
  },
  permissions: {
    request: isGranted,
    isGranted,
    // The panel is this phone's Settings app.
    openSettings: async () => parent.postMessage('open-settings', location.origin),
  },
  network,
  location: locator,
  maps,
  clipboard: { copy: (text) => navigator.clipboard.writeText(text) },
  links,
  appVersion: app.version,
  mediaPicker,
  documentPicker,
  uploader,
  push,
  billing,
  keptFiles,
  soundRecorder,
  soundPlayer,
  calling,
  Camera,
  Blur,
  PullToRefresh,
  Gradient,
  DatePicker,
  MousePaging,
};
