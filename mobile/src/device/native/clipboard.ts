import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../device';

export const clipboard: Clipboard = { copy: async (text) => SystemClipboard.setString(text) };
