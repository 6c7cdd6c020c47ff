import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type GestureResponderEvent,
} from 'react-native';
import { clamp } from 'react-native-reanimated';
import { sizes } from '../theme/tokens';

const steps = [{ name: 'increment' }, { name: 'decrement' }];

interface Props extends AccessibilityProps {
  children: ReactNode;
  /** A screen reader's swipe up or down. */
  onStep(direction: 1 | -1): void;
  onDrag(fraction: number): void;
  onRelease?(fraction: number): void;
  onCancel?(): void;
}

/** Tells where a finger is along its width, from 0 to 1. Its children draw the track. */
export function Slider({
  children,
  onStep,
  onDrag,
  onRelease,
  onCancel,
  ...spoken
}: Props): ReactElement {
  const width = useRef(1);
  const fractionAt = ({ nativeEvent }: GestureResponderEvent): number =>
    clamp(nativeEvent.locationX / width.current, 0, 1);

  return (
    <View
      {...spoken}
      accessible
      role="slider"
      accessibilityActions={steps}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => onDrag(fractionAt(event))}
      onResponderMove={(event) => onDrag(fractionAt(event))}
      onResponderRelease={(event) => onRelease?.(fractionAt(event))}
      onResponderTerminate={onCancel}
      style={styles.target}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, height: sizes.touch, justifyContent: 'center' },
});
