import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Images from 'lucide-react-native/icons/images';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { ProfileTab } from '../posts/postsApi';

const invitations = {
  posts: { icon: Images, creator: 'Compose' },
  moments: { icon: Clapperboard, creator: 'MomentCreator' },
  highlights: { icon: Sparkles, creator: 'NewStory' },
} as const;

interface Props {
  tab: ProfileTab;
  name: string;
  isOwn: boolean;
}

export function EmptyTab({ tab, name, isOwn }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { icon, creator } = invitations[tab];
  const create = {
    label: t(`profile.tabs.${tab}.create`),
    onPress: () => navigation.navigate(creator),
  };
  return (
    <EmptyState
      icon={icon}
      title={t(`profile.tabs.${tab}.emptyTitle`)}
      message={t(`profile.tabs.${tab}.${isOwn ? 'emptyOwn' : 'empty'}`, { name })}
      action={isOwn ? create : undefined}
    />
  );
}
