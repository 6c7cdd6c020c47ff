import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { motion } from '../theme/motion';

/** Runs from 0 to 1 when the component appears. */
export function useArrival(): SharedValue<number> {
  const arrival = useSharedValue(0);
  useEffect(() => {
    arrival.set(withTiming(1, motion.gentle));
  }, [arrival]);
  return arrival;
}
