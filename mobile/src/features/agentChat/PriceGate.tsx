import type { AgentDetails } from '@meanwhile/contract';
import { useIsFocused } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../app/hooks';
import { Notice } from '../../components/Notice';
import { TopUpSheet } from '../wallet/TopUpSheet';
import { agentChats } from './agentChats';
import { Paywall } from './Paywall';

/** Shown while the visitor has yet to agree to the price, or cannot pay it. */
export function PriceGate({
  agent,
  agreed,
}: {
  agent: AgentDetails;
  agreed: number;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { id: agentId, pricePerMessageCredits: price } = agent;
  const [declined, setDeclined] = useState<number>();
  const [isToppingUp, setToppingUp] = useState(false);
  const mustAgree = price > agreed;
  const topUp = (): void => setToppingUp(true);
  const endTopUp = (): void => setToppingUp(false);

  return (
    <>
      {mustAgree ? (
        <Notice
          icon={Coins}
          message={t('agentChat.priceUnseen')}
          action={{ label: t('agentChat.seePrice'), onPress: () => setDeclined(undefined) }}
        />
      ) : (
        <Notice
          icon={Coins}
          message={t('agentChat.short')}
          action={{ label: t('agentChat.topUp'), onPress: topUp }}
        />
      )}
      <TopUpSheet visible={isToppingUp} needed={price} onToppedUp={endTopUp} onClose={endTopUp} />
      {mustAgree && isFocused && !isToppingUp && declined !== price && (
        <Paywall
          agent={agent}
          agreed={agreed}
          onAgree={() => dispatch(agentChats.actions.priceAgreed({ agentId, price }))}
          onTopUp={topUp}
          onClose={() => setDeclined(price)}
        />
      )}
    </>
  );
}
