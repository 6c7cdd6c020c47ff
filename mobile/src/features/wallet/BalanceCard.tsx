import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import type { Glyph } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import { useTheme } from '../../theme/useTheme';

interface Props {
  icon: Glyph;
  label: string;
  /** Missing while it loads. */
  credits?: number;
  children: ReactNode;
}

export function BalanceCard({ icon, label, credits, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { Gradient } = useDevice();
  const { colors, typography } = useTheme();
  return (
    <Card gap="md" style={styles.card}>
      <Gradient
        colors={[colors.accentFill, colors.card]}
        start={{ x: 1, y: 0 }}
        end={{ x: 0.3, y: 0.9 }}
        style={StyleSheet.absoluteFill}
      />
      <Row gap="md">
        <Stack grow accessible>
          <Text variant="small" tone="muted">
            {label}
          </Text>
          {credits === undefined ? (
            <Stack role="progressbar" aria-label={t('common.loading')}>
              <Skeleton width="60%" height={typography.title.lineHeight} />
            </Stack>
          ) : (
            <Text variant="title">{t('wallet.credits', { count: credits })}</Text>
          )}
        </Stack>
        <IconDisc icon={icon} tone="onAccent" />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { overflow: 'hidden' } });
