import type { Device } from '../device';
import { clipboard } from './clipboard';
import { appVersion } from './appVersion';
import { Blur } from './Blur';
import { calling } from './calling';
import { Camera } from './Camera';
import { DatePicker } from './DatePicker';
import { documentPicker } from './documentPicker';
import { Gradient } from './Gradient';
import { keptFiles } from './keptFiles';
import { keystore } from './keystore';
import { links } from './links';
import { location } from './location';
import { maps } from './maps';
import { mediaPicker } from './mediaPicker';
import { network } from './network';
import { permissions } from './permissions';
import { PullToRefresh } from './PullToRefresh';
import { soundPlayer } from './soundPlayer';
import { soundRecorder } from './soundRecorder';
import { storage } from './storage';
import { uploader } from './uploader';

export const nativeDevice: Device = {
  keystore,
  storage,
  network,
  permissions,
  location,
  maps,
  clipboard,
  links,
  appVersion,
  mediaPicker,
  documentPicker,
  uploader,
  keptFiles,
  soundRecorder,
  soundPlayer,
  calling,
  Camera,
  Blur,
  PullToRefresh,
  Gradient,
  DatePicker,
};
