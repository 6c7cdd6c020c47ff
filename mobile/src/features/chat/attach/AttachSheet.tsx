import { limits } from '@meanwhile/contract';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { SheetRow } from '../../../components/SheetRow';
import { useDevice } from '../../../device/DeviceContext';
import type { PickedMedia } from '../../../device/files';
import { formatFileSize } from '../../../i18n/fileSize';
import { useWording } from '../../../i18n/useWording';
import { PermissionHelp } from '../../permissions/PermissionHelp';
import type { PermissionGate } from '../../permissions/usePermission';
import type { MessageContent } from '../state/chatThunks';

const MOST_AT_ONCE = 10;

export type Attachment = Omit<MessageContent, 'conversationId'>;

interface Props {
  gates: Record<'photos' | 'camera' | 'location', PermissionGate>;
  onSend(attachments: Attachment[]): void;
  onLocate(): void;
  onClose(): void;
}

const isTooLarge = ({ bytes = 0 }: PickedMedia): boolean => bytes > limits.uploadBytes;
const toAttachment = ({ kind, ...file }: PickedMedia): Attachment => ({ kind, file });

/** It stays open under a system picker, which iOS cannot present from a sheet that is leaving. */
export function AttachSheet({ gates, onSend, onLocate, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { mediaPicker, documentPicker } = useDevice();
  const [failure, setFailure] = useWording();
  const bounds = { most: MOST_AT_ONCE, size: formatFileSize(limits.uploadBytes, t) };

  async function fromLibrary(): Promise<void> {
    const picked = await mediaPicker.pickMedia({ limit: MOST_AT_ONCE, kinds: ['image', 'video'] });
    if (picked.some(isTooLarge)) setFailure((t) => t('chat.attach.tooLarge', bounds));
    else if (picked.length) onSend(picked.map(toAttachment));
  }

  async function fromCamera(): Promise<void> {
    const photo = await mediaPicker.takePhoto();
    if (photo) onSend([toAttachment(photo)]);
  }

  async function fromFiles(): Promise<void> {
    const file = await documentPicker.pickDocument();
    if (file) onSend([{ kind: 'file', file }]);
  }

  async function attempt(choose: () => Promise<void> | void, gate?: PermissionGate): Promise<void> {
    setFailure(undefined);
    try {
      if (!gate || (await gate.ask())) await choose();
    } catch {
      setFailure((t) => t('chat.attach.failed'));
    }
  }

  const sources = [
    { name: 'library', icon: Images, gate: gates.photos, choose: fromLibrary },
    { name: 'camera', icon: Camera, gate: gates.camera, choose: fromCamera },
    { name: 'file', icon: FileText, gate: undefined, choose: fromFiles },
    { name: 'location', icon: MapPin, gate: gates.location, choose: onLocate },
  ] as const;

  return (
    <Sheet visible title={t('chat.attach.title')} onClose={onClose}>
      {sources.map(({ name, icon, gate, choose }) => (
        <SheetRow
          key={name}
          icon={icon}
          tone="accent"
          title={t(`chat.attach.${name}`)}
          subtitle={t(`chat.attach.${name}Hint`, bounds)}
          disabled={gate?.isDenied}
          onPress={() => attempt(choose, gate)}
        />
      ))}
      {Object.values(gates).map((gate) => (
        <PermissionHelp key={gate.permission} gate={gate} />
      ))}
      {failure ? <Notice tone="danger" message={failure} /> : null}
    </Sheet>
  );
}
