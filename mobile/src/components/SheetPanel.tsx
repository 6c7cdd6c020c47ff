import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/makeStyles';
import { Stack } from './Stack';
import { Text } from './Text';
import { useArrival } from './useArrival';
import { useSheetDrag } from './useSheetDrag';

export interface SheetPanelProps {
  title?: string;
  /** Pinned under the content that scrolls. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  onClose(): void;
  children?: ReactNode;
}

export function SheetPanel({
  title,
  footer,
  scrollRef,
  onClose,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const arrival = useArrival();
  const { pull, drag } = useSheetDrag(onClose);
  const fade = useAnimatedStyle(() => ({ opacity: arrival.get() }));
  const slide = useAnimatedStyle(() => ({
    transform: [
      { translateY: `${(1 - arrival.get()) * 100}%` as const },
      { translateY: pull.get() },
    ],
  }));

  return (
    <GestureHandlerRootView style={styles.fill}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fade]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={[styles.outside, { marginTop: insets.top }]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, { paddingBottom: insets.bottom }, slide]}
        >
          <GestureDetector gesture={drag}>
            <View style={styles.grip}>
              <View style={styles.handle} />
              {title ? (
                <Text role="heading" variant="heading" numberOfLines={3}>
                  {title}
                </Text>
              ) : null}
            </View>
          </GestureDetector>
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? (
            <Stack gap="sm" gutter style={styles.footer}>
              {footer}
            </Stack>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  outside: { flexGrow: 1, minHeight: sizes.touch, outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: `0px 0px 0px ${sizes.hairline}px ${colors.border}`,
  },
  grip: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  content: { gap: spacing.sm, padding: spacing.gutter, paddingTop: spacing.xs },
  footer: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
}));
