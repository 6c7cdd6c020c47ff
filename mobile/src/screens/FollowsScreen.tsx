import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../api/OfflineNotice';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { Stack } from '../components/Stack';
import { FollowRows } from '../features/people/FollowRows';
import type { ScreenProps } from '../navigation/routes';

export function FollowsScreen({
  navigation,
  route,
}: ScreenProps<'Followers' | 'Following'>): ReactElement {
  const { t } = useTranslation();
  const kind = route.name === 'Followers' ? 'followers' : 'following';
  return (
    <Screen bleedBottom>
      <Header title={t(`profile.lists.${kind}.title`)} onBack={navigation.goBack} />
      <Stack grow gap="sm">
        <Stack gutter>
          <OfflineNotice />
        </Stack>
        <FollowRows id={route.params.userId} kind={kind} />
      </Stack>
    </Screen>
  );
}
