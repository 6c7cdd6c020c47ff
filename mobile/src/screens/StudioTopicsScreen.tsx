import type { Agent } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '../api/useZodForm';
import { Text } from '../components/Text';
import { topicsForm } from '../features/studio/forms';
import { StudioForm } from '../features/studio/StudioForm';
import { TopicsEditor } from '../features/studio/TopicsEditor';
import { WithAgent } from '../features/studio/WithAgent';

export function StudioTopicsScreen(): ReactElement {
  return <WithAgent>{(agent) => <TopicsForm agent={agent} />}</WithAgent>;
}

function TopicsForm({ agent }: { agent: Agent }): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(topicsForm, {
    defaultValues: { avoidTopics: agent.avoidTopics, typed: '' },
  });
  return (
    <StudioForm title={t('studio.topics.title')} form={form}>
      <Text tone="muted">{t('studio.topics.lead')}</Text>
      <TopicsEditor form={form} />
    </StudioForm>
  );
}
