import { useReason } from '../../api/useReason';
import { useAppDispatch } from '../../app/hooks';
import { useToast } from '../../components/useToast';
import { celebrations } from './celebrations';
import { giftsApi } from './giftsApi';

export function useReplayGift(): (giftId: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const reasonFor = useReason();
  return async (giftId) => {
    const { data, error } = await dispatch(
      giftsApi.endpoints.getGift.initiate(giftId, { subscribe: false }),
    );
    if (data) dispatch(celebrations.actions.queued(data));
    else toast.error(reasonFor(error));
  };
}
