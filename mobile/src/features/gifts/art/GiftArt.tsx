import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import type { Drawing } from './drawing';
import { crown, rocket, trophy } from './grandGifts';
import { MovingPart } from './MovingPart';
import { balloons, cake, lantern } from './partyGifts';
import { coffee, heart, sunflower } from './smallGifts';

const drawings: Record<string, Drawing> = {
  'bundled:heart': heart,
  'bundled:coffee': coffee,
  'bundled:sunflower': sunflower,
  'bundled:balloons': balloons,
  'bundled:cake': cake,
  'bundled:lantern': lantern,
  'bundled:trophy': trophy,
  'bundled:rocket': rocket,
  'bundled:crown': crown,
};

interface Props {
  animationUrl: string;
  size: number;
  isPlaying: boolean;
}

/** A gift that is newer than the app is drawn as the heart. */
export function GiftArt({ animationUrl, size, isPlaying }: Props): ReactElement {
  const { loopMs, parts } = drawings[animationUrl] ?? heart;
  const isMoving = !useReducedMotion() && isPlaying;
  const progress = useSharedValue(0);

  useEffect(() => {
    if (!isMoving) return;
    progress.set(withRepeat(withTiming(1, { duration: loopMs, easing: Easing.linear }), -1));
    return () => progress.set(0);
  }, [isMoving, loopMs, progress]);

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {parts.map((part, index) => (
        <MovingPart key={index} part={part} size={size} progress={progress} />
      ))}
    </View>
  );
}
