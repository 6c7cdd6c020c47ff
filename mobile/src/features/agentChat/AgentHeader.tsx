import type { AgentDetails } from '@meanwhile/contract';
import Gift from 'lucide-react-native/icons/gift';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { sizes } from '../../theme/tokens';
import { useIsNarrow } from '../../theme/useIsNarrow';
import { OptionsButton } from '../chat/thread/OptionsButton';
import { GiftSheet } from '../gifts/GiftSheet';
import { FilledStar } from '../hub/FilledStar';
import { useOpenProfile } from '../profile/useOpenProfile';
import { SafetyRows } from '../reports/SafetyRows';
import { RatingSheet } from './RatingSheet';

export function AgentHeader({ agent }: { agent: AgentDetails }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openProfile = useOpenProfile();
  const isNarrow = useIsNarrow();
  const [sheet, setSheet] = useState<'rating' | 'gift' | 'menu'>();
  const close = (): void => setSheet(undefined);
  const { canRate, owner, yourRating } = agent;
  const name = owner.displayName;

  const actions = (
    <>
      {canRate && (
        <IconButton
          icon={yourRating ? FilledStar : Star}
          tone={yourRating ? 'warning' : undefined}
          label={t('agentChat.rating.open')}
          onPress={() => setSheet('rating')}
        />
      )}
      <IconButton icon={Gift} label={t('agentChat.gift')} onPress={() => setSheet('gift')} />
      <OptionsButton label={t('common.more')} onPress={() => setSheet('menu')} />
    </>
  );

  return (
    <>
      <Header divider onBack={navigation.goBack} actions={actions}>
        <Tappable
          accessibilityHint={t('profile.open', { name })}
          onPress={() => openProfile(owner.id)}
        >
          <Row gap="md" style={{ minHeight: sizes.touch }}>
            {!isNarrow && <Avatar ring name={name} url={owner.avatarUrl} />}
            <Stack grow>
              <Text variant="strong" numberOfLines={1}>
                {agent.name}
              </Text>
              <Text variant="caption" tone="self" numberOfLines={2}>
                {t('agentChat.subtitle', { name })}
              </Text>
            </Stack>
          </Row>
        </Tappable>
      </Header>
      {sheet === 'rating' && <RatingSheet agent={agent} onClose={close} />}
      <Sheet visible={sheet === 'menu'} title={agent.name} onClose={close}>
        <SafetyRows subject={{ kind: 'agent', id: agent.id, author: owner }} onClose={close} />
      </Sheet>
      <GiftSheet
        visible={sheet === 'gift'}
        target={{ kind: 'agent', id: agent.id }}
        recipient={owner}
        onClose={close}
      />
    </>
  );
}
