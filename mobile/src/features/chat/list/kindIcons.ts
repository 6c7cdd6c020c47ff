import type { MessageKind } from '@meanwhile/contract';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Gift from 'lucide-react-native/icons/gift';
import Image from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import Phone from 'lucide-react-native/icons/phone';
import type { Glyph } from '../../../components/Icon';

export const kindIcons: Record<Exclude<MessageKind, 'text'>, Glyph> = {
  image: Image,
  video: Film,
  voice: Mic,
  file: FileText,
  location: MapPin,
  call: Phone,
  gift: Gift,
};
