import type { Person } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles } from '../../theme/makeStyles';

export function GlowingAvatar({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack>
      <View style={styles.halo}>
        <Avatar name={person.displayName} url={person.avatarUrl} size="xl" />
      </View>
      <Text variant="strong" align="center" numberOfLines={2}>
        {person.displayName}
      </Text>
      <Text variant="small" tone="muted" align="center" numberOfLines={1}>
        {t('onboarding.account.handle', { handle: person.handle })}
      </Text>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  halo: {
    alignSelf: 'center',
    marginBottom: spacing.md,
    borderRadius: radius.pill,
    boxShadow: `0px 0px ${spacing.xxl}px ${colors.halo}`,
  },
}));
