import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import type { CameraProps } from '../../device/camera';
import { useDevice } from '../../device/DeviceContext';
import { PermissionSheet } from '../permissions/PermissionSheet';
import type { Lens } from './useLens';

interface Props extends Pick<CameraProps, 'ref' | 'mode'> {
  lens: Lens;
  /** Keeps the camera on until an interrupted recording is saved. */
  isInUse: boolean;
}

/** The live picture, or why there is none. */
export function Viewfinder({ lens, isInUse, ...camera }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { Camera } = useDevice();

  if (lens.camera.isDenied) {
    return (
      <>
        <EmptyState
          icon={CameraOff}
          title={t('camera.deniedTitle')}
          message={t('camera.deniedMessage')}
          action={{ label: t('permissions.settings'), onPress: lens.camera.openSettings }}
        />
        <PermissionSheet gate={lens.camera} />
      </>
    );
  }
  if (lens.status === 'unavailable') {
    return (
      <EmptyState
        icon={CameraOff}
        title={t('camera.noCameraTitle')}
        message={t('camera.noCameraMessage')}
        action={{ label: t('common.tryAgain'), onPress: () => lens.setStatus('starting') }}
      />
    );
  }
  if (!lens.isOpen && !isInUse) return null;
  return <Camera key={lens.session} {...camera} facing={lens.facing} onStatus={lens.setStatus} />;
}
