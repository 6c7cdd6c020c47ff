import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Block } from '../people/useBlockPerson';

/** With `block`, the viewer has just blocked this person here, and may take it back. */
export function MissingProfile({ block }: { block?: Block }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={UserRoundX}
      tone={block?.failure ? 'danger' : 'accent'}
      title={t(block ? 'profile.blockedTitle' : 'profile.notFoundTitle')}
      message={block?.failure ?? t(block ? 'profile.blocked' : 'profile.notFound')}
      action={
        block
          ? {
              label: t('people.unblock'),
              loading: block.isPending,
              onPress: () => block.setBlocked(false),
            }
          : { label: t('profile.goBack'), onPress: navigation.goBack }
      }
    />
  );
}
