import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../theme/motion';

const CLOSING_DISTANCE = 80;
const CLOSING_VELOCITY = 800;

interface SheetDrag {
  /** How far down the sheet has been pulled. */
  pull: SharedValue<number>;
  drag: PanGesture;
}

export function useSheetDrag(onClose: () => void): SheetDrag {
  const pull = useSharedValue(0);

  const drag = usePanGesture({
    onUpdate: ({ translationY }) => {
      'worklet';
      pull.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      if (translationY > CLOSING_DISTANCE || velocityY > CLOSING_VELOCITY) scheduleOnRN(onClose);
      // It settles back either way, since its owner may ask a question instead of closing it.
      pull.set(withTiming(0, motion.gentle));
    },
  });

  return { pull, drag };
}
