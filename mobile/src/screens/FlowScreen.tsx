import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineNotice } from '../api/OfflineNotice';
import { Screen } from '../components/Screen';
import { Segmented } from '../components/Segmented';
import { Stack } from '../components/Stack';
import { Feed } from '../features/flow/Feed';
import { FlowHeader } from '../features/flow/FlowHeader';
import { useFeedTab } from '../features/flow/useFeedTab';
import { spacing } from '../theme/tokens';

const feedTabs = ['following', 'forYou'] as const;

export function FlowScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useFeedTab();
  return (
    <Screen>
      <FlowHeader />
      <Stack gutter gap="sm" style={styles.controls}>
        <Segmented
          label={t('posts.flow.tabs')}
          options={feedTabs.map((value) => ({ value, label: t(`posts.flow.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        <OfflineNotice message={t('posts.flow.offline')} />
      </Stack>
      <Feed key={tab} tab={tab} />
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { paddingBottom: spacing.sm } });
