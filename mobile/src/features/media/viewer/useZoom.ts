import { useState } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../../theme/motion';

const TAPPED_SCALE = 2.5;
const LARGEST_SCALE = 5;
const TAP_SLOP = 12;
const CLOSING_DISTANCE = 120;
const CLOSING_VELOCITY = 900;

type MovingStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>;

export interface Zoom {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  /** For the picture. */
  movement: MovingStyle;
  /** For all around it, which fades as the picture is pulled away. */
  fade: MovingStyle;
  isZoomed: boolean;
  toggle(): void;
}

/** A pinch or a double tap zooms. A drag moves a zoomed picture, and pulls a whole one away. */
export function useZoom(onPulledAway: () => void): Zoom {
  const { width, height } = useWindowDimensions();
  const [isZoomed, setZoomed] = useState(false);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const pull = useSharedValue(0);

  const moveTo = (toX: number, toY: number): void => {
    'worklet';
    const overhang = (scale.get() - 1) / 2;
    x.set(clamp(toX, -overhang * width, overhang * width));
    y.set(clamp(toY, -overhang * height, overhang * height));
  };

  const toggleAt = (fromCentreX: number, fromCentreY: number): void => {
    'worklet';
    const next = scale.get() > 1 ? 1 : TAPPED_SCALE;
    scale.set(withTiming(next, motion.gentle));
    x.set(withTiming(fromCentreX * (1 - next), motion.gentle));
    y.set(withTiming(fromCentreY * (1 - next), motion.gentle));
    scheduleOnRN(setZoomed, next > 1);
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const next = clamp(scale.get() * scaleChange, 1, LARGEST_SCALE);
      const growth = next / scale.get();
      scale.set(next);
      moveTo(
        x.get() * growth + (focalX - width / 2) * (1 - growth),
        y.get() * growth + (focalY - height / 2) * (1 - growth),
      );
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setZoomed, scale.get() > 1);
    },
  });

  const drag = usePanGesture({
    maxPointers: 1,
    onUpdate: ({ changeX, changeY, translationY }) => {
      'worklet';
      if (scale.get() > 1) moveTo(x.get() + changeX, y.get() + changeY);
      else pull.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ velocityY }) => {
      'worklet';
      const isFlicked = pull.get() > 0 && velocityY > CLOSING_VELOCITY;
      if (isFlicked || pull.get() > CLOSING_DISTANCE) scheduleOnRN(onPulledAway);
      else pull.set(withTiming(0, motion.gentle));
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: TAP_SLOP,
    onActivate: (tap) => {
      'worklet';
      toggleAt(tap.x - width / 2, tap.y - height / 2);
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, drag, doubleTap),
    movement: useAnimatedStyle<ViewStyle>(() => ({
      transform: [
        { translateX: x.get() },
        { translateY: y.get() + pull.get() },
        { scale: scale.get() },
      ],
    })),
    fade: useAnimatedStyle<ViewStyle>(() => ({ opacity: 1 - pull.get() / height })),
    isZoomed,
    toggle: () => toggleAt(0, 0),
  };
}
