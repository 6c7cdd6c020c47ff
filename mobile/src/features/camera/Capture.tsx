import Images from 'lucide-react-native/icons/images';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Segmented } from '../../components/Segmented';
import { Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import type { CameraHandle, CameraMode } from '../../device/camera';
import { formatDuration } from '../../i18n/dates';
import { sizes, spacing } from '../../theme/tokens';
import { TallFrame } from '../media/TallFrame';
import { PermissionHelp } from '../permissions/PermissionHelp';
import { DarkScreen } from './DarkScreen';
import { Shutter } from './Shutter';
import { useCapture, type CaptureRules } from './useCapture';
import { useLens } from './useLens';
import { Viewfinder } from './Viewfinder';

interface Props extends CaptureRules {
  onClose(): void;
}

/** A whole screen that takes a photo, records a clip, or picks either from the library. */
export function Capture({ onClose, ...rules }: Props): ReactElement {
  const { t } = useTranslation();
  const { modes, minSeconds: min, maxSeconds: max } = rules;
  const [mode, setMode] = useState<CameraMode>(modes[0] ?? 'photo');
  const camera = useRef<CameraHandle>(null);
  const lens = useLens(mode);
  const capture = useCapture(camera, rules);
  const { elapsedMs = 0, isBusy } = capture;
  const isRecording = capture.elapsedMs !== undefined;
  const action = mode === 'photo' ? 'takePhoto' : isRecording ? 'stop' : 'record';

  return (
    <DarkScreen>
      <TallFrame>
        <Viewfinder ref={camera} mode={mode} lens={lens} isInUse={isBusy} />
        <Row justify="space-between" style={styles.top}>
          <IconButton icon={X} label={t('common.close')} disabled={isRecording} onPress={onClose} />
          {mode === 'video' && (
            <View role={isRecording ? 'timer' : undefined}>
              <Tag
                tone={isRecording ? 'danger' : 'default'}
                label={isRecording ? formatDuration(elapsedMs) : t('camera.length', { min, max })}
              />
            </View>
          )}
          <View style={styles.balance} />
        </Row>
        <Stack gap="md" style={styles.bottom}>
          {mode === 'video' && <PermissionHelp gate={lens.microphone} />}
          <PermissionHelp gate={capture.photos} />
          {capture.problem ? <Notice tone="danger" message={capture.problem} /> : null}
          <Row justify="space-around">
            <IconButton
              icon={Images}
              label={t('camera.library')}
              disabled={isBusy || capture.photos.isDenied}
              onPress={capture.pick}
            />
            <Shutter
              action={action}
              progress={elapsedMs / (max * 1000)}
              disabled={isRecording ? !capture.canStop : isBusy || lens.status !== 'ready'}
              onPress={capture[action]}
            />
            <IconButton
              icon={SwitchCamera}
              label={t('camera.flip')}
              disabled={isBusy || !lens.isOpen}
              onPress={lens.flip}
            />
          </Row>
        </Stack>
      </TallFrame>
      {modes.length > 1 && (
        <View aria-hidden={isRecording} style={[styles.modes, isRecording && styles.hidden]}>
          <Segmented<CameraMode>
            label={t('camera.mode')}
            options={modes.map((value) => ({ value, label: t(`camera.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
        </View>
      )}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  top: { position: 'absolute', top: spacing.md, left: spacing.md, right: spacing.md },
  balance: { width: sizes.touch },
  bottom: { position: 'absolute', bottom: spacing.xl, left: spacing.md, right: spacing.md },
  modes: { alignSelf: 'center', width: '60%', paddingVertical: spacing.md },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
