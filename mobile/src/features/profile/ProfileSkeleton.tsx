import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { sizes, typography } from '../../theme/tokens';
import { ProfileFrame } from './ProfileFrame';

export function ProfileSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack role="progressbar" aria-label={t('common.loading')} gap="md" gutter>
      <ProfileFrame
        cover={<Skeleton height={sizes.cover} style={styles.cover} />}
        avatar={<Skeleton width={sizes.avatar.xl} height={sizes.avatar.xl} />}
      >
        <Stack gap="sm">
          <Skeleton width="50%" height={typography.heading.lineHeight} />
          <Skeleton width="30%" />
        </Stack>
        <Skeleton />
        <Skeleton width="70%" />
        <Skeleton height={sizes.header} radius="row" />
        <Row gap="sm">
          <Skeleton height={sizes.touch} style={styles.action} />
          <Skeleton height={sizes.touch} style={styles.action} />
        </Row>
      </ProfileFrame>
      <Skeleton height={sizes.conversationRow} radius="card" />
      <Skeleton height={sizes.touch} />
    </Stack>
  );
}

const styles = StyleSheet.create({ cover: { borderRadius: 0 }, action: { flex: 1 } });
