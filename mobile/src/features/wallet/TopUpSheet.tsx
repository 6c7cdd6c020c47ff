import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { CreditPacks } from './CreditPacks';
import { useOnPurchaseRecovered } from './useOnPurchaseRecovered';
import { useWallet } from './useWallet';

interface Props {
  visible: boolean;
  /** The whole cost of what the person wants, not the shortfall. */
  needed: number;
  onClose(): void;
  /** A purchase has left at least `needed` in the wallet. The caller then hides the sheet. */
  onToppedUp(): void;
}

export function TopUpSheet({ visible, onClose, ...offer }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      title={t('wallet.topUp.title')}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('wallet.topUp.notNow')} onPress={onClose} />}
    >
      <Offer {...offer} />
    </Sheet>
  );
}

function Offer({ needed, onToppedUp }: Pick<Props, 'needed' | 'onToppedUp'>): ReactElement {
  const { t } = useTranslation();
  const { wallet } = useWallet();
  const [hasBought, setHasBought] = useState(false);
  const shortfall = needed - (wallet?.credits ?? 0);
  const isToppedUp = hasBought && shortfall <= 0;

  useOnPurchaseRecovered(() => setHasBought(true));
  const report = useEffectEvent(onToppedUp);
  useEffect(() => {
    if (isToppedUp) report();
  }, [isToppedUp]);

  return (
    <>
      {wallet && (
        <Text tone="muted">
          {t(shortfall > 0 ? 'wallet.topUp.short' : 'wallet.topUp.enough', {
            balance: t('wallet.credits', { count: wallet.credits }),
            shortfall,
          })}
        </Text>
      )}
      <CreditPacks onPurchased={() => setHasBought(true)} />
    </>
  );
}
