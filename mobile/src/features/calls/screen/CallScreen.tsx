import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Tag } from '../../../components/Tag';
import { useDevice } from '../../../device/DeviceContext';
import { makeStyles } from '../../../theme/makeStyles';
import { modeIcons } from '../modeIcons';
import { isOver, offersAnotherTry, type CallView } from '../state/callView';
import { useSwitchboard } from '../useSwitchboard';
import { AnswerControls } from './AnswerControls';
import { CallerGlow } from './CallerGlow';
import { CallStatus } from './CallStatus';
import { ClosingControls } from './ClosingControls';
import { ControlTray } from './ControlTray';
import { SelfView } from './SelfView';

const LINGER_MS = 4000;

export function CallScreen({ view }: { view: CallView }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { StreamView } = useDevice().calling;
  const { dismiss } = useSwitchboard();
  const { mode, phase, theirs, theirStream } = view;
  const picture = phase === 'connected' && theirs.isCameraOn ? theirStream : undefined;
  const closesItself = isOver(view) && !offersAnotherTry(view) && phase !== 'failed';
  const Controls = isOver(view)
    ? ClosingControls
    : phase === 'incoming'
      ? AnswerControls
      : ControlTray;

  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (!closesItself) return;
    const linger = setTimeout(dismiss, LINGER_MS);
    return () => clearTimeout(linger);
  }, [closesItself, dismiss]);

  return (
    <View style={styles.screen}>
      {picture && <StreamView stream={picture} />}
      <Stack grow style={[styles.content, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Row align="flex-start" justify="space-between" gap="md" style={styles.top}>
          {picture ? (
            <View style={styles.plate}>
              <CallStatus view={view} isCompact />
            </View>
          ) : (
            <Tag icon={modeIcons[mode]} label={t(`calls.mode.${mode}`)} />
          )}
          <SelfView view={view} />
        </Row>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.middle}>
          {!picture && (
            <>
              <CallerGlow view={view} />
              <CallStatus view={view} />
            </>
          )}
        </ScrollView>
        <Controls view={view} />
      </Stack>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { padding: spacing.md },
  top: {
    position: 'absolute',
    zIndex: 1,
    top: spacing.md,
    left: spacing.gutter,
    right: spacing.gutter,
  },
  plate: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.row,
    backgroundColor: colors.scrim,
  },
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
}));
