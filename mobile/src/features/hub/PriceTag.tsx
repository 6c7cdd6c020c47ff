import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { makeStyles } from '../../theme/makeStyles';

export function PriceTag({ price }: { price: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPaid = price > 0;
  return (
    <Row
      role="img"
      aria-label={t('hub.price', { count: price })}
      gap="xs"
      style={[styles.pill, isPaid && styles.paid]}
    >
      {isPaid && <Icon icon={Coins} size="sm" tone="accent" />}
      <Text variant="label" tone={isPaid ? 'accent' : 'default'}>
        {isPaid ? t('hub.each', { price }) : t('hub.free')}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  paid: { borderColor: colors.accentBorder, backgroundColor: colors.accentFill },
}));
