import { agentCategory, limits, type AgentCategory } from '@meanwhile/contract';
import { useController } from 'react-hook-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../components/FieldFrame';
import { FormField } from '../../components/FormField';
import { Segmented } from '../../components/Segmented';
import { Stack } from '../../components/Stack';
import type { ListingControl } from './forms';
import { PriceEditor } from './PriceEditor';

export function ListingEditor({ control }: { control: ListingControl }): ReactElement {
  const { t } = useTranslation();
  const { field: category } = useController({ control, name: 'category' });
  const options = agentCategory.options.map((value) => ({
    value,
    label: t(`hub.categories.${value}`),
  }));
  return (
    <Stack gap="lg">
      <FormField
        multiline
        minLines={2}
        control={control}
        name="tagline"
        label={t('studio.listing.tagline')}
        placeholder={t('studio.listing.taglinePlaceholder')}
        hint={t('studio.listing.taglineHint')}
        limit={limits.taglineLength}
      />
      <FieldFrame label={t('hub.category')}>
        <Segmented<AgentCategory>
          label={t('hub.category')}
          options={options}
          value={category.value}
          onChange={category.onChange}
        />
      </FieldFrame>
      <PriceEditor control={control} />
    </Stack>
  );
}
