import { BlurView } from '@sbaiahmed1/react-native-blur';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { themes } from '../../theme/theme';
import type { BlurProps } from '../views';

export function Blur({ amount }: BlurProps): ReactElement {
  return (
    <BlurView
      blurType="dark"
      blurAmount={amount}
      // White by default, under the light text that sits on it.
      reducedTransparencyFallbackColor={themes.dark.colors.background}
      style={StyleSheet.absoluteFill}
    />
  );
}
