import { devApi } from '../page/devServer';
import { askBuyer } from './billingSheet';
import { standInBilling } from './standInBilling';
import { phoneName } from './thisPhone';

// Apart from the phone's memory, because a store remembers a purchase when the app is wiped.
const key = `meanwhile-store/${phoneName}`;

export const billing = standInBilling({
  devApi,
  records: {
    read: async () => localStorage.getItem(key),
    write: async (text) => localStorage.setItem(key, text),
  },
  askBuyer,
  restartApp: () => location.reload(),
});
