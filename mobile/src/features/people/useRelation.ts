import { useReason } from '../../api/useReason';
import { peopleApi, type RelationChange } from './peopleApi';

interface Relation {
  change(change: RelationChange): Promise<void>;
  isPending: boolean;
}

export function useRelation(onFailure: (reason: string) => void): Relation {
  const reasonFor = useReason();
  const [setRelation, { isLoading }] = peopleApi.useSetRelationMutation();
  return {
    isPending: isLoading,
    async change(change) {
      const { error } = await setRelation(change);
      if (error) onFailure(reasonFor(error));
    },
  };
}
