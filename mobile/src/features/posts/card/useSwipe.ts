import { useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../../theme/motion';
import { draggedTo, pagesTurned, SLOP } from '../../media/paging';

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
      position.set(draggedTo(resting.get() - translationX / width.get(), pages));
    },
    onDeactivate: ({ translationX, velocityX }) => {
      'worklet';
      turnTo(resting.get() + pagesTurned(translationX, velocityX, width.get()));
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
