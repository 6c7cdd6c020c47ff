import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDuration } from '../../i18n/dates';
import { makeStyles } from '../../theme/makeStyles';
import { spacing } from '../../theme/tokens';
import { latest } from './levels';
import type { Meter } from './take';
import type { Mic } from './useMicButton';
import { Waveform } from './Waveform';

const HINT_TRAVEL = spacing.md;

/** Takes the text field's place while there is a recording in hand. */
export function RecordingStrip({ mic, meter }: { mic: Mic; meter: Meter }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row grow gap="sm" style={[styles.strip, mic.isHeld && styles.held]}>
      {!mic.isHeld && (
        <IconButton
          icon={Trash}
          variant="danger"
          label={t('voice.discard')}
          onPress={mic.discard}
        />
      )}
      {!meter.halt && <View style={styles.light} />}
      <View accessible role="timer" accessibilityHint={t('voice.timer')}>
        <Text variant="label" style={styles.time}>
          {formatDuration(meter.elapsedMs)}
        </Text>
      </View>
      <Stack grow>
        <Waveform tone="accent" levelsFor={(count) => latest(meter.levels, count)} />
      </Stack>
      {mic.isHeld && <CancelHint slide={mic.slide} />}
    </Row>
  );
}

function CancelHint({ slide }: Pick<Mic, 'slide'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const follow = useAnimatedStyle(() => ({
    opacity: 1 - slide.get(),
    transform: [{ translateX: -slide.get() * HINT_TRAVEL }],
  }));
  return (
    <Animated.View style={[styles.hint, follow]}>
      <Icon icon={ChevronLeft} size="sm" tone="muted" />
      <Text variant="small" tone="muted" numberOfLines={1}>
        {t('voice.slideToCancel')}
      </Text>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes }) => ({
  strip: { minHeight: sizes.touch, userSelect: 'none' },
  held: { paddingLeft: spacing.md, paddingRight: spacing.sm },
  light: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
  time: { fontVariant: ['tabular-nums'] },
  hint: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
}));
