import MoveDiagonal2 from 'lucide-react-native/icons/move-diagonal-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { Icon } from '../../../components/Icon';
import { makeStyles } from '../../../theme/makeStyles';
import { useStageSize } from '../stage/useStageSize';
import { selectedLayer, type DraftProps } from './draft';
import { LayerView } from './LayerView';
import { handleOf } from './moves';
import { useGrip } from './useGrip';

const TAP_SLOP = 8;

/** The overlays of a `Stage`, which fingers or a mouse can drag, scale and turn. */
export function Canvas({ draft, dispatch }: DraftProps): ReactElement {
  const styles = useStyles();
  const stage = useStageSize();
  const grip = useGrip({ draft, dispatch });
  // Each move goes straight into the draft, so what is posted is always what is drawn.
  const gesture = useSimultaneousGestures(
    usePanGesture({
      disableReanimated: true,
      minDistance: 1,
      averageTouches: true,
      onBegin: grip.take,
      onUpdate: grip.drag,
    }),
    usePinchGesture({ disableReanimated: true, onUpdate: grip.pinch }),
    useRotationGesture({ disableReanimated: true, onUpdate: grip.twist }),
    useTapGesture({ disableReanimated: true, maxDistance: TAP_SLOP, onActivate: grip.tap }),
  );
  const selected = selectedLayer(draft);
  const handle = selected && handleOf(selected.art, selected.overlay, stage);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {draft.layers.map((layer) => (
          <LayerView
            key={layer.key}
            layer={layer}
            isSelected={layer === selected}
            dispatch={dispatch}
          />
        ))}
        {handle && (
          <View testID="overlay-handle" style={[styles.handle, { left: handle.x, top: handle.y }]}>
            <Icon icon={MoveDiagonal2} size="sm" tone="onAccent" />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  handle: {
    position: 'absolute',
    width: sizes.icon.xl,
    height: sizes.icon.xl,
    margin: -sizes.icon.xl / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: spacing.xxs,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
    cursor: 'pointer',
  },
}));
