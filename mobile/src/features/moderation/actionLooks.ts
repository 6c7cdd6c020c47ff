import type { Decision } from '@meanwhile/contract';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { Glyph } from '../../components/Icon';
import type { Tone } from '../../theme/tones';

export const actionLooks: Record<Decision['action'], { icon: Glyph; tone: Tone }> = {
  dismiss: { icon: Check, tone: 'muted' },
  remove: { icon: Trash, tone: 'warning' },
  suspend_agent: { icon: Pause, tone: 'warning' },
  ban: { icon: Ban, tone: 'danger' },
  lift_ban: { icon: Undo2, tone: 'accent' },
  restore_agent: { icon: Undo2, tone: 'accent' },
};
