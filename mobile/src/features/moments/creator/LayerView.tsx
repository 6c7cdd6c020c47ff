import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { makeStyles } from '../../../theme/makeStyles';
import { spacing } from '../../../theme/tokens';
import { OverlayArt } from '../stage/OverlayArt';
import { overlayFrame, placedAt } from '../stage/placement';
import { useStageSize } from '../stage/useStageSize';
import { change, type DraftProps, type Layer } from './draft';

/** What a screen reader offers in place of the gestures. */
const nudges = [
  { name: 'up', move: { y: -0.1 } },
  { name: 'down', move: { y: 0.1 } },
  { name: 'left', move: { x: -0.1 } },
  { name: 'right', move: { x: 0.1 } },
  { name: 'larger', move: { scale: 1.25 } },
  { name: 'smaller', move: { scale: 0.8 } },
  { name: 'turn', move: { rotation: 15 } },
] as const;

interface Props extends Pick<DraftProps, 'dispatch'> {
  layer: Layer;
  isSelected: boolean;
}

export const LayerView = memo(function LayerView({
  layer: { key, overlay },
  isSelected,
  dispatch,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const stage = useStageSize();
  return (
    <View style={[overlayFrame, placedAt(overlay, stage)]}>
      <Pressable
        role="button"
        aria-label={
          overlay.kind === 'text' ? overlay.text : t(`momentCreator.sticker.${overlay.stickerId}`)
        }
        accessibilityActions={nudges.map(({ name }) => ({
          name,
          label: t(`momentCreator.nudge.${name}`),
        }))}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          dispatch(change.selected(key));
          dispatch(change.nudged(nudges.find(({ name }) => name === actionName)?.move ?? {}));
        }}
        onPress={() => dispatch(change.selected(key))}
        onLayout={({ nativeEvent: { layout } }) =>
          dispatch(change.measured({ key, art: { width: layout.width, height: layout.height } }))
        }
      >
        <OverlayArt overlay={overlay} />
        {isSelected && (
          <View style={[styles.outline, { borderWidth: spacing.xxs / overlay.scale }]} />
        )}
      </Pressable>
    </View>
  );
});

const useStyles = makeStyles(({ colors, radius }) => ({
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.row,
    borderColor: colors.onAccent,
    pointerEvents: 'none',
  },
}));
