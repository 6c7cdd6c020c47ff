import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MicIcon from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { IconButton } from '../../components/IconButton';
import { makeStyles } from '../../theme/makeStyles';
import { motion } from '../../theme/motion';
import { LOUDEST } from './levels';
import type { Mic } from './useMicButton';

const HOLD_AFTER_MS = 250;
/** A finger that wanders off the button is still holding it. */
const ANYWHERE = 1000;
const HALO_SCALE = { quiet: 1.25, growth: 0.3 };

interface Props {
  mic: Mic;
  /** What is said is written down, and no voice note is sent. */
  isDictation?: boolean;
}

export function MicButton({ mic, isDictation }: Props): ReactElement {
  const { t } = useTranslation();
  const { gate, handlers, isHeld, meter } = mic;
  const isSend = meter !== null && !isHeld;
  return (
    <View>
      {isHeld && <Halo loudness={(meter?.levels.at(-1) ?? 0) / LOUDEST} />}
      <IconButton
        {...handlers}
        icon={isSend ? ArrowUp : MicIcon}
        variant="primary"
        label={t(`${isDictation ? 'voice.dictation' : 'voice'}.${isSend ? 'send' : 'record'}`)}
        accessibilityHint={meter ? undefined : t('voice.recordHint')}
        disabled={gate.isDenied}
        cancelable={false}
        delayLongPress={HOLD_AFTER_MS}
        pressRetentionOffset={ANYWHERE}
      />
    </View>
  );
}

function Halo({ loudness }: { loudness: number }): ReactElement {
  const styles = useStyles();
  const scale = HALO_SCALE.quiet + loudness * HALO_SCALE.growth;
  const swell = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(scale, motion.press) }],
  }));
  return <Animated.View style={[styles.halo, swell]} />;
}

const useStyles = makeStyles(({ colors, radius }) => ({
  halo: { position: 'absolute', inset: 0, borderRadius: radius.pill, backgroundColor: colors.halo },
}));
