import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { useDevice } from '../../device/DeviceContext';
import { useIsNarrow } from '../../theme/useIsNarrow';
import { PermissionHelp } from '../permissions/PermissionHelp';
import { usePermission } from '../permissions/usePermission';
import type { AvatarUpload } from './useAvatarUpload';

export function PhotoButtons({ upload }: { upload: AvatarUpload }): ReactElement {
  const { t } = useTranslation();
  const { mediaPicker } = useDevice();
  const isNarrow = useIsNarrow();
  const photos = usePermission('photos');
  const camera = usePermission('camera');
  const { progress, reason } = upload;
  const isUploading = progress !== null;

  return (
    <Stack gap="md">
      <Row gap="sm" wrap>
        <Button
          label={t('onboarding.account.choosePhoto')}
          icon={isNarrow ? undefined : ImageIcon}
          variant="secondary"
          compact
          disabled={isUploading || photos.isDenied}
          onPress={() => upload.start(photos, () => mediaPicker.pickPhoto())}
          style={styles.button}
        />
        <Button
          label={t('onboarding.account.takePhoto')}
          icon={isNarrow ? undefined : Camera}
          variant="secondary"
          compact
          disabled={isUploading || camera.isDenied}
          onPress={() => upload.start(camera, () => mediaPicker.takePhoto())}
          style={styles.button}
        />
      </Row>
      {isUploading && <ProgressBar label={t('onboarding.account.uploading')} value={progress} />}
      {reason ? <Notice tone="danger" message={reason} /> : null}
      <PermissionHelp gate={photos} />
      <PermissionHelp gate={camera} />
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
