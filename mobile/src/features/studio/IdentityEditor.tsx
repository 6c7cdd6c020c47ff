import { limits } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/FormField';
import { Stack } from '../../components/Stack';
import type { IdentityValues } from './forms';

export function IdentityEditor({ control }: { control: Control<IdentityValues> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="lg">
      <FormField
        control={control}
        name="name"
        label={t('studio.identity.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormField
        multiline
        control={control}
        name="persona"
        label={t('studio.identity.persona')}
        placeholder={t('studio.identity.personaPlaceholder')}
        hint={t('studio.identity.personaHint')}
        limit={limits.personaLength}
      />
    </Stack>
  );
}
