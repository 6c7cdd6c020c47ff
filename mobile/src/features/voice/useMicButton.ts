import { useRef, useState } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Recorded } from './take';
import { useRecorder, type Recorder } from './useRecorder';

const CANCEL_DISTANCE = 110;

export interface Mic extends Pick<Recorder, 'gate' | 'meter' | 'discard'> {
  /** A finger is on the button, and lifting it finishes the recording. */
  isHeld: boolean;
  /** How far that finger has slid, from 0 to the 1 that cancels. */
  slide: SharedValue<number>;
  handlers: Pick<PressableProps, 'onLongPress' | 'onPressMove' | 'onPressOut'> & {
    onPress(): void;
  };
}

/** Hold to record and slide to cancel, or tap once to start and again to finish. */
export function useMicButton(onRecorded?: (recorded: Recorded) => void): Mic {
  const { gate, meter, start, finish, discard } = useRecorder();
  const [isHeld, setHeld] = useState(false);
  const heldAtX = useRef<number | null>(null);
  const slide = useSharedValue(0);

  async function handOver(): Promise<void> {
    const recorded = await finish();
    if (recorded) onRecorded?.(recorded);
  }

  function holdAt(x: number | null): void {
    heldAtX.current = x;
    slide.set(0);
    setHeld(x !== null);
  }

  const handlers = {
    onPress(): void {
      holdAt(null);
      void (meter ? handOver() : start());
    },
    onLongPress({ nativeEvent }: GestureResponderEvent): void {
      holdAt(nativeEvent.pageX);
      void start();
    },
    onPressMove({ nativeEvent }: GestureResponderEvent): void {
      if (heldAtX.current === null) return;
      const progress = Math.max(0, heldAtX.current - nativeEvent.pageX) / CANCEL_DISTANCE;
      if (progress < 1) return slide.set(progress);
      holdAt(null);
      discard();
    },
    onPressOut(): void {
      if (heldAtX.current === null) return;
      holdAt(null);
      void handOver();
    },
  };

  return { gate, meter, discard, isHeld: isHeld && meter !== null, slide, handlers };
}
