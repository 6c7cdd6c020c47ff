import { BlurView } from '@sbaiahmed1/react-native-blur';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BlurProps } from '../views';

export function Blur({ amount }: BlurProps): ReactElement {
  return <BlurView blurType="dark" blurAmount={amount} style={StyleSheet.absoluteFill} />;
}
