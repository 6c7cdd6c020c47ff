import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { makeStyles } from '../../theme/makeStyles';
import { spacing } from '../../theme/tokens';
import { useWallet } from './useWallet';

/** Opens Credits. A sheet would stay over that screen, so inside one pass `onPress`. */
export function BalancePill({ onPress }: { onPress?(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { wallet, error } = useWallet();
  return (
    <Tappable
      aria-label={wallet ? t('wallet.balanceOf', { count: wallet.credits }) : t('wallet.title')}
      onPress={() => (onPress ? onPress() : navigation.navigate('Credits'))}
      style={styles.pill}
    >
      <Icon icon={Coins} size="sm" tone="accent" />
      {wallet && <Text variant="label">{t('wallet.amount', { amount: wallet.credits })}</Text>}
      {!wallet && !error && <Skeleton width={spacing.xl} height={spacing.md} />}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes }) => ({
  pill: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentFill,
  },
}));
