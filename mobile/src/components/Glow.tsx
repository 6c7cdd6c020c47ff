import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

interface Props {
  color: string;
  /** Where the glow lies within its parent. It is brightest at the centre of that box. */
  style: StyleProp<ViewStyle>;
}

export function Glow({ color, style }: Props): ReactElement {
  const id = useId();
  return (
    <View aria-hidden style={[styles.glow, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={id}>
            <Stop offset={0} stopColor={color} />
            <Stop offset={0.4} stopColor={color} stopOpacity={0.55} />
            <Stop offset={0.72} stopColor={color} stopOpacity={0.15} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ glow: { position: 'absolute', pointerEvents: 'none' } });
