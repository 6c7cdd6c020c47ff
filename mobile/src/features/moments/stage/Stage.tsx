import type { FilterId } from '@meanwhile/contract';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterLayer } from './FilterLayer';
import { fitStage } from './geometry';
import { useRoom } from './useRoom';
import { StageSizeContext } from './useStageSize';

interface Props {
  /** The clip or its poster, which should cover the stage. */
  picture: ReactNode;
  filter?: FilterId | null;
  /** The overlays, which lie over the filter. They may call `useStageSize`. */
  children?: ReactNode;
}

/** The 9:16 surface of both the creator and the player, as large as fits whole in its parent. */
export function Stage({ picture, filter, children }: Props): ReactElement {
  const [room, measure] = useRoom();
  const size = useMemo(() => room && fitStage(room), [room]);
  return (
    <View onLayout={measure} style={styles.room}>
      {size && (
        <View testID="stage" style={[styles.stage, size]}>
          {picture}
          <FilterLayer filter={filter} />
          <StageSizeContext value={size}>{children}</StageSizeContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  stage: { overflow: 'hidden' },
});
