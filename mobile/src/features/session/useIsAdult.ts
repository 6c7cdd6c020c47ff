import { ageOn, limits } from '@meanwhile/contract';
import { useToday } from '../../api/useToday';
import { useMe } from './useMe';

export function useIsAdult(): boolean {
  return ageOn(useToday(), useMe().birthDate) >= limits.adultAge;
}
