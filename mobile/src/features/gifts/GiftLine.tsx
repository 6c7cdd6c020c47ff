import type { GiftType } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes } from '../../theme/tokens';
import { EventLine } from '../chat/thread/EventLine';
import { GiftArt } from './art/GiftArt';
import { giftName } from './giftName';

interface Props {
  gift: GiftType;
  isMine: boolean;
  createdAt: string;
}

/** What a gift to a Digital Self leaves in the Agent Chat, on the visitor's side. */
export function GiftLine({ gift, isMine, createdAt }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EventLine
      picture={<GiftArt animationUrl={gift.animationUrl} size={sizes.touch} isPlaying={false} />}
      title={giftName(gift, t)}
      detail={t(isMine ? 'gifts.fromYou' : 'gifts.forYour.agent')}
      isMine={isMine}
      createdAt={createdAt}
    />
  );
}
