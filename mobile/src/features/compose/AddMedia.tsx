import { limits } from '@meanwhile/contract';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import type { PickedMedia } from '../../device/files';
import { formatFileSize } from '../../i18n/fileSize';
import { useWording } from '../../i18n/useWording';
import { PermissionHelp } from '../permissions/PermissionHelp';
import { usePermission, type PermissionGate } from '../permissions/usePermission';
import { postDraft, selectAttachments } from './state/postDraft';

const fits = ({ bytes = 0 }: PickedMedia): boolean => bytes <= limits.uploadBytes;

export interface Picking {
  /** The picker is open, or still reading what was picked. */
  isPicking: boolean;
  onPickingChange(isPicking: boolean): void;
}

export function AddMedia({ isPicking, onPickingChange }: Picking): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { mediaPicker } = useDevice();
  const photos = usePermission('photos');
  const camera = usePermission('camera');
  const [problem, setProblem] = useWording();
  const { length } = useAppSelector(selectAttachments);
  const room = limits.postMedia - length;

  const fromLibrary = (): Promise<PickedMedia[]> =>
    mediaPicker.pickMedia({ limit: room, kinds: ['image', 'video'] });
  const fromCamera = (): Promise<PickedMedia[]> =>
    mediaPicker.takePhoto().then((photo) => (photo ? [photo] : []));

  async function add(gate: PermissionGate, choose: () => Promise<PickedMedia[]>): Promise<void> {
    setProblem(undefined);
    onPickingChange(true);
    try {
      const picked = (await gate.ask()) ? await choose() : [];
      const attachments = picked
        .filter(fits)
        .map(({ kind, ...file }) => ({ key: uuid(), kind, file }));
      dispatch(postDraft.actions.attached(attachments));
      if (!picked.every(fits)) {
        setProblem((t) => t('compose.tooLarge', { size: formatFileSize(limits.uploadBytes, t) }));
      }
    } catch {
      setProblem((t) => t('compose.pickFailed'));
    } finally {
      onPickingChange(false);
    }
  }

  return (
    <Stack gap="sm">
      <Row wrap gap="sm">
        <Chip
          icon={Images}
          label={t('compose.library')}
          disabled={!room || isPicking || photos.isDenied}
          onPress={() => add(photos, fromLibrary)}
        />
        <Chip
          icon={Camera}
          label={t('compose.camera')}
          disabled={!room || isPicking || camera.isDenied}
          onPress={() => add(camera, fromCamera)}
        />
        {length > 0 && (
          <Text variant="caption" tone="muted">
            {t('common.counter', { length, limit: limits.postMedia })}
          </Text>
        )}
      </Row>
      <PermissionHelp gate={photos} />
      <PermissionHelp gate={camera} />
      {problem ? <Notice tone="danger" message={problem} /> : null}
    </Stack>
  );
}
