import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import Star from 'lucide-react-native/icons/star';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Users from 'lucide-react-native/icons/users';

export const kindIcons = { note: StickyNote, file: FileText };
export const audienceIcons = { public: Globe, followers: Users, close_friends: Star };
