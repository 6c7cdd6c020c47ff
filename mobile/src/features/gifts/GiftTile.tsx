import type { GiftType } from '@meanwhile/contract';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { makeStyles } from '../../theme/makeStyles';
import { sizes } from '../../theme/tokens';
import { GiftArt } from './art/GiftArt';
import { giftName } from './giftName';

interface Props {
  giftType: GiftType;
  isChosen: boolean;
  onPress(): void;
}

export function GiftTile({ giftType, isChosen, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { animationUrl, costCredits: cost } = giftType;
  const name = giftName(giftType, t);
  const tone = isChosen ? 'accent' : 'muted';
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={t('gifts.shop.choice', { name, cost })}
      onPress={() => onPress()}
      style={[styles.tile, isChosen && styles.chosen]}
    >
      <GiftArt animationUrl={animationUrl} size={sizes.gift.tile} isPlaying={isChosen} />
      <Text variant="label" numberOfLines={1}>
        {name}
      </Text>
      <Row gap="xs">
        <Icon icon={Coins} size="xs" tone={tone} />
        <Text variant="tag" tone={tone}>
          {t('gifts.shop.cost', { cost })}
        </Text>
      </Row>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  tile: {
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radius.row,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.accentWash,
  },
  chosen: { borderColor: colors.accentBorder, backgroundColor: colors.accentFill },
}));
