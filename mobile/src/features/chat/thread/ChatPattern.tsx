import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';

/** The faint dots behind the bubbles. */
export function ChatPattern(): ReactElement {
  const id = useId();
  const { colors, sizes, spacing } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={spacing.xl} height={spacing.xl} patternUnits="userSpaceOnUse">
            <Circle cx={spacing.md} cy={spacing.md} r={sizes.hairline} fill={colors.border} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
