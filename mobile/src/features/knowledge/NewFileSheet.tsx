import type { KnowledgeItem } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { RowSummary } from '../../components/RowSummary';
import { Text } from '../../components/Text';
import { FileProgress } from './FileProgress';
import { kindIcons } from './icons';
import { ItemSheet } from './ItemSheet';
import { useAddFile, type ChosenFile } from './useAddFile';

interface Props {
  chosen: ChosenFile;
  onChange(): void;
  onAdded(item: KnowledgeItem): void;
  onClose(): void;
}

/** Nothing leaves the phone until the owner has said who may hear it. */
export function NewFileSheet({ chosen, onChange, onAdded, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { progress, add } = useAddFile(chosen);
  const { name } = chosen.file;
  return (
    <ItemSheet
      kind="file"
      subject={chosen.clientId}
      title={t('studio.file.newTitle')}
      intro={
        <Card compact onPress={onChange}>
          <Row gap="sm">
            <RowSummary icon={kindIcons.file} tone="accent" title={name} />
            <Text variant="label" tone="accent">
              {t('studio.file.change')}
            </Text>
          </Row>
        </Card>
      }
      whileSaving={<FileProgress name={name} progress={progress} />}
      onSave={(fields) => add(fields).then((item) => item && onAdded(item))}
      onClose={onClose}
    />
  );
}
