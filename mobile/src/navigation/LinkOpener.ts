import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/useToast';
import { readLink } from './links';
import { useAppNavigation } from './useAppNavigation';

/** Goes where a link leads. Render it after the navigator, which must be ready. */
export function LinkOpener({ url, onOpened }: { url: string; onOpened(): void }): null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();

  useEffect(() => {
    const link = readLink(url);
    if (!link) toast.error(t('posts.unknownLink'));
    else if (link.kind === 'posts') navigation.navigate('Post', { postId: link.id });
    else navigation.navigate('UserProfile', { userId: link.id });
    onOpened();
  }, [navigation, onOpened, t, toast, url]);

  return null;
}
