import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { valueAt, type Part } from './drawing';

interface Props {
  part: Part;
  size: number;
  progress: SharedValue<number>;
}

export function MovingPart({ part, size, progress }: Props): ReactElement {
  const { shape, parts, pivot = [50, 50], x, y, turn, scale, stretch, opacity } = part;
  const pose = useAnimatedStyle(() => {
    const now = progress.get();
    return {
      opacity: valueAt(opacity ?? [1], now),
      transform: [
        { translateX: (valueAt(x ?? [0], now) * size) / 100 },
        { translateY: (valueAt(y ?? [0], now) * size) / 100 },
        { rotate: `${valueAt(turn ?? [0], now)}deg` },
        { scale: valueAt(scale ?? [1], now) },
        { scaleY: valueAt(stretch ?? [1], now) },
      ],
    };
  });
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { transformOrigin: `${pivot[0]}% ${pivot[1]}%` }, pose]}
    >
      {shape && (
        <Svg width={size} height={size} viewBox="0 0 100 100">
          {shape}
        </Svg>
      )}
      {parts?.map((inner, index) => (
        <MovingPart key={index} part={inner} size={size} progress={progress} />
      ))}
    </Animated.View>
  );
}
