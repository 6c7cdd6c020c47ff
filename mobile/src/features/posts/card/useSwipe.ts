import { useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../../theme/motion';

const SLOP = 10;
/** How long a flick is taken to carry on. */
const GLIDE_SECONDS = 0.2;
const TURNING_SHARE = 0.2;
const OVERPULL_SHARE = 0.08;

interface Swipe {
  page: number;
  gesture: ReturnType<typeof useCompetingGestures>;
  movement: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  measure(event: LayoutChangeEvent): void;
  turnTo(page: number): void;
}

/** A sideways drag turns one page. An upright one is left to the list, and neither is a tap. */
export function useSwipe(pages: number, onTap: (page: number) => void): Swipe {
  const [page, setPage] = useState(0);
  const width = useSharedValue(1);
  const resting = useSharedValue(0);
  const position = useSharedValue(0);

  const turnTo = (wanted: number): void => {
    'worklet';
    const next = clamp(wanted, 0, pages - 1);
    resting.set(next);
    position.set(withTiming(next, motion.gentle));
    scheduleOnRN(setPage, next);
  };

  const drag = usePanGesture({
    enabled: pages > 1,
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onUpdate: ({ translationX }) => {
      'worklet';
      const dragged = resting.get() - translationX / width.get();
      position.set(clamp(dragged, -OVERPULL_SHARE, pages - 1 + OVERPULL_SHARE));
    },
    onDeactivate: ({ translationX, velocityX }) => {
      'worklet';
      const travel = -(translationX + velocityX * GLIDE_SECONDS) / width.get();
      turnTo(resting.get() + (Math.abs(travel) > TURNING_SHARE ? Math.sign(travel) : 0));
    },
  });

  const tap = useTapGesture({
    maxDistance: SLOP,
    onActivate: () => {
      'worklet';
      scheduleOnRN(onTap, resting.get());
    },
  });

  return {
    page,
    turnTo,
    gesture: useCompetingGestures(drag, tap),
    movement: useAnimatedStyle<ViewStyle>(() => ({
      transform: [{ translateX: -position.get() * width.get() }],
    })),
    measure: ({ nativeEvent }) => width.set(nativeEvent.layout.width),
  };
}
