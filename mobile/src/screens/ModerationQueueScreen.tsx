import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineNotice } from '../api/OfflineNotice';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { Segmented } from '../components/Segmented';
import { Stack } from '../components/Stack';
import { CaseList } from '../features/moderation/CaseList';
import { DecisionList } from '../features/moderation/DecisionList';
import type { ScreenProps } from '../navigation/routes';
import { spacing } from '../theme/tokens';

const tabs = ['cases', 'decisions'] as const;

export function ModerationQueueScreen({
  navigation,
}: ScreenProps<'ModerationQueue'>): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof tabs)[number]>('cases');
  return (
    <Screen bleedBottom>
      <Header title={t('moderation.title')} onBack={navigation.goBack} />
      <Stack gutter gap="sm" style={styles.top}>
        <Segmented
          label={t('moderation.title')}
          options={tabs.map((value) => ({ value, label: t(`moderation.tabs.${value}`) }))}
          value={tab}
          onChange={(value) => setTab(value)}
        />
        <OfflineNotice message={t('moderation.offline')} />
      </Stack>
      {tab === 'cases' ? <CaseList /> : <DecisionList onOpenCases={() => setTab('cases')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { paddingBottom: spacing.md } });
