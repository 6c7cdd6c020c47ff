import { useLayoutEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../../theme/motion';
import { draggedTo, pagesTurned, SLOP } from '../../media/paging';

interface Pages {
  page: number;
  count: number;
  height: number;
  onTurn(page: number): void;
}

interface Pager {
  drag: ReturnType<typeof usePanGesture>;
  movement: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  turnBy(step: number): void;
}

/** An upright drag turns one page. `onTurn` comes as the finger lifts, before the page settles. */
export function usePager({ page, count, height, onTurn }: Pages): Pager {
  const resting = useSharedValue(page);
  const position = useSharedValue(page);

  // The page also changes without a turn, when the list above it grows or shrinks.
  useLayoutEffect(() => {
    if (resting.get() === page) return;
    resting.set(page);
    position.set(page);
  }, [page, position, resting]);

  const turnBy = (step: number): void => {
    'worklet';
    const next = clamp(resting.get() + step, 0, count - 1);
    resting.set(next);
    position.set(withTiming(next, motion.gentle));
    scheduleOnRN(onTurn, next);
  };

  const drag = usePanGesture({
    activeOffsetY: [-SLOP, SLOP],
    onUpdate: ({ translationY }) => {
      'worklet';
      position.set(draggedTo(resting.get() - translationY / height, count));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      turnBy(pagesTurned(translationY, velocityY, height));
    },
  });

  return {
    drag,
    turnBy,
    movement: useAnimatedStyle<ViewStyle>(() => ({
      transform: [{ translateY: -position.get() * height }],
    })),
  };
}
