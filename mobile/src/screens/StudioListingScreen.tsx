import type { Agent } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '../api/useZodForm';
import { listingForm } from '../features/studio/forms';
import { ListingEditor } from '../features/studio/ListingEditor';
import { StudioForm } from '../features/studio/StudioForm';
import { WithAgent } from '../features/studio/WithAgent';

export function StudioListingScreen(): ReactElement {
  return <WithAgent>{(agent) => <ListingForm agent={agent} />}</WithAgent>;
}

function ListingForm({ agent }: { agent: Agent }): ReactElement {
  const { t } = useTranslation();
  const { tagline, category, pricePerMessageCredits: price } = agent;
  const form = useZodForm(listingForm, {
    defaultValues: { tagline, category, pricePerMessageCredits: String(price) },
  });
  return (
    <StudioForm title={t('studio.listing.title')} form={form}>
      <ListingEditor control={form.control} />
    </StudioForm>
  );
}
