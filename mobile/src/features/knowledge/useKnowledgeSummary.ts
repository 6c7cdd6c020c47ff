import { useTranslation } from 'react-i18next';
import { useListKnowledgeInfiniteQuery } from './knowledgeApi';

/** How much the Digital Self knows, in a few words. */
export function useKnowledgeSummary(): string {
  const { t } = useTranslation();
  const { data, hasNextPage } = useListKnowledgeInfiniteQuery();
  if (!data) return t('studio.knowledge.about');
  const count = data.pages.flatMap((page) => page.items).length;
  return t(hasNextPage ? 'studio.knowledge.countOver' : 'studio.knowledge.count', { count });
}
