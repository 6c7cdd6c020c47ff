import { useTranslation } from 'react-i18next';
import { useListKnowledgeInfiniteQuery } from './knowledgeApi';

/** How much the Digital Self knows, in a few words. */
export function useKnowledgeSummary(): string {
  const { t } = useTranslation();
  const usage = useListKnowledgeInfiniteQuery('').data?.pages[0]?.usage;
  return usage ? t('studio.knowledge.count', { count: usage.items }) : t('studio.knowledge.about');
}
