import type { KnowledgeItem } from '@meanwhile/contract';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useToast } from '../../components/useToast';
import { useDevice } from '../../device/DeviceContext';
import { FilePreview } from './FilePreview';
import { ItemTags } from './ItemTags';
import { NewFileSheet } from './NewFileSheet';
import type { ChosenFile } from './useAddFile';

export function AddFileButton(): ReactElement {
  const { t } = useTranslation();
  const { documentPicker } = useDevice();
  const toast = useToast();
  const [chosen, setChosen] = useState<ChosenFile>();
  const [added, setAdded] = useState<KnowledgeItem | null>(null);
  const closePreview = (): void => setAdded(null);

  async function choose(): Promise<void> {
    try {
      const file = await documentPicker.pickDocument();
      if (file) setChosen({ file, clientId: uuid() });
    } catch {
      toast.error(t('studio.file.notOpened'));
    }
  }

  return (
    <>
      <Button
        grow
        variant="secondary"
        icon={FileUp}
        label={t('studio.knowledge.addFile')}
        onPress={choose}
      />
      {chosen && (
        <NewFileSheet
          chosen={chosen}
          onChange={choose}
          onAdded={setAdded}
          onClose={() => setChosen((open) => (open === chosen ? undefined : open))}
        />
      )}
      {added && !chosen && (
        <Sheet
          visible
          title={t('studio.file.addedTitle')}
          onClose={closePreview}
          footer={<Button label={t('common.done')} onPress={closePreview} />}
        >
          <Text variant="strong">{added.title}</Text>
          <ItemTags item={added} />
          <FilePreview text={added.text} />
        </Sheet>
      )}
    </>
  );
}
