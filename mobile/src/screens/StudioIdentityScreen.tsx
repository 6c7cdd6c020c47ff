import type { Agent } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '../api/useZodForm';
import { identityForm } from '../features/studio/forms';
import { IdentityEditor } from '../features/studio/IdentityEditor';
import { StudioForm } from '../features/studio/StudioForm';
import { WithAgent } from '../features/studio/WithAgent';

export function StudioIdentityScreen(): ReactElement {
  return <WithAgent>{(agent) => <IdentityForm agent={agent} />}</WithAgent>;
}

function IdentityForm({ agent: { name, persona } }: { agent: Agent }): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(identityForm, { defaultValues: { name, persona } });
  return (
    <StudioForm title={t('studio.identity.title')} form={form}>
      <IdentityEditor control={form.control} />
    </StudioForm>
  );
}
