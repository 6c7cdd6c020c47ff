import type { Post } from '@meanwhile/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { SelfBadge } from '../../../components/SelfBadge';
import { Tag } from '../../../components/Tag';

const audienceIcons = { followers: Users, close_friends: Star };

/** Who wrote a reply, or whom a post is for. Draws nothing for the ordinary case. */
export function PostTags({ post }: { post: Post }): ReactElement | null {
  const { t } = useTranslation();
  const { ageRestricted, audience, hiddenFrom } = post;
  if (post.byAgent) return <SelfBadge />;
  if (post.replyToId || post.isBlurred) return null;
  if (audience === 'public' && !hiddenFrom.length && !ageRestricted) return null;
  return (
    <Row wrap gap="xs">
      {audience !== 'public' && (
        <Tag tone="accent" icon={audienceIcons[audience]} label={t(`posts.audience.${audience}`)} />
      )}
      {hiddenFrom.length > 0 && (
        <Tag icon={EyeOff} label={t('posts.hiddenFrom', { count: hiddenFrom.length })} />
      )}
      {ageRestricted && <Tag tone="warning" label={t('posts.adultsOnly')} />}
    </Row>
  );
}
