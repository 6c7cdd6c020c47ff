import type { Device } from '../device';
import { DatePicker } from './DatePicker';
import { documentPicker } from './documentPicker';
import { Gradient } from './Gradient';
import { keystore } from './keystore';
import { mediaPicker } from './mediaPicker';
import { network } from './network';
import { permissions } from './permissions';
import { storage } from './storage';
import { uploader } from './uploader';

export const nativeDevice: Device = {
  keystore,
  storage,
  network,
  permissions,
  mediaPicker,
  documentPicker,
  uploader,
  Gradient,
  DatePicker,
};
