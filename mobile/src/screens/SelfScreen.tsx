import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../components/Header';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { Segmented } from '../components/Segmented';
import { Stack } from '../components/Stack';
import { Hub } from '../features/hub/Hub';
import { useGetMyAgentQuery } from '../features/self/agentApi';
import { MySelf } from '../features/self/MySelf';
import { BalancePill } from '../features/wallet/BalancePill';
import { useAppNavigation } from '../navigation/useAppNavigation';

const views = ['mine', 'hub'] as const;
type SelfView = (typeof views)[number];

export function SelfScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: agent } = useGetMyAgentQuery();
  const [view, setView] = useState<SelfView>('mine');
  const options = views.map((value) => ({ value, label: t(`hub.views.${value}`) }));
  const studioButton = agent && agent.state !== 'draft' && (
    <IconButton
      icon={SlidersHorizontal}
      label={t('studio.title')}
      onPress={() => navigation.navigate('AgentStudio')}
    />
  );

  return (
    <Screen>
      <Header title={t('self.title')} actions={view === 'hub' ? <BalancePill /> : studioButton} />
      <Stack grow gap="sm">
        <Stack gutter>
          <Segmented<SelfView>
            label={t('hub.views.label')}
            options={options}
            value={view}
            onChange={setView}
          />
        </Stack>
        <Stack grow>{view === 'hub' ? <Hub /> : <MySelf />}</Stack>
      </Stack>
    </Screen>
  );
}
