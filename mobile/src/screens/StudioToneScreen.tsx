import type { Agent } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '../api/useZodForm';
import { Text } from '../components/Text';
import { toneForm, toneValuesOf } from '../features/studio/forms';
import { StudioForm } from '../features/studio/StudioForm';
import { ToneEditor } from '../features/studio/ToneEditor';
import { WithAgent } from '../features/studio/WithAgent';

export function StudioToneScreen(): ReactElement {
  return <WithAgent>{(agent) => <ToneForm agent={agent} />}</WithAgent>;
}

function ToneForm({ agent }: { agent: Agent }): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(toneForm, { defaultValues: toneValuesOf(agent.toneSamples) });
  return (
    <StudioForm title={t('studio.tone.title')} form={form}>
      <Text tone="muted">{t('studio.tone.lead')}</Text>
      <ToneEditor control={form.control} />
    </StudioForm>
  );
}
