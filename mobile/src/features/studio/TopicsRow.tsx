import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavRow } from '../../components/NavRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function TopicsRow({ topics }: { topics: string[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <NavRow
      icon={MessageCircleOff}
      title={t('studio.topics.title')}
      subtitle={t('studio.topics.count', { count: topics.length })}
      onPress={() => navigation.navigate('StudioTopics')}
    />
  );
}
