import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';

const settle = { easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.System };

/** Timings for `withTiming`. Each jumps to its end when the phone asks for less motion. */
export const motion = {
  press: { ...settle, duration: 90 },
  quick: { ...settle, duration: 160 },
  gentle: { ...settle, duration: 260 },
  burst: { ...settle, duration: 1400 },
  pulse: { ...settle, duration: 800, easing: Easing.inOut(Easing.quad) },
} satisfies Record<string, WithTimingConfig>;
