import type { Agent } from '@meanwhile/contract';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavRow } from '../../components/NavRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EarningsRow } from '../earnings/EarningsRow';
import { useIsAdult } from '../session/useIsAdult';

/** A minor's Digital Self is never listed or paid, but gifts may still have earned them credits. */
export function HubRows({ agent }: { agent: Agent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdult = useIsAdult();
  const listing = t('studio.listing.summary', {
    category: t(`hub.categories.${agent.category}`),
    price: t('hub.price', { count: agent.pricePerMessageCredits }),
  });
  return (
    <>
      <SectionTitle title={t('studio.sections.earning')} />
      {isAdult && (
        <NavRow
          icon={Store}
          title={t('studio.listing.title')}
          subtitle={agent.openToChat ? listing : t('studio.listing.hidden')}
          onPress={() => navigation.navigate('StudioListing')}
        />
      )}
      <EarningsRow />
    </>
  );
}
