import type { FullProfile } from '@meanwhile/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../../api/OfflineNotice';
import { SectionTitle } from '../../components/SectionTitle';
import { Segmented } from '../../components/Segmented';
import { Stack } from '../../components/Stack';
import { makeStyles } from '../../theme/makeStyles';
import type { ProfileTab } from '../posts/postsApi';
import { OwnHeader } from './OwnHeader';
import { profileTabs, tabNames } from './tabs';
import { VisitorHeader } from './VisitorHeader';

export function ProfileTabs({
  profile,
  isOwn,
}: {
  profile: FullProfile;
  isOwn: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [tab, setTab] = useState<ProfileTab>('posts');
  const Tab = profileTabs[tab];
  const options = tabNames.map((value) => ({ value, label: t(`profile.tabs.${value}.title`) }));
  return (
    <Tab
      profile={profile}
      isOwn={isOwn}
      header={
        <Stack gutter gap="md" style={styles.header}>
          <OfflineNotice />
          {isOwn ? <OwnHeader profile={profile} /> : <VisitorHeader profile={profile} />}
          {options.length > 1 ? (
            <Segmented<ProfileTab>
              label={t('profile.tabs.label')}
              options={options}
              value={tab}
              onChange={setTab}
            />
          ) : (
            profile.counts.posts > 0 && <SectionTitle title={t(`profile.tabs.${tab}.title`)} />
          )}
        </Stack>
      }
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({ header: { paddingBottom: spacing.md } }));
