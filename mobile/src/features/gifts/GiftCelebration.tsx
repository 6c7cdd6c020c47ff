import type { Gift } from '@meanwhile/contract';
import Coins from 'lucide-react-native/icons/coins';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { Glow } from '../../components/Glow';
import { Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { makeStyles } from '../../theme/makeStyles';
import { motion } from '../../theme/motion';
import { useTheme } from '../../theme/useTheme';
import { selectMyId } from '../session/sessionSlice';
import { GiftArt } from './art/GiftArt';
import { celebrations } from './celebrations';
import { Confetti } from './Confetti';
import { giftName } from './giftName';

const SHOWN_FOR_MS = 3600;

/** Plays each gift over whichever screen is open, and lets touches through. */
export function GiftCelebration(): ReactElement | null {
  const gift = useAppSelector(celebrations.selectors.current);
  return gift ? <GiftCard key={gift.id} gift={gift} /> : null;
}

function GiftCard({ gift: { giftType, sender, owner, targetKind } }: { gift: Gift }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const dispatch = useAppDispatch();
  const isMine = useAppSelector(selectMyId) === owner.id;
  const who = isMine
    ? t('gifts.received', { name: sender.displayName })
    : t('gifts.sent', { name: owner.displayName });
  const title = t('gifts.spoken', { gift: giftName(giftType, t), who });
  const presence = useSharedValue(0);
  const fadeIn = useAnimatedStyle(() => ({ opacity: presence.get() }));
  const popIn = useAnimatedStyle(() => ({
    opacity: presence.get(),
    transform: [{ scale: interpolate(presence.get(), [0, 1], [0.8, 1]) }],
  }));

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  useEffect(() => {
    presence.set(withTiming(1, motion.gentle));
    const timers = [
      setTimeout(() => presence.set(withTiming(0, motion.gentle)), SHOWN_FOR_MS),
      setTimeout(
        () => dispatch(celebrations.actions.ended()),
        SHOWN_FOR_MS + motion.gentle.duration,
      ),
    ];
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [dispatch, presence]);

  return (
    <Stack align="center" justify="center" style={[StyleSheet.absoluteFill, styles.layer]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fadeIn]} />
      <Animated.View role="status" aria-label={title} style={[styles.card, popIn]}>
        <Stack align="center" justify="center" style={styles.stage}>
          <Glow color={colors.accentFill} style={StyleSheet.absoluteFill} />
          <Confetti />
          <GiftArt animationUrl={giftType.animationUrl} size={sizes.gift.stage} isPlaying />
        </Stack>
        <Stack gutter gap="sm" align="center">
          <Stack align="center">
            <Text variant="title" align="center">
              {giftName(giftType, t)}
            </Text>
            <Text variant="strong" align="center" numberOfLines={2}>
              {who}
            </Text>
          </Stack>
          <Text variant="small" tone="muted" align="center">
            {t(`gifts.${isMine ? 'forYour' : 'forTheir'}.${targetKind}`)}
          </Text>
          <Tag
            tone="accent"
            icon={Coins}
            label={t('gifts.worth', { cost: giftType.costCredits })}
          />
        </Stack>
      </Animated.View>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  layer: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  card: {
    width: sizes.gift.card,
    paddingBottom: spacing.xl,
    borderRadius: radius.sheet,
    borderWidth: sizes.hairline,
    borderColor: colors.accentBorder,
    backgroundColor: colors.floating,
    boxShadow: `0px ${spacing.sm}px ${2 * spacing.xxl}px ${colors.halo}`,
  },
  stage: { paddingVertical: spacing.xxl },
}));
