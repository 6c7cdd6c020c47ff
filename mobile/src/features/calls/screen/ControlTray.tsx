import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { useToast } from '../../../components/useToast';
import { makeStyles } from '../../../theme/makeStyles';
import type { CallView } from '../state/callView';
import { useSwitchboard } from '../useSwitchboard';
import { RoundControl } from './RoundControl';

export function ControlTray({ view: { mode, mine, myStream } }: { view: CallView }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const toast = useToast();
  const { session } = useSwitchboard();

  function flip(): void {
    session()
      ?.flipCamera()
      .catch(() => toast.error(t('calls.noOtherCamera')));
  }

  return (
    <Row style={styles.tray}>
      <RoundControl
        icon={mine.isMuted ? MicOff : Mic}
        label={t('calls.mute')}
        isOn={mine.isMuted}
        disabled={!myStream}
        onPress={() => session()?.toggle('isMuted')}
      />
      {mode === 'video' && (
        <>
          <RoundControl
            icon={mine.isCameraOn ? Video : VideoOff}
            label={t('calls.camera')}
            isOn={mine.isCameraOn}
            disabled={!myStream}
            onPress={() => session()?.toggle('isCameraOn')}
          />
          <RoundControl
            icon={SwitchCamera}
            label={t('calls.flip')}
            disabled={!myStream || !mine.isCameraOn}
            onPress={flip}
          />
        </>
      )}
      <RoundControl
        icon={Volume2}
        label={t('calls.speaker')}
        isOn={mine.isSpeakerOn}
        disabled={!myStream}
        onPress={() => session()?.toggle('isSpeakerOn')}
      />
      <RoundControl
        icon={PhoneOff}
        label={t('calls.end')}
        fill="hangUp"
        onPress={() => session()?.hangUp()}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, floatingShadow, radius, sizes, spacing }) => ({
  tray: {
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radius.sheet,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.floating,
    boxShadow: floatingShadow,
  },
}));
