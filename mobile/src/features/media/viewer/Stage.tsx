import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { Zoom } from './useZoom';

interface Props {
  label: string;
  zoom: Zoom;
  children: ReactNode;
}

/** Touches are read on a layer that stays still, so that zooming does not shift their coordinates. */
export function Stage({ label, zoom, children }: Props): ReactElement {
  return (
    <GestureDetector gesture={zoom.gesture}>
      <View collapsable={false} style={styles.still}>
        <Animated.View
          accessible
          role="img"
          aria-label={label}
          style={[styles.moving, zoom.movement]}
        >
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ still: { flex: 1, overflow: 'hidden' }, moving: { flex: 1 } });
