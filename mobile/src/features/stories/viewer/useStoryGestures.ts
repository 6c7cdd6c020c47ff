import { useEffect, useState } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import {
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../../theme/motion';

export type Move = 'previous' | 'next' | 'previousPerson' | 'nextPerson' | 'close';

const SLOP = 10;
const HOLD_MS = 300;
const SWIPE_DISTANCE = 80;
/** How long a flick is taken to carry on. */
const GLIDE_SECONDS = 0.1;
const BACK_SHARE = 1 / 3;
const entersFrom: Partial<Record<Move, number>> = { nextPerson: 1, previousPerson: -1 };

interface StoryGestures {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  movement: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  isHeld: boolean;
}

export function useStoryGestures(
  onMove: (move: Move) => void,
  reachedBy: Move = 'next',
): StoryGestures {
  const { width } = useWindowDimensions();
  const [isPressed, setPressed] = useState(false);
  const [isDragged, setDragged] = useState(false);
  const across = useSharedValue((entersFrom[reachedBy] ?? 0) * width);
  const down = useSharedValue(0);

  useEffect(() => across.set(withTiming(0, motion.gentle)), [across]);

  const drag = usePanGesture({
    minDistance: SLOP,
    onActivate: () => {
      'worklet';
      scheduleOnRN(setDragged, true);
    },
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      const isSideways = Math.abs(translationX) > Math.abs(translationY);
      across.set(isSideways ? translationX : 0);
      down.set(isSideways ? 0 : Math.max(translationY, 0));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      const sideways = across.get() && across.get() + velocityX * GLIDE_SECONDS;
      const downward = down.get() && down.get() + velocityY * GLIDE_SECONDS;
      if (downward > SWIPE_DISTANCE) return scheduleOnRN(onMove, 'close');
      if (Math.abs(sideways) > SWIPE_DISTANCE)
        return scheduleOnRN(onMove, sideways < 0 ? 'nextPerson' : 'previousPerson');
      across.set(withTiming(0, motion.quick));
      down.set(withTiming(0, motion.quick));
      scheduleOnRN(setDragged, false);
    },
  });

  const tap = useTapGesture({
    maxDistance: SLOP,
    maxDuration: HOLD_MS,
    onActivate: ({ x }) => {
      'worklet';
      scheduleOnRN(onMove, x < width * BACK_SHARE ? 'previous' : 'next');
    },
  });

  const hold = useLongPressGesture({
    minDuration: HOLD_MS,
    maxDistance: width,
    onActivate: () => {
      'worklet';
      scheduleOnRN(setPressed, true);
    },
    onFinalize: () => {
      'worklet';
      scheduleOnRN(setPressed, false);
    },
  });

  return {
    isHeld: isPressed || isDragged,
    gesture: useSimultaneousGestures(hold, useCompetingGestures(drag, tap)),
    movement: useAnimatedStyle<ViewStyle>(() => ({
      transform: [{ translateX: across.get() }, { translateY: down.get() }],
    })),
  };
}
