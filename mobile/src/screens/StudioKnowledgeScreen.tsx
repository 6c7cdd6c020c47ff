import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../api/OfflineNotice';
import { FormScreen } from '../components/FormScreen';
import { Header } from '../components/Header';
import { KnowledgeEditor } from '../features/knowledge/KnowledgeEditor';
import type { ScreenProps } from '../navigation/routes';

export function StudioKnowledgeScreen({
  navigation,
}: ScreenProps<'StudioKnowledge'>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormScreen header={<Header title={t('studio.knowledge.title')} onBack={navigation.goBack} />}>
      <OfflineNotice message={t('studio.offline')} />
      <KnowledgeEditor />
    </FormScreen>
  );
}
