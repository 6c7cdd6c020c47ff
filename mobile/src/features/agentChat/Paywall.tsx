import type { AgentDetails } from '@meanwhile/contract';
import Coins from 'lucide-react-native/icons/coins';
import Eye from 'lucide-react-native/icons/eye';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { RowSummary } from '../../components/RowSummary';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { useWallet } from '../wallet/useWallet';

interface Props {
  agent: AgentDetails;
  /** The lower price that the visitor agreed to before, or zero. */
  agreed: number;
  onAgree(): void;
  onTopUp(): void;
  onClose(): void;
}

export function Paywall({ agent, agreed, onAgree, onTopUp, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { wallet } = useWallet();
  const { name, owner, pricePerMessageCredits: price } = agent;
  const isShort = wallet !== undefined && wallet.credits < price;
  return (
    <Sheet
      visible
      title={t('agentChat.paywall.title', { name })}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t(isShort ? 'agentChat.paywall.topUp' : 'agentChat.paywall.agree')}
            onPress={isShort ? onTopUp : onAgree}
          />
          <Button variant="secondary" label={t('wallet.topUp.notNow')} onPress={onClose} />
        </>
      }
    >
      <Stack gap="lg">
        {agreed > 0 && (
          <Notice tone="warning" message={t('agentChat.priceRaised', { agreed, price })} />
        )}
        <Card selected>
          <Row>
            <RowSummary
              icon={Coins}
              tone="onAccent"
              title={t('hub.price', { count: price })}
              subtitle={wallet && t('wallet.balanceOf', { count: wallet.credits })}
            />
          </Row>
        </Card>
        <Row gutter>
          <RowSummary
            icon={Undo2}
            title={t('agentChat.paywall.refund')}
            subtitle={t('agentChat.paywall.refundHint')}
          />
        </Row>
        <Row gutter>
          <RowSummary
            icon={Eye}
            title={t('agentChat.paywall.ai')}
            subtitle={t('agentChat.readBy', { name: owner.displayName })}
          />
        </Row>
      </Stack>
    </Sheet>
  );
}
