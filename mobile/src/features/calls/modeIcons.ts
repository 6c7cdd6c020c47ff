import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';

export const modeIcons = { voice: Phone, video: Video };
