import type { KnowledgeItem } from '@meanwhile/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SearchField } from '../../components/SearchField';
import { Stack } from '../../components/Stack';
import { useSearch } from '../../components/useSearch';
import { AddKnowledge } from './AddKnowledge';
import { EditItemSheet } from './EditItemSheet';
import { ItemList } from './ItemList';
import { useListKnowledgeInfiniteQuery } from './knowledgeApi';
import { UsageMeter } from './UsageMeter';

/** Below this many items, ideas for notes are of more use than a search. */
const FEW_ITEMS = 3;

export function KnowledgeEditor(): ReactElement {
  const { t } = useTranslation();
  const { query, field } = useSearch();
  const usage = useListKnowledgeInfiniteQuery('').data?.pages[0]?.usage;
  const [edited, setEdited] = useState<KnowledgeItem>();
  const hasFew = usage !== undefined && usage.items < FEW_ITEMS && !field.value;

  return (
    <Stack gap="md" style={styles.editor}>
      <AddKnowledge withIdeas={hasFew} />
      {usage && usage.items > 0 && <UsageMeter usage={usage} />}
      {usage && !hasFew && <SearchField {...field} placeholder={t('studio.knowledge.search')} />}
      <ItemList query={query} onOpen={setEdited} />
      {edited && <EditItemSheet item={edited} onClose={() => setEdited(undefined)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ editor: { flexGrow: 1 } });
