import type { FilterId } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../../device/DeviceContext';
import { filterLayers } from '../../../theme/momentColors';

/** Fills its parent. It uses no blend mode or colour matrix, which each platform draws its own way. */
export function FilterLayer({ filter }: { filter?: FilterId | null }): ReactElement {
  const { Gradient } = useDevice();
  const layers = filter ? filterLayers[filter] : [];
  return (
    <>
      {layers.map((colors, index) => (
        <Gradient key={index} colors={colors} style={styles.layer} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
