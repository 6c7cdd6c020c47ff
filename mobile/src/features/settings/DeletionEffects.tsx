import Coins from 'lucide-react-native/icons/coins';
import Eraser from 'lucide-react-native/icons/eraser';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { MarkIcon } from '../../components/MarkIcon';
import { useWallet } from '../wallet/useWallet';
import { Point } from './Point';

export function DeletionEffects(): ReactElement {
  const { t } = useTranslation();
  const { wallet } = useWallet();
  const { credits = 0, earnedCredits = 0 } = wallet ?? {};
  const balance = credits + earnedCredits > 0 ? 'counted' : 'text';
  return (
    <Card gap="lg">
      <Point
        icon={Eraser}
        title={t('settings.deletion.content.title')}
        subtitle={t('settings.deletion.content.text')}
      />
      <Point
        icon={MarkIcon}
        tone="self"
        title={t('settings.deletion.self.title')}
        subtitle={t('settings.deletion.self.text')}
      />
      <Point
        icon={Coins}
        tone="warning"
        title={t('settings.deletion.credits.title')}
        subtitle={t(`settings.deletion.credits.${balance}`, { credits, earnedCredits })}
      />
      <Point
        icon={Landmark}
        title={t('settings.deletion.payout.title')}
        subtitle={t('settings.deletion.payout.text')}
      />
    </Card>
  );
}
