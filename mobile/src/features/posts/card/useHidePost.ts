import { useReason } from '../../../api/useReason';
import { useToast } from '../../../components/useToast';
import { postsApi } from '../postsApi';

export function useHidePost(id: string): (isHidden: boolean) => Promise<void> {
  const toast = useToast();
  const reasonFor = useReason();
  const [setHidden] = postsApi.useSetPostHiddenMutation();
  return async (isHidden) => {
    const { error } = await setHidden({ id, isHidden });
    if (error) toast.error(reasonFor(error));
  };
}
