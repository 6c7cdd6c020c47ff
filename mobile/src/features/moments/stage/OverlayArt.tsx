import type { Overlay } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { overlayColors } from '../../../theme/momentColors';
import { radius, spacing, typography } from '../../../theme/tokens';
import { REFERENCE } from './geometry';
import { Sticker } from './Sticker';

const STICKER_SIZE = 96;

/** An overlay before it is placed. Its text is part of the picture, so it ignores the phone's text size. */
export function OverlayArt({ overlay }: { overlay: Overlay }): ReactElement {
  if (overlay.kind === 'sticker') return <Sticker id={overlay.stickerId} size={STICKER_SIZE} />;

  const { text, hasBackdrop } = overlay;
  const { color, opposite } = overlayColors[overlay.color];
  return (
    <View style={[styles.plate, hasBackdrop && { backgroundColor: color }]}>
      <Text
        allowFontScaling={false}
        textBreakStrategy="simple"
        style={[styles.text, { color: hasBackdrop ? opposite : color }]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    maxWidth: REFERENCE.width - 2 * spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.row,
  },
  text: { ...typography.title, textAlign: 'center', userSelect: 'none' },
});
