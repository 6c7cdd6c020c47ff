import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../device/DeviceContext';
import { makeStyles } from '../../../theme/makeStyles';
import { OnDark } from '../../../theme/OnDark';
import { ConfirmAgeSheet } from './ConfirmAgeSheet';

const BLUR = 36;

/** Stands where an age-restricted post would. The server sends nothing of it, so plain shapes are blurred. */
export function RestrictedCover(): ReactElement {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <OnDark>
        <Cover onConfirm={() => setAsking(true)} />
      </OnDark>
      {isAsking && <ConfirmAgeSheet onClose={() => setAsking(false)} />}
    </>
  );
}

function Cover({ onConfirm }: { onConfirm(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Blur } = useDevice();
  return (
    <Stack gap="md" align="center" justify="center" style={styles.cover}>
      <View style={[styles.shape, styles.cool]} />
      <View style={[styles.shape, styles.warm]} />
      <Blur amount={BLUR} />
      <Icon icon={EyeOff} size="xl" />
      <Text variant="strong" align="center">
        {t('posts.restricted.title')}
      </Text>
      <Button
        compact
        variant="secondary"
        label={t('posts.restricted.action')}
        onPress={onConfirm}
      />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  cover: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl + spacing.lg,
    borderRadius: radius.row,
    overflow: 'hidden',
    backgroundColor: colors.accentFill,
  },
  shape: { position: 'absolute', width: '55%', aspectRatio: 1, borderRadius: radius.pill },
  cool: { top: '-15%', left: '-5%', backgroundColor: colors.accent },
  warm: { right: '-5%', bottom: '-25%', backgroundColor: colors.danger, opacity: 0.55 },
}));
