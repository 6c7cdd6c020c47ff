import {
  earnedPercent,
  type GiftTargetKind,
  type GiftType,
  type Person,
} from '@meanwhile/contract';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { failedWith } from '../../api/failure';
import { OfflineNotice } from '../../api/OfflineNotice';
import { useIsOnline } from '../../api/useIsOnline';
import { useReason } from '../../api/useReason';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { BalancePill } from '../wallet/BalancePill';
import { TopUpSheet } from '../wallet/TopUpSheet';
import { GiftChoices } from './GiftChoices';
import { giftsApi } from './giftsApi';

interface Props {
  visible: boolean;
  target: { kind: GiftTargetKind; id: string };
  /** The author, or the owner of the Digital Self. */
  recipient: Pick<Person, 'displayName' | 'avatarUrl'>;
  onClose(): void;
}

export function GiftSheet({ visible, ...shop }: Props): ReactElement | null {
  return visible ? <Shop key={shop.target.id} {...shop} /> : null;
}

function Shop({ target, recipient, onClose }: Omit<Props, 'visible'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const reasonFor = useReason();
  const [sendGift, { error, isLoading, reset }] = giftsApi.useSendGiftMutation();
  const [chosen, setChosen] = useState<GiftType>();
  const [isToppingUp, setToppingUp] = useState(false);
  // One for each gift type, so that trying again after a lost answer does not pay twice.
  const clientIds = useRef<Record<string, string>>({});
  const isShort = failedWith(error, 'top_up_needed');
  const reason = failedWith(error, 'not_found') ? t('gifts.shop.gone') : error && reasonFor(error);

  async function send(): Promise<void> {
    if (!chosen) return;
    const clientId = (clientIds.current[chosen.id] ??= uuid());
    const { data } = await sendGift({
      clientId,
      giftTypeId: chosen.id,
      targetKind: target.kind,
      targetId: target.id,
    });
    if (data) onClose();
  }

  function returnToGift(): void {
    setToppingUp(false);
    if (isShort) reset();
  }

  return (
    <Sheet
      visible
      title={t('gifts.open')}
      onClose={onClose}
      footer={
        <>
          <OfflineNotice message={t('gifts.shop.offline')} />
          {reason && isOnline && !isShort ? <Notice tone="danger" message={reason} /> : null}
          <Button
            label={
              chosen ? t('gifts.shop.send', { cost: chosen.costCredits }) : t('gifts.shop.choose')
            }
            disabled={!chosen || !isOnline}
            loading={isLoading}
            onPress={() => void send()}
          />
        </>
      }
    >
      <Row gap="md" style={{ paddingBottom: spacing.xs }}>
        <Avatar name={recipient.displayName} url={recipient.avatarUrl} />
        <Stack grow>
          <Text variant="label" numberOfLines={1}>
            {t('gifts.shop.to', { name: recipient.displayName })}
          </Text>
          <Text variant="caption" tone="muted">
            {t('gifts.shop.share', { percent: earnedPercent })}
          </Text>
        </Stack>
        <BalancePill onPress={() => setToppingUp(true)} />
      </Row>
      <GiftChoices chosenId={chosen?.id} onChoose={setChosen} />
      <TopUpSheet
        visible={isShort || isToppingUp}
        needed={chosen?.costCredits ?? 0}
        onClose={returnToGift}
        onToppedUp={returnToGift}
      />
    </Sheet>
  );
}
